import { describeServices } from '@tresse/contract/bookings/visit-name';
import type { Output } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';
import { minorDigits } from '@tresse/contract/money/currencies';
import type { Page, Paging } from '@tresse/contract/primitives';
import { addDays } from '@tresse/contract/time/dates';
import { localDateOf, wallTimeOf } from '@tresse/contract/time/zones';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';

import { keysetPage } from '../../platform/db/paging';
import type { Download } from '../../platform/http/route';
import { translator } from '../../platform/i18n/translator';
import { invalidField } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { startOfDate } from '../availability/zone';
import { earnedCents } from '../bookings/earned';
import { present, type ShownBooking } from '../bookings/present';
import { joinedBookings } from '../bookings/queries';
import { isInFrance } from '../places/countries';
import { findOwnProvider } from '../providers/lock';
import french from './locales/fr.json';

interface Period {
  from: string;
  to: string;
}

const inLanguage = translator(french);

/** What Excel expects of a file opened by a double click. */
const CONVENTIONS = {
  fr: { delimiter: ';', decimalMark: ',' },
  en: { delimiter: ',', decimalMark: '.' },
};

export async function getTakings(
  call: Call,
  period: Period,
): Promise<Output<Endpoints['getTakings']>> {
  const { timezone } = await findOwnProvider(call);
  const totals = await call.db
    .selectFrom('bookings')
    .where(isTaken(call, period, timezone))
    .select(({ fn }) => [
      'currency',
      fn.countAll<number>().as('visits'),
      fn.sum<number>(earnedCents(call.now)).as('paidCents'),
    ])
    .groupBy('currency')
    .orderBy('currency')
    .execute();
  return { totals };
}

export async function listTakings(
  call: Call,
  search: Period & Paging,
): Promise<Page<ShownBooking>> {
  const { timezone } = await findOwnProvider(call);
  const visits = joinedBookings(call.db).where(isTaken(call, search, timezone));
  const page = await keysetPage(visits, search, {
    by: ['bookings.startAt', 'bookings.id'],
    direction: 'desc',
  });
  return { ...page, items: page.items.map((visit) => present(visit, 'provider', call.now)) };
}

export async function downloadTakings(call: Call, period: Period): Promise<Download> {
  const { timezone, countryCode } = await findOwnProvider(call);
  const visits = await call.db
    .selectFrom('bookings')
    .where(isTaken(call, period, timezone))
    .leftJoin('bookEntries', 'bookEntries.id', 'bookings.bookEntryId')
    .leftJoin('users', 'users.id', 'bookings.clientId')
    .select(({ fn }) => fn.coalesce('bookEntries.name', 'users.displayName').as('client'))
    .select(['startAt', 'serviceName', 'variantName', 'place', 'priceCents', 'currency'])
    .select(['extras', 'note', 'enteredByProvider'])
    .select(sql<string[]>`jsonb_path_query_array(add_ons, '$[*].name')`.as('addOnNames'))
    .select(earnedCents(call.now).$notNull().as('paidCents'))
    .orderBy('startAt')
    .execute();

  const i18n = inLanguage(call.caller.language);
  const { delimiter, decimalMark } = CONVENTIONS[isInFrance(countryCode) ? 'fr' : i18n.language];
  const amount = (cents: number, currency: string) => {
    const digits = minorDigits(currency);
    return (cents / 10 ** digits).toFixed(digits).replace('.', decimalMark);
  };
  // A column for each currency, so that summing one never adds euros to francs.
  const currencies = [...new Set(visits.map((visit) => visit.currency))].sort();
  const header = [
    i18n._('Date'),
    i18n._('Time'),
    i18n._('Client'),
    i18n._('Service'),
    i18n._('Options'),
    i18n._('Place'),
    ...currencies.flatMap((currency) => [
      i18n._('Booked price ({currency})', { currency }),
      i18n._('Paid ({currency})', { currency }),
    ]),
    i18n._('Note'),
  ];
  const places = { salon: i18n._('At my place'), client: i18n._('Home visit') };
  const formerClient = i18n._('Removed from the book');
  const rows = visits.map((visit) =>
    [
      localDateOf(visit.startAt, timezone),
      wallTimeOf(visit.startAt, timezone),
      visit.client ?? formerClient,
      describeServices({ ...visit, variantName: null }),
      [visit.variantName, ...visit.addOnNames].filter(Boolean).join(' + '),
      places[visit.place],
      ...currencies.flatMap((currency) =>
        [visit.priceCents, visit.paidCents].map((cents) =>
          currency === visit.currency ? amount(cents, currency) : '',
        ),
      ),
      // The file goes to an accountant, and a client's own note may hold her door code.
      visit.enteredByProvider ? visit.note : '',
    ].map((cell) => cell.replace(/\s+/g, ' ').trim()),
  );

  return {
    body: stringify([header, ...rows], {
      delimiter,
      // Without the mark Excel reads UTF-8 as Windows-1252, and a `sep=` line would cancel it.
      bom: true,
      record_delimiter: 'windows',
      escape_formulas: true,
    }),
    type: 'text/csv; charset=utf-8',
    filename: `${i18n._('takings')}-${period.from}-${period.to}.csv`,
  };
}

/** Whether a booking is one of her completed visits of the period. */
function isTaken({ caller, now }: Call, { from, to }: Period, timezone: string) {
  if (to < from) throw invalidField('to', 'ends_before_start');
  return sql<boolean>`bookings.provider_id = ${caller.id}
    and bookings.start_at >= ${startOfDate(timezone, from)}
    and bookings.start_at < ${startOfDate(timezone, addDays(to, 1))}
    and ${earnedCents(now)} is not null`;
}
