import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { shipped } from '../shipped';
import { withFirstScreen, type FirstScreen } from './first-screen';

const SHELL = 'index.html';

/** The files in these folders are named after their content. */
const FINGERPRINTED = /^\/(_expo\/static|assets|fonts)\//;

/** A miss here must not get the shell: a browser would take it for data, or run it as a script. */
const NOT_A_SCREEN = /^\/(api|_expo|assets|fonts)([/?]|$)/;

interface Options {
  root?: string;
  /** The path comes with its query. Nothing says who asks, so the shell is the same for all. */
  firstScreenOf: (path: string) => Promise<FirstScreen | null>;
}

/** Serves the exported web app: each file under its own name, and the shell for every screen. */
export async function webApp(
  app: FastifyInstance,
  { root = shipped.web, firstScreenOf }: Options,
): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    globIgnore: [SHELL, '**/*.br', '**/*.gz'],
    preCompressed: true,
    suppressWarning: true,
    setHeaders(reply) {
      const forGood = FINGERPRINTED.test(reply.request.url);
      reply.header('cache-control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.get('/*', async (request, reply) => {
    if (NOT_A_SCREEN.test(request.url)) return reply.callNotFound();
    const shell = await readFile(path.join(root, SHELL), 'utf8');
    // The app itself says that a profile is gone, or shows its saved copy during an outage.
    const screen = await firstScreenOf(request.url).catch(() => null);
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(screen ? withFirstScreen(shell, screen) : shell);
  });
}
