import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

const DEBIAN_HOME = '/usr/lib/postgresql';

export interface Postgres {
  /** Ends in `/`: add a database's name. */
  url: string;
  /** Shuts the server down and keeps its data, until `resume`. */
  halt: () => Promise<void>;
  resume: () => Promise<void>;
  remove: () => Promise<void>;
}

/** A private cluster from the machine's PostgreSQL, in a temporary folder and on a free port. */
export async function startPostgres({
  durable = false,
  tuning = [] as string[],
} = {}): Promise<Postgres> {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'tresse-postgres-'));
  const user = unprivilegedUser();
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const initdb = '-U tresse -A trust -E UTF8 --locale=C.UTF-8 --no-sync -D .';
  execFileSync(program('initdb'), initdb.split(' '), options);

  const port = await freePort();
  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=200',
    'lc_messages=C',
    `fsync=${durable}`,
    `full_page_writes=${durable}`,
    ...tuning,
  ].flatMap((setting) => ['-c', setting]);

  async function launch(): Promise<() => Promise<void>> {
    const child = spawn(program('postgres'), ['-D', '.', ...settings], options);
    const exited = once(child, 'exit');
    const interrupt = (): void => void child.kill('SIGINT');
    process.on('exit', interrupt);

    let said = '';
    await new Promise<void>((resolve, reject) => {
      child.stderr.on('data', (chunk: Buffer) => {
        said = (said + chunk.toString()).slice(-2000);
        if (said.includes('ready to accept connections')) resolve();
      });
      void exited.then(() => reject(new Error(`PostgreSQL did not start:\n${said}`)));
    });
    return async () => {
      process.off('exit', interrupt);
      interrupt();
      await exited;
    };
  }

  let halt = await launch();
  return {
    url: `postgres://tresse@127.0.0.1:${port}/`,
    halt: () => halt(),
    resume: async () => void (halt = await launch()),
    async remove() {
      await halt();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Runs one statement on the cluster itself, such as `create database`. */
export async function administer(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(`${clusterUrl}postgres`);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The folder of the server's programs, which Debian keeps off the PATH. */
export function findPostgres(): string | undefined {
  const versions = fs.existsSync(DEBIAN_HOME) ? fs.readdirSync(DEBIAN_HOME).map(Number) : [];
  return [
    ...versions.sort((a, b) => b - a).map((version) => path.join(DEBIAN_HOME, `${version}/bin`)),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ].find((folder) => fs.existsSync(path.join(folder, 'initdb')));
}

function program(name: string): string {
  const folder = findPostgres();
  if (!folder) throw new Error('PostgreSQL 15 or newer must be installed: no initdb was found');
  return path.join(folder, name);
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}
