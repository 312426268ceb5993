import path from 'node:path';

import { Email } from '@tresse/contract/primitives';
import * as v from 'valibot';

import { StartupError } from './startup-error';

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

const url = (...schemes: string[]) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && schemes.some((scheme) => text.startsWith(`${scheme}://`)),
      `must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    ),
  );

const Origin = v.pipe(
  url('http', 'https'),
  v.transform((text) => new URL(text)),
  v.check((address) => address.href === `${address.origin}/`, 'must have no path or query'),
  v.transform((address) => address.origin),
);

const email = (message: string) =>
  v.pipe(
    v.string(),
    v.check((text) => v.is(Email, text), message),
    v.transform((text) => v.parse(Email, text)),
  );

const listOf = <Entry>(entry: v.GenericSchema<string, Entry>) =>
  v.optional(
    v.pipe(
      v.string(),
      v.transform((list) => list.split(',').flatMap((text) => text.trim() || [])),
      v.array(entry),
    ),
    '',
  );

const Fingerprint = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be SHA-256 fingerprints, as 14:6D:E9:…'),
);

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const Variables = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(wholeNumber(0, 65535), '3000'),
  PUBLIC_URL: v.optional(Origin),
  TRUST_PROXY: v.optional(wholeNumber(0, 10), '0'),
  DATA_DIR: v.optional(v.string(), './data'),
  DATABASE_URL: v.optional(url('postgres', 'postgresql')),
  DATABASE_POOL_SIZE: v.optional(wholeNumber(2, 200), '10'),
  SMTP_URL: v.optional(url('smtp', 'smtps')),
  MAIL_FROM: v.optional(
    v.pipe(v.string(), v.includes('@', 'must be a sender, such as Tresse <hello@example.com>')),
  ),
  CURATOR_EMAILS: listOf(email('must be mail addresses separated by commas')),
  S3_URL: v.optional(url('http', 'https')),
  S3_REGION: v.optional(v.string(), 'us-east-1'),
  S3_ACCESS_KEY_ID: v.optional(v.string(), ''),
  S3_SECRET_ACCESS_KEY: v.optional(v.string(), ''),
  MAP_STYLE_URL: v.optional(
    v.union([v.literal('none'), url('http', 'https')], 'must be an http(s) address, or none'),
    'https://tiles.openfreemap.org/styles/positron',
  ),
  MAP_ORIGINS: listOf(Origin),
  SENTRY_DSN: v.optional(url('http', 'https')),
  EXPO_ACCESS_TOKEN: v.optional(v.string()),
  PUSH_RELAY_URL: v.optional(url('http', 'https')),
  APP_ID: v.optional(v.string(), 'app.tresse'),
  APPLE_TEAM_ID: v.optional(
    v.pipe(v.string(), v.regex(/^[\dA-Z]{10}$/, 'must be ten capital letters or digits')),
  ),
  ANDROID_FINGERPRINTS: listOf(Fingerprint),
  OPERATOR_NAME: v.optional(v.string()),
  OPERATOR_EMAIL: v.optional(email('must be a mail address')),
  OPERATOR_ADDRESS: v.optional(v.string()),
  OPERATOR_REGISTRATION: v.optional(v.string()),
  OPERATOR_HOST: v.optional(v.string()),
  METRICS_PORT: v.optional(wholeNumber(1, 65535)),
  METRICS_TOKEN: v.optional(v.string()),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

const Environment = v.pipe(
  Variables,
  v.forward(
    v.check(
      (env) => !env.PUBLIC_URL?.startsWith('https:') || env.SMTP_URL !== undefined,
      'is needed with an https PUBLIC_URL: without it, sign-in codes are printed, not mailed',
    ),
    ['SMTP_URL'],
  ),
  v.forward(
    v.check(
      (env) => !env.S3_URL || (env.S3_ACCESS_KEY_ID !== '' && env.S3_SECRET_ACCESS_KEY !== ''),
      'needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    ),
    ['S3_URL'],
  ),
  v.forward(
    v.check(
      (env) => !env.METRICS_PORT || env.METRICS_TOKEN !== undefined || env.HOST === '127.0.0.1',
      'is needed when HOST is not 127.0.0.1, so that the metrics are not public',
    ),
    ['METRICS_TOKEN'],
  ),
  v.transform((env) => ({
    demo: false,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUST_PROXY,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    smtpUrl: env.SMTP_URL,
    mailFrom:
      env.MAIL_FROM ??
      `Tresse <no-reply@${new URL(env.PUBLIC_URL ?? 'http://localhost').hostname}>`,
    curatorEmails: env.CURATOR_EMAILS,
    s3:
      env.S3_URL === undefined
        ? undefined
        : {
            url: env.S3_URL,
            region: env.S3_REGION,
            accessKeyId: env.S3_ACCESS_KEY_ID,
            secretAccessKey: env.S3_SECRET_ACCESS_KEY,
          },
    mapStyleUrl: env.MAP_STYLE_URL === 'none' ? null : env.MAP_STYLE_URL,
    mapOrigins: env.MAP_ORIGINS,
    sentryDsn: env.SENTRY_DSN ?? null,
    expoAccessToken: env.EXPO_ACCESS_TOKEN,
    pushRelayUrl: env.PUSH_RELAY_URL,
    phoneApp: {
      id: env.APP_ID,
      appleTeamId: env.APPLE_TEAM_ID,
      androidFingerprints: env.ANDROID_FINGERPRINTS,
    },
    operator: {
      name: env.OPERATOR_NAME ?? null,
      email: env.OPERATOR_EMAIL ?? null,
      address: env.OPERATOR_ADDRESS ?? null,
      registration: env.OPERATOR_REGISTRATION ?? null,
      host: env.OPERATOR_HOST ?? null,
    },
    metrics: { port: env.METRICS_PORT, token: env.METRICS_TOKEN },
    logLevel: env.LOG_LEVEL,
  })),
);

/** What the operator set. */
export type Settings = v.InferOutput<typeof Environment>;

/** The settings of a server that is listening, and so knows its address. */
export type Config = Settings & { publicUrl: string };

type Variables = Record<string, string | undefined>;

/** Names every faulty variable at once, and never repeats a value, which may hold a password. */
export function readSettings(variables: Variables = process.env): Settings {
  const result = v.safeParse(Environment, withoutBlanks(variables), { abortPipeEarly: true });
  if (result.success) return result.output;
  const faults = result.issues.map((issue) => `  ${String(issue.path?.[0].key)} ${issue.message}`);
  throw new StartupError(['Some settings are not valid:', ...new Set(faults)].join('\n'));
}

/** Anyone can enter the demo as a curator, so it never touches real data, mail or storage. */
export function readDemoSettings(variables: Variables = process.env): Settings {
  const { DATA_DIR, LOG_LEVEL } = withoutBlanks(variables);
  const harmless = ['HOST', 'PORT', 'PUBLIC_URL', 'MAP_STYLE_URL', 'MAP_ORIGINS', 'PUSH_RELAY_URL'];
  const settings = readSettings({
    ...Object.fromEntries(harmless.map((name) => [name, variables[name]])),
    DATA_DIR: DATA_DIR ? path.join(DATA_DIR, 'demo') : './demo-data',
    CURATOR_EMAILS: DEMO_EMAILS.curator,
    LOG_LEVEL: LOG_LEVEL ?? 'warn',
  });
  return { ...settings, demo: true };
}

/** The three fictional people whom the demo's one-tap sign-in leads to. */
export const DEMO_EMAILS = {
  client: 'client@demo.example',
  provider: 'stylist@demo.example',
  curator: 'curator@demo.example',
};

/** `NAME=` in a compose file means "not set". */
function withoutBlanks(variables: Variables): Variables {
  const trimmed = Object.entries(variables).map(([name, value]) => [name, value?.trim()] as const);
  return Object.fromEntries(trimmed.filter(([, value]) => value));
}
