import path from 'node:path';

import { expect, test } from 'vitest';

import { readDemoSettings, readSettings } from './config';

test('nothing needs setting, and a blank counts as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    dataDir: path.resolve('data'),
    databaseUrl: undefined,
    curatorEmails: [],
    trustedProxies: 0,
  });
});

test('addresses are taken as people write them', () => {
  const variables = {
    CURATOR_EMAILS: 'Awa@Example.com, b@example.com,',
    PUBLIC_URL: 'http://a.test/',
  };
  expect(readSettings(variables)).toMatchObject({
    curatorEmails: ['awa@example.com', 'b@example.com'],
    publicUrl: 'http://a.test',
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be a whole number'],
  [{ PUBLIC_URL: 'a.test' }, 'PUBLIC_URL must be an address that starts with http:// or https://'],
  [{ PUBLIC_URL: 'http://a.test/tresse' }, 'PUBLIC_URL must have no path'],
  [{ PUBLIC_URL: 'https://a.test' }, 'SMTP_URL is needed with an https PUBLIC_URL'],
  [{ CURATOR_EMAILS: 'a@a.test; b@a.test' }, 'CURATOR_EMAILS must be mail addresses separated by'],
  [{ S3_URL: 'https://a.test/photos' }, 'S3_URL needs S3_ACCESS_KEY_ID'],
])('%j is refused with its cause', (variables, message) => {
  expect(() => readSettings(variables)).toThrow(message);
});

test('every fault is named at once, and no value is repeated', () => {
  const read = () => readSettings({ PORT: '-1', DATABASE_URL: 'mysql://me:secret@a.test' });
  expect(read).toThrow(/PORT .*\n {2}DATABASE_URL /);
  expect(read).not.toThrow(/secret/);
});

test('the demo keeps away from real data, mail and curators', () => {
  const settings = readDemoSettings({
    DATA_DIR: '/srv/tresse',
    DATABASE_URL: 'postgres://a.test/real',
    SMTP_URL: 'smtp://a.test',
    S3_URL: 'https://a.test/photos',
    CURATOR_EMAILS: 'real@a.test',
  });
  expect(settings).toMatchObject({
    demo: true,
    dataDir: path.resolve('/srv/tresse/demo'),
    databaseUrl: undefined,
    smtpUrl: undefined,
    s3: undefined,
    curatorEmails: ['curator@demo.example'],
  });
});
