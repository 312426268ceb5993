import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { shipped } from '../shipped';
import { withPreview, type LinkPreview } from './link-preview';

const SHELL = 'index.html';

/** Expo names the files in these folders after their content. */
const FINGERPRINTED = /^\/(_expo\/static|assets)\//;

/** A miss here must not get the shell: a browser would take it for data, or run it as a script. */
const NOT_A_SCREEN = /^\/(api|_expo|assets)([/?]|$)/;

interface Options {
  root?: string;
  previewOf: (path: string) => Promise<LinkPreview | null>;
}

/** Serves the exported web app: each file under its own name, and the shell for every screen. */
export async function webApp(
  app: FastifyInstance,
  { root = shipped.web, previewOf }: Options,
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
    const preview = await previewOf(request.url).catch(() => null);
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(preview ? withPreview(shell, preview) : shell);
  });
}
