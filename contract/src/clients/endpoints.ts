import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { ById, Id, pageOf, paging, text } from '../primitives';
import { BookEntry, EntryDraft } from './schemas';

const read = { method: 'GET', access: 'provider', reads: ['clients', 'bookings'] } as const;
// Her bookings show the names in her book.
const write = { access: 'provider', changes: ['clients', 'bookings'] } as const;

export const clientsEndpoints = {
  listClients: {
    ...read,
    path: '/me/clients',
    summary: 'Her client book by name, searched by name, phone or mail',
    input: v.object({ ...paging, q: v.optional(text(0, 100)) }),
    output: pageOf(BookEntry),
  },
  getClient: {
    ...read,
    path: '/me/clients/:id',
    summary: 'One entry of her client book',
    input: ById,
    output: BookEntry,
  },
  addClient: {
    ...write,
    method: 'POST',
    path: '/me/clients',
    summary: 'Add someone to her book. With an id, a retry returns the same entry',
    input: v.object({ id: v.optional(Id), ...EntryDraft.entries }),
    output: BookEntry,
  },
  updateClient: {
    ...write,
    method: 'PATCH',
    path: '/me/clients/:id',
    summary: 'Change the fields given',
    input: v.object({ id: Id, ...v.partial(EntryDraft).entries }),
    output: BookEntry,
  },
  removeClient: {
    ...write,
    method: 'DELETE',
    path: '/me/clients/:id',
    summary: 'Remove someone who has no visit to come. Past visits stay in the takings',
    input: ById,
  },
} as const satisfies EndpointTable;
