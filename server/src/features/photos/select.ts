import type { Photo } from '@tresse/contract/photos/schemas';
import { photoPath } from '@tresse/contract/photos/sizes';
import { sql, type RawBuilder } from 'kysely';

const AS_JSON = sql`json_build_object(
  'id', shown.id,
  'url', format(${sql.lit(photoPath('%s', 'large'))}, shown.id),
  'width', shown.width,
  'height', shown.height,
  'thumbhash', shown.thumbhash
)`;

const IS_SERVED = sql`not shown.hidden and shown.audience <> 'nobody'`;

/** Selects the photo whose id is in this column, or null if it is no longer served. */
export function photoOf(idColumn: string): RawBuilder<Photo | null> {
  return sql`(
    select ${AS_JSON} from photos shown where shown.id = ${sql.ref(idColumn)} and ${IS_SERVED}
  )`;
}

/** Selects, in order, the photos of this array column or expression that are still served. */
export function photosOf(array: string | RawBuilder<unknown>): RawBuilder<Photo[]> {
  const ids = typeof array === 'string' ? sql.ref(array) : array;
  return sql`(
    select coalesce(json_agg(${AS_JSON} order by array_position(${ids}, shown.id)), '[]')
    from photos shown where shown.id = any(${ids}) and ${IS_SERVED}
  )`;
}
