import type { Scope } from './scope';

/** The key of that name, the same in every process: the first to ask stores what it generated. */
export async function sharedKey(
  { db }: Pick<Scope, 'db'>,
  name: string,
  generate: () => string,
): Promise<string> {
  const stored = db.selectFrom('generatedKeys').select('value').where('name', '=', name);
  const known = await stored.executeTakeFirst();
  if (known) return known.value;

  await db
    .insertInto('generatedKeys')
    .values({ name, value: generate() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await stored.executeTakeFirstOrThrow()).value;
}
