import { randomUUID } from 'node:crypto';
import type { Server } from 'node:http';

import multipart from '@fastify/multipart';
import { API_PREFIX } from '@tresse/contract/endpoint';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import { notFound } from '../refusal';
import type { Services } from '../scope';
import { refuseUnreadable, sendError } from './errors';
import { handlerOf, type Identify } from './handler';
import type { Route } from './route';

const MAX_BODY_BYTES = 256 * 1024;

interface AppOptions {
  server: Server;
  services: Services;
  routes: readonly Route[];
  identify: Identify;
}

/** The API, on a server that is already listening. More can be registered before it is ready. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { server, services, routes, identify } = options;
  const app = Fastify({
    serverFactory: () => server,
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: (_address, hop) => hop < services.config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadable,
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  traceRequests(app);
  acceptJsonOnly(app);
  await app.register(multipart);

  for (const route of routes) {
    // Compiled on first use, since doing so for every endpoint would slow each start.
    let handler: ReturnType<typeof handlerOf> | undefined;
    app.route({
      method: route.endpoint.method,
      url: API_PREFIX + route.endpoint.path,
      handler: (request, reply) =>
        (handler ??= handlerOf(route, services, identify))(request, reply),
    });
  }
  return app;
}

/** Logs the route's pattern, never the URL, which may hold a feed's token or a typed address. */
function traceRequests(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('x-content-type-options', 'nosniff');
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}

/** Many clients declare JSON on a call that has no body, which Fastify's own parser refuses. */
function acceptJsonOnly(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : void parseJson(request, body, done)),
  );
}
