import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

const CHECKOUT_BIN = path.join(import.meta.dirname, '../../bin/tresse.js');
const PATIENCE_MS = 180_000;

interface Launch {
  command: 'serve' | 'demo';
  /** Unlike a pipe, a file holds what a request printed by the time that its answer arrives. */
  logFile: string;
  /** The server's whole environment: the developer's own settings must not reach it. */
  env?: Record<string, string>;
  bin?: string;
  cwd?: string;
  execArgv?: string[];
}

/** One run of the built `tresse` command. */
export class ServerProcess {
  url = '';
  readonly child: ChildProcess;
  private readonly logFile: string;

  static async start(launch: Launch): Promise<ServerProcess> {
    const server = new ServerProcess(launch);
    try {
      server.url = await server.ready();
      return server;
    } catch (error) {
      await server.stop('SIGKILL');
      throw error;
    }
  }

  private constructor({ command, logFile, env, bin = CHECKOUT_BIN, cwd, execArgv = [] }: Launch) {
    const log = openSync(logFile, 'w');
    this.logFile = logFile;
    this.child = fork(bin, [command], {
      cwd,
      execArgv,
      env: { PORT: '0', MAP_STYLE_URL: 'none', ...env },
      stdio: ['ignore', log, log, 'ipc'],
    });
    closeSync(log);
  }

  get output(): string {
    return readFileSync(this.logFile, 'utf8');
  }

  get hasEnded(): boolean {
    return this.child.exitCode !== null || this.child.signalCode !== null;
  }

  private async ready(): Promise<string> {
    const deadline = performance.now() + PATIENCE_MS;
    while (!this.hasEnded && performance.now() < deadline) {
      const url = /is ready at (\S+)\s/.exec(this.output)?.[1];
      if (url) return url;
      await pause(25);
    }
    throw new Error(`The server did not start:\n${this.output}`);
  }

  async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM'): Promise<void> {
    if (this.hasEnded) return;
    this.child.kill(signal);
    await once(this.child, 'exit');
  }
}

/** The last one that the local mailer printed for this address. */
export function signInMailIn(output: string, email: string): { code: string; link: string } {
  const [, ...mails] = output.split(`sign-in code for ${email}: `);
  const [, code, link] = /^(\d{6})[^]*?(http\S+)/.exec(mails.at(-1) ?? '') ?? [];
  if (!code || !link) throw new Error(`No sign-in mail was sent to ${email}.`);
  return { code, link };
}
