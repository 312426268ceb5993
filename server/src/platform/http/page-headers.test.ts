import fastify from 'fastify';
import { expect, test } from 'vitest';

import { readSettings } from '../config';
import { serveAppLinks } from './app-links';
import { protectPages } from './page-headers';

const FINGERPRINT = Array.from({ length: 32 }, () => 'a1').join(':');

async function siteWith(variables: Record<string, string>, builtPage = '') {
  const settings = readSettings({ SMTP_URL: 'smtp://mail.test', ...variables });
  const app = fastify();
  serveAppLinks(app, settings);
  await protectPages(app, { ...settings, publicUrl: settings.publicUrl ?? '' }, builtPage);
  app.get('/*', () => '<script>injected()</script>');
  return app;
}

test('a page may run the scripts of the build, and reach the hosts of the settings', async () => {
  const site = await siteWith(
    {
      PUBLIC_URL: 'https://a.test',
      MAP_STYLE_URL: 'https://styles.test/light.json?key=1',
      MAP_ORIGINS: 'https://tiles.test',
      SENTRY_DSN: 'https://key@crashes.test/7',
    },
    `<script src="/entry.js"></script><script>alert('Hello, world.');</script>`,
  );
  const { headers } = await site.inject('/');
  expect(String(headers['content-security-policy']).split(';')).toEqual(
    expect.arrayContaining([
      // The example of the Content Security Policy specification.
      `script-src 'self' 'sha256-qznLcsROx4GACP2dm0UCKCzCG+HiZ1guq6ZZDob/Tng='`,
      `connect-src 'self' https://a.test blob: data: https://styles.test https://tiles.test wss://a.test https://crashes.test`,
      `frame-ancestors 'none'`,
    ]),
  );
  expect(headers['strict-transport-security']).toBe('max-age=31536000');
});

test('a site without TLS is not pinned to it, and claims no phone app', async () => {
  const site = await siteWith({ PUBLIC_URL: 'http://a.test' });
  expect((await site.inject('/')).headers).not.toHaveProperty('strict-transport-security');
  expect((await site.inject('/.well-known/assetlinks.json')).statusCode).toBe(404);
  expect((await site.inject('/.well-known/apple-app-site-association')).statusCode).toBe(404);
});

test('the settings name the phone apps that may open the links', async () => {
  const site = await siteWith({
    PUBLIC_URL: 'https://a.test',
    APP_ID: 'test.a',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_FINGERPRINTS: FINGERPRINT,
  });
  expect((await site.inject('/.well-known/apple-app-site-association')).json()).toEqual({
    applinks: {
      details: [
        {
          appIDs: ['ABCDE12345.test.a'],
          components: expect.arrayContaining([{ '/': '/stylists/*' }]),
        },
      ],
    },
  });
  expect((await site.inject('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'test.a', sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()] } },
  ]);
});
