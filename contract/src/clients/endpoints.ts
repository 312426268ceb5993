import * as v from 'valibot';

import { Booking } from '../bookings/schemas';
import type { EndpointTable } from '../endpoint';
import { ById, ChosenId, Id, LocalDate, pageOf, paging, text } from '../primitives';
import { BookEntry, EntryDraft, ImportReport, MAX_IMPORT_BYTES } from './schemas';

const read = { method: 'GET', access: 'provider', reads: ['clients', 'bookings'] } as const;
// Her bookings, threads and inbox show the names in her book.
const write = {
  access: 'provider',
  changes: ['clients', 'bookings', 'threads', 'notifications'],
} as const;

const Period = v.object({ from: LocalDate, to: LocalDate });

export const clientsEndpoints = {
  listClients: {
    ...read,
    path: '/me/clients',
    summary: 'Her client book by name, searched by name, phone, mail or notes',
    input: v.object({
      ...paging,
      q: v.optional(text(0, 100)),
      /** Only those with no account whose name could be this entry's. */
      namesakesOf: v.optional(Id),
    }),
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
    summary: 'Add someone to her book. Sent again with its `chosenId`, it replaces that entry',
    input: v.object({ chosenId: ChosenId, ...EntryDraft.entries }),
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
  mergeClients: {
    ...write,
    method: 'POST',
    path: '/me/clients/:id/merge',
    summary: 'Fold a second entry for the same person into this one',
    input: v.object({ id: Id, otherId: Id }),
    output: BookEntry,
  },
  importClients: {
    ...write,
    method: 'POST',
    path: '/me/clients/import',
    summary: 'Add the people of a CSV or vCard file. Nobody is contacted',
    upload: { maxBytes: MAX_IMPORT_BYTES },
    output: ImportReport,
  },
  getTakings: {
    ...read,
    path: '/me/takings',
    summary: 'What her completed visits brought in between two of her dates, by currency',
    input: Period,
    output: v.object({
      totals: v.array(
        v.object({ currency: v.string(), visits: v.number(), paidCents: v.number() }),
      ),
    }),
  },
  listTakings: {
    ...read,
    path: '/me/takings/visits',
    summary: 'Those visits, latest first',
    input: v.object({ ...Period.entries, ...paging }),
    output: pageOf(Booking),
  },
  downloadTakings: {
    method: 'GET',
    path: '/me/takings.csv',
    summary: 'Those visits as a spreadsheet, in the conventions of her language',
    access: 'provider',
    input: Period,
    download: 'text/csv',
  },
} as const satisfies EndpointTable;
