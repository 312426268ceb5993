import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { Person } from '../../server/test/people';
import { watchForFaults } from './faults';
import { Factory } from './factory';
import { signIn } from './session';
import { shiftClock } from './shift-clock';
import { TestServer, type ServerOptions } from './test-server';

interface Clock {
  /** Moves the server's time and every browser's. Jobs that fall due then run by themselves. */
  set: (time: Date | string) => Promise<void>;
  advance: (ms: number) => Promise<void>;
}

interface Fixtures {
  /** Gives each test an empty server of its own, in place of the one that its worker shares. */
  ownServer: boolean | ServerOptions;
  server: TestServer;
  make: Factory;
  clock: Clock;
  /** Opens `path` in a new browser, signed in as `person`. */
  open: (person: Person, path: string, options?: BrowserContextOptions) => Promise<Page>;
  /** The test fails unless this ends empty. */
  faults: string[];
}

async function prepare(context: BrowserContext, server: TestServer, faults: string[]) {
  watchForFaults(context, faults);
  // The server believes this header, so one browser never counts against another's limits.
  await context.setExtraHTTPHeaders({ 'x-forwarded-for': `10.${randomBytes(3).join('.')}` });
  await context.addInitScript(shiftClock, server.clockOffsetMs);
}

export const test = base.extend<Fixtures, { sharedServer: () => Promise<TestServer> }>({
  ownServer: [false, { option: true }],

  sharedServer: [
    async ({}, use) => {
      let server: TestServer | undefined;
      await use(async () => (server ??= await TestServer.start()));
      await server?.discard();
    },
    { scope: 'worker' },
  ],

  server: async ({ ownServer, sharedServer }, use, testInfo) => {
    const server = ownServer
      ? await TestServer.start(ownServer === true ? {} : ownServer)
      : await sharedServer();
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), server.output);
    }
    if (ownServer) await server.discard();
  },

  baseURL: ({ server }, use) => use(server.url),

  make: ({ server }, use) => use(new Factory(server)),

  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults, 'page errors and outside requests').toEqual([]);
  },

  context: async ({ context, server, faults }, use) => {
    await prepare(context, server, faults);
    await use(context);
  },

  open: async ({ browser, server, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (person, path, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepare(context, server, faults);
      await signIn(context, server.url, person.token);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  clock: async ({ browser, ownServer, server }, use) => {
    if (!ownServer) throw new Error('To move the clock, add test.use({ ownServer: true }).');
    const set = async (time: Date | string) => {
      await server.setTime(new Date(time));
      for (const context of browser.contexts()) {
        await context.addInitScript(shiftClock, server.clockOffsetMs);
        for (const page of context.pages()) await page.evaluate(shiftClock, server.clockOffsetMs);
      }
    };
    await use({ set, advance: (ms) => set(new Date(server.now().getTime() + ms)) });
  },
});
