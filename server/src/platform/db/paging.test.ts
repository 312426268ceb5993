import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { encodeCursor, keysetPage } from './paging';

const market = testMarketplace();

/** Numbers 1 to 7, in pairs that share a moment, the moments a microsecond apart. */
const rows = sql<{ n: number; madeAt: Date }>`(
  select n, timestamptz '2027-03-01' + n / 2 * interval '1 microsecond' as made_at
  from generate_series(1, 7) n)`.as('things');

const page = (direction: 'asc' | 'desc', cursor?: string) =>
  keysetPage(
    market.db.selectFrom(rows).select('n'),
    { cursor, limit: 2 },
    { by: ['things.madeAt', 'things.n'], direction },
  );

test.each([
  ['asc', [1, 2, 3, 4, 5, 6, 7]],
  ['desc', [7, 6, 5, 4, 3, 2, 1]],
] as const)('%s pages hold every row once, through ties and microseconds', async (order, all) => {
  const seen = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await page(order, cursor);
    seen.push(...items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  expect(seen).toEqual(all.map((n) => ({ n })));
});

test.each([
  'nonsense',
  encodeCursor(['1']),
  encodeCursor(['never', '1']),
  encodeCursor(['\0', '1']),
])('the cursor %s is refused', async (cursor) => {
  await expect(page('asc', cursor)).rejects.toMatchObject({ code: 'invalid' });
});
