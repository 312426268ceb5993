import { SECOND } from '@tresse/contract/durations';
import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { nameStatement } from './db/prepared';
import { Refusal } from './refusal';
import type { Db, Scope } from './scope';
import { hashOf } from './secrets';

/** At most `points` in the `per` milliseconds that follow the first, counted across processes. */
export interface RateLimit {
  name: string;
  points: number;
  per: number;
  /** Counted without waiting for the disk, and forgotten if the database crashes. */
  isVolatile?: boolean;
}

/**
 * Counts one use by `subject`, or refuses with `too_often`. It writes a row, so keep it off hot
 * reads, and a transaction that rolls back takes the count with it.
 */
export async function spend(
  { db }: Pick<Scope, 'db'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await limiter(db, limit).consume(digest(subject));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const retryAfterSeconds = Math.max(1, Math.ceil(outcome.msBeforeNext / SECOND));
    throw new Refusal('too_often', { figures: { retryAfterSeconds } });
  }
}

/** Gives back a use that turned out not to count. Spending first keeps parallel tries exact. */
export async function refund(
  { db }: Pick<Scope, 'db'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await limiter(db, limit).reward(digest(subject));
}

export async function deleteExpiredRateLimits({ db, now }: Scope): Promise<void> {
  for (const table of ['rateLimits', 'callCounts'] as const) {
    await db.deleteFrom(table).where('expire', '<', now.getTime()).execute();
  }
}

/** The tables hold no mail or network address. */
const digest = (subject: string): string => hashOf(subject).toString('base64url');

function limiter(db: Db, { name, points, per, isVolatile }: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    keyPrefix: name,
    points,
    duration: per / SECOND,
    tableName: isVolatile ? 'call_counts' : 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    storeType: 'client',
    storeClient: {
      query({ text, values }: { text: string; values: unknown[] }) {
        nameStatement(text);
        return db.executeQuery(CompiledQuery.raw(text, values));
      },
    },
  });
}
