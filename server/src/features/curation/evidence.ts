import { describeServices } from '@tresse/contract/bookings/visit-name';
import type { CaseSubject, Evidence } from '@tresse/contract/curation/schemas';
import { sql } from 'kysely';

import type { Answer } from '../../platform/http/route';
import type { Db } from '../../platform/scope';
import { personOf } from '../accounts/person';
import { historyOf } from '../bookings/queries';
import { photosOf } from '../photos/select';

type Read = (db: Db, id: string) => Promise<Answer<Evidence> | undefined>;

/** The street of a home visit is no business of a curator's. */
const visit: Read = async (db, id) => {
  const { note, photos, ...booking } = await db
    .selectFrom('bookings')
    .select(['note', 'serviceName', 'variantName', 'addOns', 'extras'])
    .select(['place', 'startAt', 'timezone', 'priceCents', 'currency'])
    .select(photosOf('bookings.photoIds').as('photos'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const variantName = [booking.variantName, ...booking.addOns.map(({ name }) => name)]
    .filter(Boolean)
    .join(', ');
  const services = describeServices({ ...booking, variantName });
  return { text: note, photos, visit: { ...booking, services, history: await historyOf(db, id) } };
};

const READ: Record<CaseSubject, Read> = {
  review: (db, id) =>
    db
      .selectFrom('reviews')
      .select(['text', 'stars', 'reply', photosOf('reviews.photoIds').as('photos')])
      .select(personOf('reviews.providerId').as('reviewed'))
      .where('id', '=', id)
      .executeTakeFirst(),

  photo: (db, id) =>
    db
      .selectFrom('photos')
      .leftJoin('portfolioItems', 'portfolioItems.photoId', 'photos.id')
      .select(sql<string>`coalesce(caption, '')`.as('text'))
      .select(photosOf(sql`array[photos.id]`).as('photos'))
      .where('photos.id', '=', id)
      .executeTakeFirst(),

  // That one message, and nothing around it.
  message: (db, id) =>
    db
      .selectFrom('messages')
      .select(['text', photosOf(sql`array[messages.photo_id]`).as('photos')])
      .where('id', '=', id)
      .executeTakeFirst(),

  profile: (db, id) =>
    db
      .selectFrom('users')
      .leftJoin('providers', 'providers.userId', 'users.id')
      .select(sql<string>`coalesce(bio, '')`.as('text'))
      .select(
        photosOf(sql`(users.photo_id || array(
          select photo_id from portfolio_items where provider_id = users.id order by position
        ))`).as('photos'),
      )
      .where('users.id', '=', id)
      .executeTakeFirst(),

  booking: visit,

  // The photos that came with the booking were not reported, and have no bearing on who came.
  no_show: async (db, id) => ({ ...(await visit(db, id)), text: '', photos: [] }),
};

export async function readEvidence(
  db: Db,
  { subject, subjectId }: { subject: CaseSubject; subjectId: string },
): Promise<Answer<Evidence>> {
  return (await READ[subject](db, subjectId)) ?? { text: '', photos: [] };
}
