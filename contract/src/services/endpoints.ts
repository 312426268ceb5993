import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { ById, ChosenId, Id } from '../primitives';
import { MAX_SERVICES, Menu, Service, ServiceDraft } from './schemas';

const NewService = v.object({ chosenId: ChosenId, ...ServiceDraft.entries });

const write = { access: 'provider', output: Service, changes: ['services'] } as const;

export const servicesEndpoints = {
  listServices: {
    method: 'GET',
    path: '/me/services',
    summary: 'The caller’s whole menu in order, archived services included',
    access: 'provider',
    output: Menu,
    reads: ['services'],
  },
  addService: {
    ...write,
    method: 'POST',
    path: '/me/services',
    summary: 'Add a service. Sent again with its `chosenId`, it replaces that service',
    input: NewService,
  },
  addServices: {
    ...write,
    method: 'POST',
    path: '/me/services/batch',
    summary: 'Add several services, all or none',
    input: v.object({ services: v.pipe(v.array(NewService), v.minLength(1), v.maxLength(30)) }),
    output: Menu,
  },
  orderServices: {
    ...write,
    method: 'POST',
    path: '/me/services/order',
    summary: 'Put these services first on the menu, in this order',
    input: v.object({ ids: v.pipe(v.array(Id), v.minLength(1), v.maxLength(MAX_SERVICES)) }),
    output: Menu,
  },
  saveService: {
    ...write,
    method: 'PUT',
    path: '/me/services/:id',
    summary: 'Replace a service. Bookings keep the name, price and duration they were made with',
    input: v.object({ id: Id, ...ServiceDraft.entries }),
  },
  archiveService: {
    ...write,
    method: 'POST',
    path: '/me/services/:id/archive',
    summary: 'Take a service off the menu',
    input: ById,
  },
  restoreService: {
    ...write,
    method: 'POST',
    path: '/me/services/:id/restore',
    summary: 'Put an archived service back on the menu',
    input: ById,
  },
} as const satisfies EndpointTable;
