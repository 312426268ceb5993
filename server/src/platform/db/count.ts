import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

/** Selects how many rows a query has, and stops reading at `max`: a badge needs no more. */
export const countUpTo = <Tables, From extends keyof Tables, Row>(
  max: number,
  rows: SelectQueryBuilder<Tables, From, Row>,
): RawBuilder<number> => sql`(select count(*)::int from ${rows.limit(max)} counted)`;
