import { namingEntry } from '@tresse/contract/clients/naming';
import { MAX_NOTES_LENGTH } from '@tresse/contract/clients/schemas';
import type { Selectable } from 'kysely';

import type { BookEntries } from '../../platform/db/schema.generated';
import { notFound, Refusal } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { fileBookings } from '../bookings/file';
import { aliasOf } from './alias';
import { changeBook } from './edit';
import { showPhone } from './phones';
import { getClient, MADE_BY_BOOKING, type ShownEntry } from './queries';

/** The entry gains the other's visits and details. A second name, phone or mail goes in its notes. */
export function mergeClients(
  call: Call,
  { id, otherId }: { id: string; otherId: string },
): Promise<ShownEntry> {
  return changeBook(call, async (call, { userId: providerId, countryCode }) => {
    const both = await call.db
      .selectFrom('bookEntries')
      .selectAll()
      .select(MADE_BY_BOOKING)
      .where('providerId', '=', providerId)
      .where('id', 'in', [id, otherId])
      .execute();
    const kept = both.find((entry) => entry.id === id);
    const other = both.find((entry) => entry.id !== id);
    if (!kept || !other) throw notFound();
    if (kept.userId && other.userId) throw new Refusal('two_accounts');

    const hers = namingEntry(kept, other);
    const second = hers === kept ? other : kept;
    const phone = hers.phone ?? second.phone;
    const email = hers.email ?? second.email;
    const displaced = displacedOf(second, { nameKey: hers.nameKey, phone, email }, countryCode);
    const notes = [...new Set([kept.notes, other.notes, ...displaced])].filter(Boolean).join('\n');
    if (notes.length > MAX_NOTES_LENGTH) throw new Refusal('notes_too_long');

    await fileBookings(call, { providerId, bookEntryId: otherId }, id);
    await call.db.deleteFrom('bookEntries').where('id', '=', otherId).execute();
    await call.db
      .updateTable('bookEntries')
      .set({
        userId: kept.userId ?? other.userId,
        origin: hers.origin,
        name: hers.name,
        nameKey: hers.nameKey,
        phone,
        email,
        notes,
      })
      .where('id', '=', id)
      .execute();
    return getClient(call, { id });
  });
}

type Entry = Selectable<BookEntries>;

/** Lines for what the merged entry has no field for. A name from an account must go with it. */
function displacedOf(
  other: Entry,
  merged: Pick<Entry, 'nameKey' | 'phone' | 'email'>,
  countryCode: string,
): string[] {
  const contacts = [
    ...(other.phone && other.phone !== merged.phone ? [showPhone(other.phone, countryCode)] : []),
    ...(other.email && other.email !== merged.email ? [other.email] : []),
  ];
  const isNews = other.nameKey !== merged.nameKey || contacts.length > 0;
  if (other.origin === 'booking' || !isNews) return contacts;
  const alias = aliasOf(other, countryCode);
  return [alias, ...contacts.filter((contact) => !alias.endsWith(contact))];
}
