import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY, HOUR } from '@tresse/contract/durations';
import type { Output, Sent } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';

import { currentTime } from '../src/platform/clock';
import { readSettings } from '../src/platform/config';
import { scopeNow, type Db, type Scope } from '../src/platform/scope';
import { startServer, type RunningServer } from '../src/server';
import type { Api } from './api-client';
import { createTestDatabase, type TestDatabase } from './databases';
import { registerJobNames, runDueJobs, waitingJobs, type WaitingJob } from './due-jobs';
import * as people from './people';
import type { Person, Provider } from './people';
import { freePort } from './postgres';

/** Monday 1 March, 09:00 in Paris. Clocks go forward on the 28th. */
export const START = '2027-03-01T08:00:00.000Z';

type Variables = Record<string, string>;
type Booking = Output<Endpoints['requestBooking']>;

/**
 * The real server on a database of its own, for the tests of one file or one `describe`. They share
 * its rows, so each makes its own people. The clock stands still, at `START` before each test.
 * Settings that are only known once an earlier `beforeAll` has run can be given by a function.
 */
export function testMarketplace(variables: Variables | (() => Variables) = {}): Marketplace {
  const market = new Marketplace();
  beforeAll(() => market.open(typeof variables === 'function' ? variables() : variables));
  beforeEach(() => market.clock.set(START));
  afterAll(() => market.close());
  return market;
}

export class Marketplace {
  /** What the local mailer has printed. */
  readonly printed: string[] = [];
  readonly clock = {
    now: currentTime,
    set: (moment: Date | string): void => void vi.setSystemTime(moment),
    advance: (ms: number): void => void vi.setSystemTime(currentTime().getTime() + ms),
  };

  private variables: Variables = {};
  private database: TestDatabase | undefined;
  private readonly servers: RunningServer[] = [];
  private lastCurator: Promise<Person> | undefined;

  async open(variables: Variables): Promise<void> {
    this.clock.set(START);
    this.database = await createTestDatabase();
    this.variables = {
      PORT: '0',
      DATABASE_URL: this.database.url,
      DATA_DIR: await mkdtemp(path.join(tmpdir(), 'tresse-data-')),
      CURATOR_EMAILS: people.CURATOR_EMAIL,
      TRUST_PROXY: '1',
      LOG_LEVEL: 'error',
      // Nothing listens there, so no test reaches a real push service.
      PUSH_RELAY_URL: `http://127.0.0.1:${await freePort()}`,
      ...variables,
    };
    await this.addServer();
    await registerJobNames(this.db);
  }

  async close(): Promise<void> {
    await Promise.all(this.servers.map((server) => server.stop()));
    await this.database?.drop();
    if (this.variables.DATA_DIR) await rm(this.variables.DATA_DIR, { recursive: true });
  }

  /** Another server on the same database and files, as a second process would be. */
  async addServer(variables: Variables = {}): Promise<RunningServer> {
    const server = await startServer(readSettings({ ...this.variables, ...variables }), {
      print: (line) => this.printed.push(line),
      runsJobs: false,
    });
    this.servers.push(server);
    return server;
  }

  private get server(): RunningServer {
    const [server] = this.servers;
    if (!server) throw new Error('The marketplace opens in beforeAll: use it in a test or a hook');
    return server;
  }

  get url(): string {
    return this.server.url;
  }

  get db(): Db {
    return this.server.services.db;
  }

  /** For calling a verb directly. */
  get scope(): Scope {
    return scopeNow(this.server.services);
  }

  /** Someone signed out. */
  get visitor(): Api {
    return people.visitor(this);
  }

  codeFor(email: string): string {
    const line = this.printed.findLast((text) => text.startsWith(`sign-in code for ${email}: `));
    if (!line) throw new Error(`No code was printed for ${email}`);
    return line.slice(-6);
  }

  runJobs(): Promise<void> {
    return runDueJobs(this.scope);
  }

  waitingJobs(): Promise<WaitingJob[]> {
    return waitingJobs(this.db);
  }

  signIn(email?: string): Promise<Person> {
    return people.signIn(this, email);
  }

  client(account?: Parameters<typeof people.newClient>[1]): Promise<Person> {
    return people.newClient(this, account);
  }

  /** The same session for as long as it lasts, since an address gets only five mails an hour. */
  curator(): Promise<Person> {
    const previous = this.lastCurator;
    return (this.lastCurator = (async () => {
      const curator = await previous;
      if (curator && (await curator.getSession()).userId) return curator;
      return this.signIn(people.CURATOR_EMAIL);
    })());
  }

  async provider({ approved = true, ...options }: people.ProviderOptions = {}): Promise<Provider> {
    const provider = await people.newProvider(this, options);
    if (approved) await (await this.curator()).approveProvider({ id: provider.id });
    return provider;
  }

  /** A request for the provider's service, at her salon, by default in three days and an hour. */
  booking(
    client: Person,
    provider: Provider,
    request: Partial<Sent<Endpoints['requestBooking']>> = {},
  ): Promise<Booking> {
    return client.requestBooking({
      id: randomUUID(),
      serviceId: provider.service.id,
      startAt: new Date(currentTime().getTime() + 3 * DAY + HOUR).toISOString(),
      place: 'salon',
      ...request,
    });
  }

  async confirmedBooking(...args: Parameters<Marketplace['booking']>): Promise<Booking> {
    const { id } = await this.booking(...args);
    return args[1].acceptBooking({ id });
  }

  /** Moves the clock to the end of the visit. */
  async completedBooking(...args: Parameters<Marketplace['booking']>): Promise<Booking> {
    const { id, endAt } = await this.confirmedBooking(...args);
    this.clock.set(endAt);
    return args[1].completeBooking({ id });
  }
}
