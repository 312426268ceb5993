import type { Page, Paging } from '@tresse/contract/primitives';
import { sql, type Expression, type SelectQueryBuilder, type StringReference } from 'kysely';
import pg from 'pg';
import * as v from 'valibot';

import { invalidField, Refusal } from '../refusal';

interface Order<Column> {
  /** Never null, and unique together: end with the id. An index should hold them in this order. */
  by: readonly (Column | Expression<unknown>)[];
  direction: 'asc' | 'desc';
}

/**
 * One page of `query`, which must have no order or limit of its own.
 *
 *     keysetPage(query, input, { by: ['bookings.startAt', 'bookings.id'], direction: 'desc' })
 */
export async function keysetPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit }: Paging,
  { by, direction }: Order<NoInfer<StringReference<Tables, From>>>,
): Promise<Page<Row>> {
  const columns = by.map((column) => (typeof column === 'string' ? sql.ref(column) : column));
  // As text, a key keeps the microseconds and digits that a JavaScript value would lose.
  const key = sql`array[${sql.join(columns.map((column) => sql`(${column})::text`))}]`;

  let page = query.select(key.as('pageKey')).limit(limit + 1);
  for (const column of columns) page = page.orderBy(column, direction);
  if (cursor !== undefined) {
    const last = decodeCursor(v.pipe(v.array(v.string()), v.length(columns.length)), cursor);
    const beyond = direction === 'asc' ? '>' : '<';
    page = page.where(sql`(${sql.join(columns)})`, beyond, sql`(${sql.join(last)})`);
  }

  const rows = (await page.execute().catch((error: unknown) => {
    throw cursor !== undefined && isUnreadableValue(error) ? badCursor() : error;
  })) as (Row & { pageKey?: string[] })[];

  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(items.at(-1)?.pageKey) : null;
  for (const item of items) delete item.pageKey;
  return { items, nextCursor };
}

/** For a list whose order `keysetPage` cannot express. A cursor is opaque, but not secret. */
export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<Position>(
  schema: v.GenericSchema<unknown, Position>,
  cursor: string,
): Position {
  const json = Buffer.from(cursor, 'base64url').toString();
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  if (!result.success) throw badCursor();
  return result.output;
}

const badCursor = (): Refusal => invalidField('cursor', 'invalid');

/** SQLSTATE class 22: a value that is not of its column's type. */
const isUnreadableValue = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.code?.startsWith('22') === true;
