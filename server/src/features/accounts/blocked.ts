import { sql, type Expression, type RawBuilder } from 'kysely';

/** The name of a column that holds a user's id, or an expression for one. */
type User = string | Expression<unknown>;

/** Selects whether either of two users has blocked the other. */
export function eitherBlocks(...users: [User, User]): RawBuilder<boolean> {
  const [one, other] = users.map((user) => (typeof user === 'string' ? sql.ref(user) : user));
  return sql`exists (
    select from blocks where (blocker_id, blocked_id) in ((${one}, ${other}), (${other}, ${one}))
  )`;
}
