import { SECOND } from '@tresse/contract/durations';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import { currentTime } from './clock';
import { listen } from './http/listener';
import type { Db, Services } from './scope';
import { hashOf, matchesHash } from './secrets';

/** Prometheus metrics, on a port of their own that no proxy publishes. Returns how to stop. */
export async function serveMetrics(
  app: FastifyInstance,
  { config, db }: Services,
  port: number,
): Promise<() => Promise<void>> {
  const { collectDefaultMetrics, Gauge, Histogram, Registry } = await import('prom-client');
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'tresse_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / SECOND);
    done();
  });

  new Gauge({
    name: 'tresse_job_delay_seconds',
    help: 'How long the oldest due job has waited; NaN while the database is unreachable',
    registers: [registry],
    async collect() {
      this.set(await jobDelay(db).catch(() => NaN));
    },
  });

  const { token } = config.metrics;
  const listener = await listen(config.host, port);
  listener.serve(({ headers }, response) => {
    if (token && !matchesHash(headers.authorization ?? '', hashOf(`Bearer ${token}`))) {
      response.writeHead(401).end();
      return;
    }
    void registry
      .metrics()
      .then((text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text));
  });
  return listener.close;
}

async function jobDelay(db: Db): Promise<number> {
  const now = currentTime();
  const { rows } = await sql<{ oldest: Date | null }>`
    select min(run_at) as oldest from graphile_worker.jobs
    where run_at <= ${now} and locked_at is null and attempts < max_attempts`.execute(db);
  return (now.getTime() - (rows[0]?.oldest ?? now).getTime()) / SECOND;
}
