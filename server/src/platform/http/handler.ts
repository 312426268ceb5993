import type { FastifyReply, FastifyRequest } from 'fastify';

import { currentTime } from '../clock';
import type { Log } from '../log';
import { spend } from '../rate-limit';
import type { Caller, Scope, Services } from '../scope';
import { checkAccess } from './access';
import { sessionTokenOf, setSessionCookie } from './credentials';
import { inputReader, readUpload } from './input';
import { networkAddressOf } from './network-address';
import { answerWriter } from './output';
import type { Route, Transport, Upload } from './route';
import { inUploadTurn } from './upload-turns';

/** Finds whose session a token opens. */
export type Identify = (scope: Scope, token: string) => Promise<Caller | null>;

type Handler = (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply>;

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

/** The way of every call: who it is, whether they may, what they sent, the verb, its answer. */
export function handlerOf(route: Route, services: Services, identify: Identify): Handler {
  const { endpoint, verb, anonymous, tooLarge } = route;
  const { config } = services;
  const { upload } = endpoint;
  const name = `${endpoint.method} ${endpoint.path}`;
  const limit = route.limit && { ...route.limit, name, isVolatile: true };
  const readInput = inputReader(endpoint);
  const writeAnswer = answerWriter(endpoint);

  return async (request, reply) => {
    reply.headers(API_HEADERS);
    const scope: Scope = { ...services, log: request.log as Log, now: currentTime() };
    const transport: Transport = {
      networkAddress: () => networkAddressOf(request.ip),
      setSessionCookie: (token) => setSessionCookie(reply, config, token),
    };

    const token = anonymous ? undefined : sessionTokenOf(request, config);
    const caller = token ? await identify(scope, token) : null;
    checkAccess(endpoint, caller);

    const input = readInput(request);
    const sender = () => caller?.id ?? transport.networkAddress();
    if (limit) await spend(scope, limit, sender());

    const run = (file?: Upload) =>
      verb({ ...scope, caller, transport, file } as never, input as never);
    const answer = await (upload
      ? inUploadTurn(sender(), () => readUpload(request, upload.maxBytes, tooLarge).then(run))
      : run());
    return writeAnswer(reply, answer);
  };
}
