import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';
import { expect } from 'vitest';

import { ServerProcess } from '../../e2e/support/server-process';
import { readSettings } from '../../server/src/platform/config';
import { openDatabase, type Database } from '../../server/src/platform/db/database';
import { createLog } from '../../server/src/platform/log';
import type { Db } from '../../server/src/platform/scope';
import type { Api } from '../../server/test/api-client';
import { createTestDatabase, type TestDatabase } from '../../server/test/databases';
import * as people from '../../server/test/people';
import type { Person, Provider } from '../../server/test/people';
import { freePort } from '../../server/test/postgres';
import { times } from './run';

/** A Monday, just after a quarter hour, so that nothing falls due unless a drill moves the clock. */
export const START = Date.parse('2035-01-29T08:01:00+01:00');

const PRELOAD = new URL('../../e2e/support/server-preload.js', import.meta.url).href;

export const ALWAYS_OPEN = times(7, (weekday) => ({ weekday, start: '00:00', end: '24:00' }));

interface Plan {
  /** By default, a new database on the run's PostgreSQL, unless `env` names one. */
  embedded?: boolean;
  processes?: number;
  env?: Record<string, string>;
  /** Options for Node itself. */
  execArgv?: string[];
}

/** Processes of the built server on one database and one folder, on a clock that can jump. */
export class Deployment implements people.Site {
  readonly processes: ServerProcess[] = [];
  env: Record<string, string> = {};
  private offsetMs = START - Date.now();
  private launches = 0;
  private ownDatabase: TestDatabase | undefined;
  private opened: Promise<Database> | undefined;
  private signedInCurator: Promise<Person> | undefined;

  private constructor(
    readonly folder: string,
    private readonly execArgv: string[],
  ) {}

  static async start({
    embedded,
    processes = 1,
    env,
    execArgv = [],
  }: Plan = {}): Promise<Deployment> {
    const site = new Deployment(await mkdtemp(path.join(tmpdir(), 'tresse-drill-')), execArgv);
    if (!embedded && !env?.DATABASE_URL) site.ownDatabase = await createTestDatabase();
    site.env = {
      DATA_DIR: path.join(site.folder, 'data'),
      DATABASE_URL: site.ownDatabase?.url ?? '',
      CURATOR_EMAILS: people.CURATOR_EMAIL,
      TRUST_PROXY: '1',
      LOG_LEVEL: 'debug',
      // Nothing listens there, so no drill reaches a real push service.
      PUSH_RELAY_URL: `http://127.0.0.1:${await freePort()}`,
      ...env,
    };
    await Promise.all(times(processes, (index) => site.launch(index)));
    return site;
  }

  get url(): string {
    return this.process().url;
  }

  process(index = 0): ServerProcess {
    const running = this.processes[index];
    if (!running) throw new Error(`There is no process ${index}`);
    return running;
  }

  /** A process that has run before comes back at the same address. */
  async launch(index = 0): Promise<void> {
    if (!this.env.DATABASE_URL) await this.closeDatabase();
    const earlier = this.processes[index];
    this.processes[index] = await ServerProcess.start({
      command: 'serve',
      execArgv: ['--import', PRELOAD, ...this.execArgv],
      logFile: path.join(this.folder, `${String(this.launches++).padStart(3, '0')}.log`),
      env: {
        ...this.env,
        PORT: earlier ? new URL(earlier.url).port : '0',
        TEST_CLOCK_OFFSET_MS: String(this.offsetMs),
      },
    });
  }

  now(): number {
    return Date.now() + this.offsetMs;
  }

  async setTime(time: number): Promise<void> {
    this.offsetMs = time - Date.now();
    for (const { child, hasEnded } of this.processes) {
      if (hasEnded) continue;
      child.send(this.offsetMs);
      await once(child, 'message');
    }
  }

  /** Everything that every process has printed. */
  get output(): string {
    const logs = readdirSync(this.folder).filter((name) => name.endsWith('.log'));
    return logs.map((name) => readFileSync(path.join(this.folder, name), 'utf8')).join('');
  }

  /** The log's lines of that level, which leaves out what the local mailer prints. */
  logged(level = '\\w+'): string[] {
    return this.output.match(new RegExp(`^\\{"level":"${level}".*`, 'gm')) ?? [];
  }

  codeFor = (email: string): string =>
    this.process().output.split(`sign-in code for ${email}: `).at(-1)?.slice(0, 6) ?? '';

  /** The same person, whom a proxy has sent to another process. */
  as({ token }: Person, index: number): Api {
    const { url } = this.process(index);
    return people.visitor({ url, codeFor: this.codeFor }, { authorization: `Bearer ${token}` });
  }

  client(account?: Parameters<typeof people.newClient>[1]): Promise<Person> {
    return people.newClient(this, account);
  }

  async curator(): Promise<Person> {
    const earlier = this.signedInCurator;
    return (this.signedInCurator = (async () => {
      const curator = await earlier;
      if (curator && (await curator.getSession()).userId) return curator;
      return people.signIn(this, people.CURATOR_EMAIL);
    })());
  }

  async stylist(options: people.ProviderOptions = {}): Promise<Provider> {
    const stylist = await people.newProvider(this, { hours: ALWAYS_OPEN, ...options });
    await (await this.curator()).approveProvider({ id: stylist.id });
    return stylist;
  }

  /** The embedded database can only be read while its server is stopped. */
  async db(): Promise<Db> {
    const settings = readSettings({ ...this.env, LOG_LEVEL: 'silent' });
    return (await (this.opened ??= openDatabase(settings, createLog(settings)))).db;
  }

  /** What is due and not done: queued jobs, deadlines, and notices to push or mail. */
  async backlog(): Promise<string[]> {
    const now = new Date(this.now());
    const { rows } = await sql<{ work: string }>`
      select 'job ' || task_identifier as work from graphile_worker.jobs where run_at <= ${now} or attempts > 0
      union all select 'deadline' from bookings where deadline_at <= ${now}
      union all select 'notice ' || kind from notifications
        where deliver_at <= ${now} or (deliver_at is not null and attempts > 0)`.execute(
      await this.db(),
    );
    return rows.map(({ work }) => work);
  }

  async settle(): Promise<void> {
    await expect.poll(() => this.backlog()).toEqual([]);
  }

  async discard(): Promise<void> {
    await Promise.all(this.processes.map((running) => running.stop('SIGKILL')));
    await this.closeDatabase();
    await this.ownDatabase?.drop();
    await rm(this.folder, { recursive: true });
  }

  async closeDatabase(): Promise<void> {
    await (await this.opened)?.close();
    this.opened = undefined;
  }
}

/** The quarter hour that begins at or before this moment, as the API writes it. */
export const quarterAt = (time: number): string => new Date(time - (time % 900_000)).toISOString();
