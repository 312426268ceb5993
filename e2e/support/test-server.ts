import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ServerProcess } from './server-process';

/** Every server starts on this Monday at 08:00 in Paris, so no test depends on the day it runs. */
export const START = new Date('2035-03-05T08:00:00+01:00');

/** An address gets only five mails an hour, so each curator of a test has a new one. */
const CURATORS = Array.from({ length: 2000 }, (_, n) => `curator-${n}@example.test`);

const PRELOAD = new URL('server-preload.js', import.meta.url).href;

export interface ServerOptions {
  command?: 'serve' | 'demo';
  env?: Record<string, string>;
}

/** The built server on the embedded database, in a temporary folder, on a clock that can move. */
export class TestServer {
  clockOffsetMs = START.getTime() - Date.now();
  private running!: ServerProcess;
  private readonly unusedCurators = [...CURATORS];
  /** For each address, how much of the output had been read when its last mail was found. */
  private readonly mailsRead = new Map<string, number>();

  private constructor(
    readonly dataDir: string,
    private readonly options: ServerOptions,
  ) {}

  static async start(options: ServerOptions = {}): Promise<TestServer> {
    const server = new TestServer(await mkdtemp(path.join(tmpdir(), 'tresse-e2e-')), options);
    const template = process.env.E2E_TEMPLATE_DIR;
    if (template && options.command !== 'demo') {
      await cp(template, server.dataDir, { recursive: true });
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
    const { child } = this.running;
    if (!child.connected) return;
    child.send(this.clockOffsetMs);
    await once(child, 'message');
  }

  nextCuratorEmail(): string {
    const email = this.unusedCurators.shift();
    if (!email) throw new Error('This server has run out of curators.');
    return email;
  }

  /** Waits for the next sign-in mail to this address that has not been read yet. */
  async signInMail(email: string): Promise<{ code: string; link: string }> {
    const address = email.replace(/\W/g, '\\$&');
    const from = this.mailsRead.get(email) ?? 0;
    const match = await this.running.printed(
      new RegExp(`sign-in code for ${address}: (\\d{6})[^]*?(http\\S+)\\s`),
      from,
    );
    const [text, code = '', link = ''] = match;
    this.mailsRead.set(email, from + match.index + text.length);
    return { code, link };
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
    await rm(this.dataDir, { recursive: true });
  }

  private async launch(port: string): Promise<void> {
    this.mailsRead.clear();
    this.running = await ServerProcess.start({
      command: this.options.command ?? 'serve',
      execArgv: ['--import', PRELOAD],
      cwd: this.dataDir,
      env: {
        PORT: port,
        DATA_DIR: path.join(this.dataDir, 'data'),
        CURATOR_EMAILS: CURATORS.join(','),
        TRUST_PROXY: '1',
        TEST_CLOCK_OFFSET_MS: String(this.clockOffsetMs),
        ...this.options.env,
      },
    });
  }
}
