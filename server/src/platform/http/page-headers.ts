import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';
import { shipped } from '../shipped';

type PageSettings = Pick<Config, 'publicUrl' | 'mapStyleUrl' | 'mapOrigins' | 'sentryDsn'>;

const PERMISSIONS = 'camera=(self), geolocation=(self), microphone=(), payment=(), usb=()';

/**
 * Security headers for the routes of this scope. `builtPage` is the shell as the build left it,
 * never as it is served: a script that found its way into a served page must not be allowed too.
 */
export async function protectPages(
  pages: FastifyInstance,
  settings: PageSettings,
  builtPage = readBuiltPage(),
): Promise<void> {
  const isSecure = settings.publicUrl.startsWith('https:');
  await pages.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: policyOf(settings, builtPage) },
    // The operator's other subdomains may have no TLS.
    strictTransportSecurity: isSecure && { includeSubDomains: false },
    // Tile hosts check their keys against the origin. The path would say whose profile is open.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
  pages.addHook('onRequest', (_request, reply, done) => {
    reply.header('permissions-policy', PERMISSIONS);
    done();
  });
}

/** The API can run before the web app is built. */
function readBuiltPage(): string {
  const file = path.join(shipped.web, 'index.html');
  return existsSync(file) ? readFileSync(file, 'utf8') : '';
}

function policyOf(settings: PageSettings, builtPage: string): Record<string, string[]> {
  const { publicUrl, mapStyleUrl, mapOrigins, sentryDsn } = settings;
  const tiles = [...originOf(mapStyleUrl), ...mapOrigins];
  // Photos are linked under the public address, and a picked one is a blob until it is sent.
  const pictures = ["'self'", publicUrl, 'blob:', 'data:', ...tiles];
  return {
    'default-src': ["'self'"],
    'script-src': ["'self'", ...inlineScriptHashes(builtPage)],
    // React Native for Web, expo-font and expo-image write style elements as they run.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': pictures,
    'connect-src': [...pictures, publicUrl.replace(/^http/, 'ws'), ...originOf(sentryDsn)],
    // MapLibre makes its worker from a blob.
    'worker-src': ["'self'", 'blob:'],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
    'frame-src': ["'none'"],
    'object-src': ["'none'"],
  };
}

const originOf = (url: string | null): string[] => (url ? [new URL(url).origin] : []);

function inlineScriptHashes(page: string): string[] {
  // A browser hashes the text after its parser has turned every line end into a line feed.
  const scripts = page.replace(/\r\n?/g, '\n').matchAll(/<script\b[^>]*>([^]*?)<\/script>/g);
  return Array.from(scripts).flatMap(([, text]) =>
    text ? [`'sha256-${createHash('sha256').update(text).digest('base64')}'`] : [],
  );
}
