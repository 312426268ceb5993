import type { FastifyInstance, FastifyRequest } from 'fastify';

import { identify, liveSessions } from './features/auth/sessions';
import { firstScreenOf } from './features/discovery/first-screen';
import { loadGazetteer } from './features/places/load-gazetteer';
import { jobs } from './jobs';
import type { Settings } from './platform/config';
import { openDatabase, type Database } from './platform/db/database';
import { migrate } from './platform/db/migrate';
import { createApp } from './platform/http/app';
import { serveAppLinks } from './platform/http/app-links';
import { sessionTokenOf } from './platform/http/credentials';
import { listen } from './platform/http/listener';
import { protectPages } from './platform/http/page-headers';
import { startWorker } from './platform/jobs/worker';
import { createLog } from './platform/log';
import { serveMetrics } from './platform/metrics';
import { Refusal } from './platform/refusal';
import { scopeNow, type Scope, type Services } from './platform/scope';
import { createServices, type Print } from './platform/services';
import { socketRoute } from './platform/sockets/socket-route';
import { webApp } from './platform/web/web-app';
import { routes } from './routes';

interface ServerOptions {
  /** Where the local mailer writes. */
  print: Print;
  /** Runs before the first request or job. */
  seed?: (scope: Scope) => Promise<void>;
  /** False leaves jobs and sweeps for the caller to run. */
  runsJobs?: boolean;
}

export interface RunningServer {
  /** The listening address, which `PUBLIC_URL` may differ from. */
  url: string;
  services: Services;
  /** Lets requests and jobs under way finish, then closes the database. */
  stop: () => Promise<void>;
}

/** Everything that a database needs before it can serve. Harmless when already done. */
export async function prepareDatabase(database: Database): Promise<void> {
  await migrate(database);
  await loadGazetteer(database.db);
}

/** The API, the socket, the web app and the jobs, in one process and on one port. */
export async function startServer(
  settings: Settings,
  { print, seed, runsJobs = true }: ServerOptions,
): Promise<RunningServer> {
  const log = createLog(settings);
  const listener = await listen(settings.host, settings.port);
  const config = { ...settings, publicUrl: settings.publicUrl ?? listener.url };

  let app: FastifyInstance | undefined;
  const closers: (() => PromiseLike<unknown>)[] = [];
  async function stop(): Promise<void> {
    const drained = listener.close();
    // Closing the app ends the sockets, which would otherwise keep the listener open.
    await app?.close();
    await drained;
    for (const close of closers.reverse()) await close();
  }

  try {
    const database = await openDatabase(settings, log);
    closers.push(database.close);
    await prepareDatabase(database);
    const services = createServices(config, database.db, log, print);
    await seed?.(scopeNow(services));

    const socketPool = database.createPool({ max: 1 });
    closers.push(() => socketPool.end());
    app = await createApp({ server: listener.server, services, routes, identify });
    await app.register(socketRoute, { pool: socketPool, ...socketAccess(services) });
    if (config.metrics.port) closers.push(await serveMetrics(app, services, config.metrics.port));
    serveAppLinks(app, settings);
    await app.register(async (pages) => {
      await protectPages(pages, config);
      await pages.register(webApp, {
        firstScreenOf: (path) => firstScreenOf(scopeNow(services), path),
      });
    });
    await app.ready();

    if (runsJobs) closers.push(startWorker(services, database, jobs));
    listener.serve(app.routing.bind(app));
    return { url: listener.url, services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

function socketAccess(services: Services) {
  return {
    liveSessions: (ids: string[]) => liveSessions(scopeNow(services), ids),
    async authenticate(request: FastifyRequest) {
      const token = sessionTokenOf(request, services.config);
      const caller = token && (await identify(scopeNow(services), token));
      if (!caller) throw new Refusal('signed_out');
      return caller;
    },
  };
}
