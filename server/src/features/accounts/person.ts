import type { Person } from '@tresse/contract/accounts/schemas';
import { sql, type RawBuilder } from 'kysely';

import { photoOf } from '../photos/select';

/** Of a row of `users`. A stylist reads the name that she gave someone in her client book. */
export function nameKnownTo(readerColumn: string, user: string): RawBuilder<string | null> {
  const name = sql.ref(`${user}.displayName`);
  return sql`case when ${name} is not null then coalesce((
    select name from book_entries
    where provider_id = ${sql.ref(readerColumn)} and user_id = ${sql.ref(`${user}.id`)}
  ), ${name}) end`;
}

/** Selects the person whose id is in this column, as the reader in the other knows her. */
export function personOf(idColumn: string, readerColumn?: string): RawBuilder<Person | null> {
  const name = readerColumn ? nameKnownTo(readerColumn, 'person') : sql`person.display_name`;
  return sql`(
    select json_build_object(
      'id', person.id, 'displayName', ${name}, 'photo', ${photoOf('person.photoId')}
    )
    from users person where person.id = ${sql.ref(idColumn)}
  )`;
}
