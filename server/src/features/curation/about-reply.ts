import { sql, type RawBuilder } from 'kysely';

/** A reply is reported as part of its review, and only the person accused tells the two apart. */
export const isAboutReply = (accused: string): RawBuilder<boolean> => sql`(
  subject is not distinct from 'review' and exists (
    select from reviews where reviews.id = subject_id and provider_id = ${sql.ref(accused)} offset 0
  )
)`;
