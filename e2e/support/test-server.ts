import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Site } from '../../server/test/people';
import { ServerProcess, signInMailIn } from './server-process';

/** Every server starts on this Monday at 08:00 in Paris, so no test depends on the day it runs. */
const START = new Date('2035-03-05T08:00:00+01:00');

/** An address gets only five mails an hour, so each curator of a test has a new one. */
const CURATORS = Array.from({ length: 2000 }, (_, n) => `curator-${n}@example.com`);

const PRELOAD = new URL('server-preload.js', import.meta.url).href;

export interface ServerOptions {
  command?: 'serve' | 'demo';
  env?: Record<string, string>;
}

/** The built server on the embedded database, in a temporary folder, on a clock that can move. */
export class TestServer implements Site {
  clockOffsetMs = START.getTime() - Date.now();
  private running!: ServerProcess;
  private readonly unusedCurators = [...CURATORS];

  private constructor(
    readonly folder: string,
    private readonly options: ServerOptions,
  ) {}

  static async start(options: ServerOptions = {}): Promise<TestServer> {
    const server = new TestServer(await mkdtemp(path.join(tmpdir(), 'tresse-e2e-')), options);
    const template = process.env.E2E_TEMPLATE_DIR;
    if (template && options.command !== 'demo') {
      await cp(template, server.folder, { recursive: true });
    }
    await server.launch('0');
    return server;
  }

  get url(): string {
    return this.running.url;
  }

  /** What the server has printed since it last started. */
  get output(): string {
    return this.running.output;
  }

  now(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  async setTime(time: Date): Promise<void> {
    this.clockOffsetMs = time.getTime() - Date.now();
    const { child, hasEnded } = this.running;
    if (hasEnded) return;
    child.send(this.clockOffsetMs);
    await once(child, 'message');
  }

  nextCuratorEmail(): string {
    const email = this.unusedCurators.shift();
    if (!email) throw new Error('This server has run out of curators.');
    return email;
  }

  /** The last sign-in mail to this address. In a browser, first wait for the code's screen. */
  signInMail(email: string): { code: string; link: string } {
    return signInMailIn(this.output, email);
  }

  codeFor(email: string): string {
    return this.signInMail(email).code;
  }

  stop(): Promise<void> {
    return this.running.stop();
  }

  /** Starts again at the same address with the same data, whether or not it was stopped. */
  async restart(): Promise<void> {
    await this.stop();
    await this.launch(new URL(this.url).port);
  }

  async discard(): Promise<void> {
    await this.running.stop('SIGKILL');
    await rm(this.folder, { recursive: true });
  }

  private async launch(port: string): Promise<void> {
    const { command = 'serve' } = this.options;
    this.running = await ServerProcess.start({
      command,
      // Optimising the database's WebAssembly costs more than a test's few queries gain from it.
      execArgv: ['--import', PRELOAD, ...(command === 'serve' ? ['--liftoff-only'] : [])],
      logFile: path.join(this.folder, 'server.log'),
      env: {
        PORT: port,
        DATA_DIR: path.join(this.folder, 'data'),
        CURATOR_EMAILS: CURATORS.join(','),
        TRUST_PROXY: '1',
        TEST_CLOCK_OFFSET_MS: String(this.clockOffsetMs),
        ...this.options.env,
      },
    });
  }
}
