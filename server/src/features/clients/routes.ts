import { clientsEndpoints as endpoints } from '@tresse/contract/clients/endpoints';
import { HOUR } from '@tresse/contract/durations';

import { route, type Route } from '../../platform/http/route';
import { addClient, removeClient, updateClient } from './edit';
import { importClients } from './import/import';
import { mergeClients } from './merge';
import { getClient, listClients } from './queries';
import { downloadTakings, getTakings, listTakings } from './takings';

export const clientsRoutes: Route[] = [
  route(endpoints.listClients, listClients),
  route(endpoints.getClient, getClient),
  route(endpoints.addClient, addClient),
  route(endpoints.updateClient, updateClient),
  route(endpoints.removeClient, removeClient),
  route(endpoints.mergeClients, mergeClients),
  route(endpoints.importClients, (call) => importClients(call, call.file.bytes), {
    limit: { points: 200, per: HOUR },
    tooLarge: 'import_too_large',
  }),
  route(endpoints.getTakings, getTakings),
  route(endpoints.listTakings, listTakings),
  route(endpoints.downloadTakings, downloadTakings, { limit: { points: 60, per: HOUR } }),
];
