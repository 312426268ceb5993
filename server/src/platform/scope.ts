import type { Language } from '@tresse/contract/primitives';
import type { Kysely } from 'kysely';

import { currentTime } from './clock';
import type { Config } from './config';
import type { DB } from './db/schema.generated';
import type { Log } from './log';
import type { Mailer } from './mailer/mailer';
import type { Notifier } from './notifier/notifier';
import type { Storage } from './storage/storage';

export type Db = Kysely<DB>;

/** What lives as long as the process. */
export interface Services {
  config: Config;
  db: Db;
  log: Log;
  mailer: Mailer;
  notifier: Notifier;
  storage: Storage;
}

/** What a verb works with. `now` is read once per request or job, so a verb sees one moment. */
export interface Scope extends Services {
  now: Date;
}

export interface Caller {
  id: string;
  email: string;
  role: 'client' | 'provider' | 'curator' | null;
  language: Language;
  suspended: boolean;
  sessionId: string;
}

/** The first argument of a verb that someone calls. */
export interface Call<Who extends Caller | null = Caller> extends Scope {
  caller: Who;
}

/**
 * Runs `work` in a transaction, or in the one already open. Name its argument like the outer one,
 * so that nothing inside can reach the pool: on the embedded database that would hang.
 */
export function inTransaction<S extends Pick<Scope, 'db'>, Result>(
  scope: S,
  work: (scope: S) => Promise<Result>,
): Promise<Result> {
  if (scope.db.isTransaction) return work(scope);
  return scope.db.transaction().execute((db) => work({ ...scope, db }));
}

export const scopeNow = (services: Services): Scope => ({ ...services, now: currentTime() });
