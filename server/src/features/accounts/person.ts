import type { Person } from '@tresse/contract/accounts/schemas';
import { sql, type RawBuilder } from 'kysely';

import { photoOf } from '../photos/select';

/** Selects the person whose id is in this column. */
export function personOf(idColumn: string): RawBuilder<Person | null> {
  return sql`(
    select json_build_object(
      'id', person.id, 'displayName', person.display_name, 'photo', ${photoOf('person.photoId')}
    )
    from users person where person.id = ${sql.ref(idColumn)}
  )`;
}
