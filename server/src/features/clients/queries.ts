import type { BookEntry } from '@tresse/contract/clients/schemas';
import type { Input } from '@tresse/contract/endpoint';
import type { endpoints } from '@tresse/contract/endpoints';
import type { Page } from '@tresse/contract/primitives';
import { sql, type Expression, type SqlBool } from 'kysely';

import { keysetPage } from '../../platform/db/paging';
import { notFound } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { earnedCents } from '../bookings/earned';
import { photoOf } from '../photos/select';
import { namesAgree, wordsOfName } from '../accounts/names';
import { showPhone } from './phones';

export type ShownEntry = Omit<BookEntry, 'lastVisitAt' | 'nextVisitAt'> & {
  lastVisitAt: Date | null;
  nextVisitAt: Date | null;
};

export const MADE_BY_BOOKING = sql<boolean>`book_entries.origin = 'booking'`.as('madeByBooking');

/** Fewer letters would be found in nearly every note. */
const SHORTEST_IN_NOTES = 4;
/** The end of a number that is the same with a leading zero or a country code. */
const NATIONAL_DIGITS = 9;

export async function listClients(
  call: Call,
  search: Input<typeof endpoints.listClients>,
): Promise<Page<ShownEntry>> {
  let entries = ownEntries(call);
  if (search.q) entries = entries.where(matches(search.q));
  if (search.namesakesOf) {
    const ids = await namesakesOf(call, search.namesakesOf);
    entries = entries.where('bookEntries.id', '=', sql<string>`any(${ids}::uuid[])`);
  }
  const page = await keysetPage(entries, search, {
    by: ['bookEntries.nameKey', 'bookEntries.id'],
    direction: 'asc',
  });
  return { ...page, items: page.items.map(withPhoneText) };
}

export async function getClient(call: Call, { id }: { id: string }): Promise<ShownEntry> {
  return withPhoneText(
    await ownEntries(call).where('bookEntries.id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

async function namesakesOf(call: Call, id: string): Promise<string[]> {
  const names = call.db
    .selectFrom('bookEntries')
    .select(['id', 'name'])
    .where('providerId', '=', call.caller.id);
  const { name } = await names.where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const sharingAWord = await names
    .where('userId', 'is', null)
    .where('id', '!=', id)
    .where(sql<boolean>`string_to_array(name_key, ' ') && ${wordsOfName(name)}::text[]`)
    .execute();
  return sharingAWord.filter((other) => namesAgree(name, other.name)).map((other) => other.id);
}

function ownEntries({ caller, db, now }: Call) {
  const overVisits = <Result>(aggregate: string, condition: Expression<unknown>) => sql<Result>`(
    select ${sql.raw(aggregate)} from bookings where book_entry_id = book_entries.id and ${condition}
  )`;
  const isCompleted = sql`${earnedCents(now)} is not null`;
  const isAhead = sql`status = 'confirmed' and end_at > ${now}`;
  return db
    .selectFrom('bookEntries')
    .innerJoin('providers', 'providers.userId', 'bookEntries.providerId')
    .leftJoin('users', 'users.id', 'bookEntries.userId')
    .select([
      'bookEntries.id',
      'bookEntries.name',
      'bookEntries.phone',
      'bookEntries.email',
      'bookEntries.notes',
      MADE_BY_BOOKING,
      'bookEntries.userId',
      'providers.countryCode',
      photoOf('users.photoId').as('photo'),
      overVisits<number>('count(*)', isCompleted).as('visits'),
      overVisits<number>('count(*)', sql`status = 'no_show'`).as('noShows'),
      overVisits<Date | null>('max(start_at)', isCompleted).as('lastVisitAt'),
      overVisits<Date | null>('min(start_at)', isAhead).as('nextVisitAt'),
    ])
    .where('bookEntries.providerId', '=', caller.id);
}

/** Every word is in the name, or the text begins the mail, or is part of the number. */
function matches(typed: string): Expression<SqlBool> {
  const words = typed.includes('@') ? [] : wordsOfName(typed);
  const inName = (words.length > 0 ? words : [typed]).map(
    (word) => sql`strpos(replace(book_entries.name_key, ' ', ''), ${word}) > 0`,
  );
  const ways = [
    sql.join(inName, sql` and `),
    sql`starts_with(book_entries.email, ${typed.toLowerCase()})`,
  ];
  const digits = /\p{L}/u.test(typed) ? '' : typed.replace(/\(0\)|\D/g, '');
  if (digits) {
    // Where people write a number's first zeros, a stored one has a plus or a country code.
    const stored = digits.replace(/^00(?=[1-9])/, '^\\+').replace(/^0(?=[1-9])/, '^\\+\\d{1,3}');
    ways.push(sql`(strpos(book_entries.phone, ${digits}) > 0 or book_entries.phone ~ ${stored})`);
  }
  if (typed.length >= SHORTEST_IN_NOTES) {
    const inNotes = digits
      ? sql`strpos(translate(book_entries.notes, ' .-', ''), ${digits.slice(-NATIONAL_DIGITS)})`
      : sql`strpos(fold_text(book_entries.notes), fold_text(${typed}))`;
    ways.push(sql`(book_entries.notes <> '' and ${inNotes} > 0)`);
  }
  return sql`(${sql.join(ways, sql` or `)})`;
}

const withPhoneText = <Row extends { phone: string | null; countryCode: string }>(row: Row) => ({
  ...row,
  phoneText: row.phone && showPhone(row.phone, row.countryCode),
});
