import { clientsEndpoints as endpoints } from '@tresse/contract/clients/endpoints';

import { route, type Route } from '../../platform/http/route';
import { addClient, removeClient, updateClient } from './edit';
import { getClient, listClients } from './queries';

export const clientsRoutes: Route[] = [
  route(endpoints.listClients, listClients),
  route(endpoints.getClient, getClient),
  route(endpoints.addClient, addClient),
  route(endpoints.updateClient, updateClient),
  route(endpoints.removeClient, removeClient),
];
