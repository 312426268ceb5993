// Random bookings, moves, cancellations and time-off edits from many clients on three processes.
import { HOUR } from '@tresse/contract/durations';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { expect, onTestFinished, test } from 'vitest';

import type { Provider } from '../server/test/people';
import { Crowd } from './support/crowd';
import { Deployment, START } from './support/deployment';
import { Dice, report, sized, times } from './support/run';

const CLIENTS = sized(20, 200);
const STYLISTS = sized(3, 20);
const ROUNDS = sized(4, 10);
const CALLS_EACH = sized(6, 5);

/** Between rounds: enough for requests to lapse, visits to pass and a month to end. */
const JUMP = 25 * HOUR;
const REMINDERS = { reminder_h24: 24 * HOUR, reminder_h2: 2 * HOUR };

const monthOf = new Intl.DateTimeFormat('en', { timeZone: 'Europe/Paris', month: 'long' }).format;

test('a rush leaves no overlap, no false conflict, and totals that match a recount', async () => {
  const site = await Deployment.start({ processes: 3 });
  onTestFinished(() => site.discard());
  const few = pLimit(8);
  const clients = await Promise.all(times(CLIENTS, () => few(() => site.client())));
  const stylists = await Promise.all(
    times(STYLISTS, (n) =>
      few(() => site.stylist({ service: { durationMin: 30 + 15 * (n % 5) } })),
    ),
  );
  const crowd = new Crowd(site, stylists);
  const remindersDue: string[] = [];

  for (let round = 0; round < ROUNDS; round++) {
    await Promise.all(
      clients.map(async (client, n) => {
        const dice = new Dice(round * CLIENTS + n);
        for (let call = 0; call < CALLS_EACH; call++) await crowd.act(client, dice);
      }),
    );
    expect(await overlaps(site)).toEqual([]);
    // Before the jump, so that the months of the rounds are each looked at.
    for (const stylist of stylists) await recount(site, stylist, crowd);

    const next = START + (round + 1) * JUMP;
    remindersDue.push(...(await remindersDueBy(site, next)));
    await site.setTime(next);
    await expect.poll(() => remindersSent(site)).toEqual(remindersDue.toSorted());
  }
  await site.settle();

  expect(crowd.faults).toEqual([]);
  expect(crowd.falseConflicts()).toEqual([]);
  expect(await remindersSent(site)).toEqual(remindersDue.toSorted());
  expect(await bookingsOf(site)).toHaveLength(crowd.ledger.size);
  expect(site.logged('error')).toEqual([]);
  expect(Object.keys(crowd.outcomes.counts)).toEqual(
    expect.arrayContaining(['accept', 'move', 'cancel', 'time-off', 'slot_taken']),
  );
  const calls = ROUNDS * CLIENTS * CALLS_EACH;
  report('rush', { calls, reminders: remindersDue.length, ...crowd.outcomes.counts });
});

const bookingsOf = async (site: Deployment) =>
  (await site.db()).selectFrom('bookings').selectAll().execute();

/** By the visits' own times, not the spans that the database's constraint compares. */
async function overlaps(site: Deployment): Promise<unknown[]> {
  const { rows } = await sql`
    with held as (select * from bookings where status in ('requested', 'confirmed', 'completed', 'no_show'))
    select a.id, b.id as other from held a join held b
      on a.provider_id = b.provider_id and a.id < b.id and a.start_at < b.end_at and b.start_at < a.end_at
  `.execute(await site.db());
  return rows;
}

async function recount(site: Deployment, stylist: Provider, crowd: Crowd): Promise<void> {
  const stars = [...(crowd.stars.get(stylist.id)?.values() ?? [])];
  const { ratingBreakdown, ratingAvg } = await stylist.getProvider({ id: stylist.id });
  expect(ratingBreakdown).toEqual(times(5, (n) => stars.filter((given) => given === n + 1).length));
  expect(ratingAvg ?? 0).toBeCloseTo(sum(stars) / (stars.length || 1), 1);

  const now = site.now();
  const paid = (await bookingsOf(site))
    .filter((row) => row.providerId === stylist.id && monthOf(row.startAt) === monthOf(now))
    .map(({ status, paidCents, priceCents, deadlineAt }) =>
      status === 'confirmed' && Number(deadlineAt) <= now ? priceCents : (paidCents ?? 0),
    );
  expect((await stylist.getDashboard()).monthRevenueCents).toBe(sum(paid));
}

/** Those that a jump passes over, unless it passes the start of the visit too. */
async function remindersDueBy(site: Deployment, next: number): Promise<string[]> {
  const now = site.now();
  return (await bookingsOf(site))
    .filter(({ status, startAt }) => status === 'confirmed' && +startAt > next)
    .flatMap(({ id, startAt }) =>
      Object.entries(REMINDERS)
        .filter(([, lead]) => now < +startAt - lead && +startAt - lead <= next)
        .map(([kind]) => `${id} ${kind}`),
    );
}

async function remindersSent(site: Deployment): Promise<string[]> {
  const notices = (await site.db()).selectFrom('notifications').select(['bookingId', 'kind']);
  const sent = await notices.where('kind', 'like', 'reminder%').execute();
  return sent.map(({ bookingId, kind }) => `${bookingId} ${kind}`).sort();
}

const sum = (numbers: number[]): number => numbers.reduce((total, one) => total + one, 0);
