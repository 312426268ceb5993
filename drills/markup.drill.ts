// Markup, quotes and line breaks go into every text field of the contract, and must come out as text.
import { readdirSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { DAY } from '@tresse/contract/durations';
import { parse as parseCsv } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { lightChromiumOptions } from '../e2e/support/chromium';
import { watchForFaults } from '../e2e/support/faults';
import { signIn } from '../e2e/support/session';
import { shiftClock } from '../e2e/support/shift-clock';
import { MailServer } from '../server/test/mail-server';
import { CALLS, holdsText } from './support/calls';
import { FINAL } from './support/declarations';
import { Deployment } from './support/deployment';
import { isFull, report } from './support/run';
import { send } from './support/send';
import { buildWorld, type World } from './support/world';

/** A formula, the end of an attribute, a tag, a new header or property, and two placeholders. */
const MARKUP = `="><img src=x>';\r\nX-Y:{0},$&\\`;
const TAG = '<img src=x>';

const mail = new MailServer();
let site: Deployment;
let world: World;

beforeAll(async () => {
  site = await Deployment.start({ env: { SMTP_URL: await mail.start() } });
  site.codeFor = (email) => mail.codeFor(email);
  world = await buildWorld(site, { open: MARKUP, secret: MARKUP });
});
afterAll(() => Promise.all([site.discard(), mail.stop()]));

test('every text field takes it', async () => {
  const writes = CALLS.filter(
    ({ name, endpoint, schema }) =>
      !FINAL.includes(name) &&
      endpoint.method !== 'GET' &&
      endpoint.access !== 'anyone' &&
      holdsText(schema),
  );
  const refused: string[] = [];
  for (const call of writes) {
    const answers = new Set<string | undefined>();
    for (const { change } of [{ change: {} }, ...call.targetsIn(world, { ownIds: false })]) {
      for (const caller of call.callersIn(world)) {
        if (answers.has(undefined)) break;
        answers.add(
          (await send(caller, call.endpoint, { ...call.example(world, MARKUP), ...change })).code,
        );
      }
    }
    if (!answers.has(undefined)) refused.push(`${call.name}: ${[...answers].join(', ')}`);
  }
  expect(refused, 'world.ts has nothing in the right state, or EXAMPLES lacks a field').toEqual([]);
  report('markup', { endpoints: writes.length });
});

test('calendars and tables keep it inside one value', async () => {
  const { stylist } = world.people;
  const downloads = CALLS.filter(({ endpoint }) => endpoint.download?.startsWith('text/'));
  for (const call of downloads) {
    const targets = call.targetsIn(world);
    const inputs = (targets.length > 0 ? targets : [{ change: {} }]).map(({ change }) => ({
      ...call.example(world),
      ...change,
    }));
    const answers = await Promise.all(inputs.map((input) => send(stylist, call.endpoint, input)));
    const files = answers.filter(({ status }) => status === 200).map(({ body }) => body);
    const values = files.flatMap(
      call.endpoint.download === 'text/calendar' ? propertiesOf : cellsOf,
    );

    expect(values.join(), call.name).toContain(TAG);
    expect(
      values.filter((value) => /^([=+@]|X-Y)/.test(value)),
      call.name,
    ).toEqual([]);
  }
});

/** RFC 5545: a line that goes on begins with a space, and a text escapes its semicolons. */
function propertiesOf(calendar: string): string[] {
  const lines = calendar.replace(/\r\n[ \t]/g, '').split(/\r\n|\r|\n/);
  expect(lines.filter((line) => line.includes(`${TAG}';`))).toEqual([]);
  return lines;
}

/** The parser refuses a row with too many or too few cells. */
const cellsOf = (table: string): string[] =>
  parseCsv(table, { bom: true, delimiter: /^[^\n]*;/.test(table) ? ';' : ',' }).flat();

test('a link preview escapes it', async () => {
  const page = await (await fetch(`${site.url}/stylists/${world.people.stylist.id}`)).text();

  expect(page).toContain('&lt;img src=x&gt;');
  expect(page).not.toContain(TAG);
  expect(page.match(/<\/head>/g)).toHaveLength(1);
});

/** Who opens which screen in the short drill. The full one has everyone open them all. */
const SHORT_TOUR = {
  client: ['/stylists/[id]', '/bookings/[id]', '/messages/[id]', '/inbox'],
  stylist: ['/clients/[id]'],
  curator: ['/curation/log'],
};

function everyScreen(): string[] {
  return readdirSync('app/src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|\.tsx$/g, '').replace(/\/index$/, '') || '/');
}

function addressOf(screen: string): string {
  const { shown, kept } = world;
  const ids: Record<string, string | undefined> = {
    book: shown.stylist[0],
    bookings: kept.bookings[1],
    clients: kept.entries[0],
    legal: 'privacy',
    messages: kept.threads[0],
    services: shown.spareService[0],
    stylists: shown.stylist[0],
  };
  return screen.replace(/(\w+)\/\[\w+\]/, (_match, folder: string) => {
    if (!ids[folder]) throw new Error(`Add an id for ${screen} to addressOf in markup.drill.ts.`);
    return `${folder}/${ids[folder]}`;
  });
}

test('the app shows it as text', async () => {
  const browser = await chromium.launch(lightChromiumOptions());
  onTestFinished(() => browser.close());
  const faults: string[] = [];
  let showing = 0;

  for (const who of ['client', 'stylist', 'curator'] as const) {
    const context = await browser.newContext({ baseURL: site.url, serviceWorkers: 'block' });
    watchForFaults(context, faults);
    await context.addInitScript(shiftClock, site.now() - Date.now());
    await signIn(context, site.url, world.people[who].token);
    const page = await context.newPage();

    for (const screen of isFull ? everyScreen() : SHORT_TOUR[who]) {
      await page.goto(addressOf(screen), { waitUntil: isFull ? 'networkidle' : 'load' });
      if (SHORT_TOUR[who].includes(screen))
        await page.getByText(TAG).first().waitFor({ timeout: 60_000 });
      if ((await page.getByText(TAG).count()) > 0) showing++;
      expect(await page.locator('img[src="x"]').count(), `${who} on ${screen}`).toBe(0);
    }
    await context.close();
  }
  expect(faults).toEqual([]);
  report('markup', { screens: everyScreen().length, visitsShowingIt: showing });
});

test('mail shows it as text, and gains no header', async () => {
  // Reminders and lapses go out too.
  await site.setTime(site.now() + 3 * DAY + 3_600_000);
  await site.settle();
  const mails = Object.values(world.people).flatMap(({ email }) => mail.mailsTo(email));

  expect(mails.filter(({ text }) => text?.includes(TAG)).length).toBeGreaterThan(5);
  for (const { html, headers, subject } of mails) {
    expect(html).not.toContain(TAG);
    expect([...headers.keys()]).not.toContain('x-y');
    expect(subject).not.toMatch(/[\r\n]/);
  }
  report('markup', { mails: mails.length });
});
