import { fork, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';

const CHECKOUT_BIN = path.join(import.meta.dirname, '../../bin/tresse.js');
const PATIENCE_MS = 120_000;

interface Launch {
  command: 'serve' | 'demo';
  /** The server's whole environment: the developer's own settings must not reach it. */
  env: Record<string, string>;
  bin?: string;
  cwd?: string;
  execArgv?: string[];
}

/** One run of the built `tresse` command. */
export class ServerProcess {
  output = '';
  url = '';
  readonly child: ChildProcess;
  private readonly news = new EventEmitter();
  private closed = false;

  static async start(launch: Launch): Promise<ServerProcess> {
    const server = new ServerProcess(launch);
    try {
      [server.url] = await server.printed(/(?<=is ready at )\S+(?=\s)/);
      return server;
    } catch (error) {
      await server.stop('SIGKILL');
      throw error;
    }
  }

  private constructor({ command, env, bin = CHECKOUT_BIN, cwd, execArgv = [] }: Launch) {
    this.child = fork(bin, [command], {
      cwd,
      env: { PORT: '0', MAP_STYLE_URL: 'none', ...env },
      execArgv,
      silent: true,
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => {
        this.output += text;
        this.news.emit('change');
      });
    }
    this.child.on('close', () => {
      this.closed = true;
      this.news.emit('change');
    });
    this.news.setMaxListeners(0);
  }

  /** Waits until the output, from its character `from` on, matches `pattern`. */
  async printed(pattern: RegExp, from = 0): Promise<RegExpExecArray> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const match = pattern.exec(this.output.slice(from));
      if (match) return match;
      if (this.closed) throw new Error(`The server has stopped:\n${this.output}`);
      await once(this.news, 'change', { signal }).catch(() => {
        throw new Error(`The server never printed ${pattern}:\n${this.output}`);
      });
    }
  }

  async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM'): Promise<void> {
    if (this.closed) return;
    this.child.kill(signal);
    await once(this.child, 'close');
  }
}
