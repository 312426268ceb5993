import { HOUR, MINUTE } from '@tresse/contract/durations';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { MailServer } from '../../../test/mail-server';
import { testMarketplace } from '../../../test/marketplace';
import { smtpMailer, type Mailer } from '../../platform/mailer/mailer';
import { sendMails } from './send-mails';
import { sendPushes } from './send-pushes';

const market = testMarketplace({ LOG_LEVEL: 'silent' });
const mailServer = new MailServer();
let mailer: Mailer;
beforeAll(async () => {
  mailer = smtpMailer(await mailServer.start(), 'hello@tresse.example');
});
afterAll(() => mailServer.stop());
afterEach(async () => {
  mailServer.refuseWith = undefined;
  await market.db.updateTable('notifications').set({ deliverAt: null }).execute();
});

/** Sign-in codes stay with the local mailer, and what is queued goes over SMTP. */
async function deliver(): Promise<void> {
  await sendPushes(market.scope);
  await sendMails({ ...market.scope, mailer });
}

const pair = () => Promise.all([market.client(), market.provider()]);

test('each side is mailed in her language, at the hour of a day when clocks change', async () => {
  const [client, provider] = await Promise.all([
    market.client({ language: 'fr' }),
    market.provider({ service: { addOns: [{ name: 'Perles', priceCents: 500, durationMin: 0 }] } }),
  ]);
  const { id } = await market.confirmedBooking(client, provider, {
    startAt: '2027-03-28T08:00:00Z',
    addOnIds: provider.service.addOns.map((addOn) => addOn.id),
  });
  await deliver();

  const [french] = mailServer.mailsTo(client.email);
  expect(french?.subject).toBe('Fatou Sow a confirmé votre rendez-vous');
  expect(french?.text).toMatch(/dimanche 28 mars 2027 à 10:00/);
  expect(french?.text).toMatch(/Perles[^]*55\s€/);
  expect(french?.html).toContain(`/bookings/${id}"`);
  expect(french?.text).not.toContain('Rosiers');

  const english = mailServer
    .mailsTo(provider.email)
    .find(({ subject }) => subject === 'New request from Awa Diallo');
  expect(english?.text).toMatch(/Sunday,? 28 March 2027 at 10:00/);
});

test('the reminder leaves 24 hours before, and repeats how to prepare', async () => {
  const [client, provider] = await Promise.all([
    market.client(),
    market.provider({
      service: { preparation: 'Washed <and> dry.', hair: 'brought', hairPacks: 4 },
    }),
  ]);
  const { id } = await market.confirmedBooking(client, provider, {
    startAt: '2027-03-28T08:00:00Z',
  });
  const reminders = async () => {
    // One round writes the reminder, and the next delivers it.
    await market.runJobs();
    await market.runJobs();
    return market.db
      .selectFrom('devOutbox')
      .select(['text', 'html'])
      .where('recipient', '=', client.email)
      .where('subject', 'like', 'Still on%')
      .execute();
  };

  market.clock.set('2027-03-27T08:59:00+01:00');
  expect(await reminders()).toEqual([]);
  market.clock.advance(MINUTE);
  const [reminder] = await reminders();
  expect(reminder?.text).toContain('You’ll need 4 packs of hair.\n\nWashed <and> dry.');
  expect(reminder?.html).toContain('Washed &lt;and&gt; dry.');
  for (const link of ['?do=confirm', '/move', '?do=cancel']) {
    expect(reminder?.text).toContain(`/bookings/${id}${link}`);
  }
});

test('a refusal’s reason is quoted, with no price to pay', async () => {
  const [client, provider] = await pair();
  const { id } = await market.booking(client, provider);
  await provider.declineBooking({ id, reason: 'Away that week' });
  await deliver();
  const [mail] = mailServer.mailsTo(client.email);
  expect(mail?.text).toContain('“Away that week”');
  expect(mail?.text).not.toContain('€');
});

test.each([
  { reply: 451, later: 1 },
  { reply: 550, later: 0 },
])('an SMTP $reply is tried again only if it may pass', async ({ reply, later }) => {
  const [client, provider] = await pair();
  mailServer.refuseWith = reply;
  const booking = await market.confirmedBooking(client, provider);
  await deliver();
  expect((await client.getBooking(booking)).status).toBe('confirmed');

  mailServer.refuseWith = undefined;
  for (const wait of [MINUTE, HOUR]) {
    market.clock.advance(wait);
    await deliver();
  }
  expect(mailServer.mailsTo(client.email)).toHaveLength(later);
});
