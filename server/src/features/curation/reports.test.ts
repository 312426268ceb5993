import { randomUUID } from 'node:crypto';

import type { CaseDetail, NewReport } from '@tresse/contract/curation/schemas';
import { DAY, MINUTE } from '@tresse/contract/durations';
import { describe, expect, test } from 'vitest';

import { newsOf } from '../../../test/inbox';
import { testMarketplace } from '../../../test/marketplace';
import type { Person } from '../../../test/people';
import { jpeg } from '../../../test/pictures/pictures';

const market = testMarketplace();

const pair = async () => [await market.client(), await market.provider()] as const;

const report = (reporter: Person, subject: NewReport['subject'], { id }: { id: string }) =>
  reporter.fileReport({ subject, subjectId: id, reason: 'abusive', text: 'Not acceptable.' });

async function casesAbout({ id }: Person): Promise<CaseDetail[]> {
  const curator = await market.curator();
  const { items } = await curator.listCases({ limit: 100 });
  const hers = items.filter(({ reported }) => reported?.id === id);
  return Promise.all(hers.map((found) => curator.getCase(found)));
}

async function caseAbout(person: Person): Promise<CaseDetail> {
  const [found, ...others] = await casesAbout(person);
  if (!found || others.length > 0) throw new Error('Expected exactly one case');
  return found;
}

async function decide(person: Person, outcome: CaseDetail['outcomes'][number], note?: string) {
  const { id } = await caseAbout(person);
  await (await market.curator()).decideCase({ id, outcome, note });
}

const photoStatus = async (viewer: Pick<Person, 'fetch'>, { id }: { id: string }) =>
  (await viewer.fetch(`/photos/${id}/small`)).status;

async function reviewed() {
  const [awa, fatou] = await pair();
  const { id } = await market.completedBooking(awa, fatou);
  const photo = await awa.uploadPhoto(await jpeg());
  const review = await awa.reviewBooking({ id, stars: 1, text: 'Awful.', photoIds: [photo.id] });
  return { awa, fatou, review, photo };
}

describe('a review', () => {
  test('stays up while reported and when kept, and leaves the rating when hidden', async () => {
    const { awa, fatou, review, photo } = await reviewed();
    await report(fatou, 'review', review);
    expect(await caseAbout(awa)).toMatchObject({
      evidence: { stars: 1, text: 'Awful.', photos: [{ id: photo.id }] },
      statements: [{ reporter: { id: fatou.id }, reason: 'abusive', text: 'Not acceptable.' }],
      outcomes: ['keep', 'hide'],
    });
    await decide(awa, 'keep');
    expect(await casesAbout(awa)).toEqual([]);
    expect(await market.visitor.getProvider(fatou)).toMatchObject({ ratingCount: 1 });

    await report(fatou, 'review', review);
    await decide(awa, 'hide');
    expect(await market.visitor.getProvider(fatou)).toMatchObject({ ratingCount: 0 });
    expect(await photoStatus(market.visitor, photo)).toBe(404);
    await expect(report(fatou, 'review', review)).rejects.toMatchObject({ status: 404 });
  });

  test('is not held against its author when it is the reply that is hidden', async () => {
    const [{ awa, fatou, review }, passerBy, curator] = await Promise.all([
      reviewed(),
      market.client(),
      market.curator(),
    ]);
    await fatou.replyToReview({ id: review.id, text: 'Never come back.' });
    await report(passerBy, 'review', review);
    await decide(awa, 'hide_reply');
    const actionsOn = async ({ id }: { id: string }) =>
      (await curator.listCuratorActions({ userId: id })).items.map(({ action }) => action);
    expect(await actionsOn(fatou)).toContain('hide_reply');
    expect(await actionsOn(awa)).toEqual([]);
  });

  test.each(['hide', 'hide_reply'] as const)(
    'on %s, closes the reports of its reply',
    async (outcome) => {
      const [{ awa, fatou, review }, curator] = await Promise.all([reviewed(), market.curator()]);
      await fatou.replyToReview({ id: review.id, text: 'Never come back.' });
      await report(fatou, 'review', review);
      await report(awa, 'review', review);
      const { id } = await caseAbout(fatou);
      await decide(awa, outcome);
      await expect(curator.getCase({ id })).rejects.toMatchObject({ status: 404 });
    },
  );

  test('outlives a rude reply, which cannot be written again', async () => {
    const { awa, fatou, review } = await reviewed();
    await expect(report(awa, 'review', review)).rejects.toMatchObject({ status: 409 });
    await fatou.replyToReview({ id: review.id, text: 'Never come back.' });
    await report(awa, 'review', review);
    await expect(decide(fatou, 'hide')).rejects.toMatchObject({ status: 409 });
    expect(await caseAbout(fatou)).toMatchObject({ subject: 'review', isAboutReply: true });
    await decide(fatou, 'hide_reply');

    const { items } = await market.visitor.listProviderReviews({ id: fatou.id });
    expect(items).toMatchObject([{ text: 'Awful.', reply: '' }]);
    await expect(fatou.replyToReview({ id: review.id, text: 'Again.' })).rejects.toMatchObject({
      status: 409,
    });
  });
});

test('reports of one photo make one case, and once hidden it is served to nobody', async () => {
  const [awa, fatou] = await pair();
  const photo = await fatou.uploadPhoto(await jpeg());
  await expect(report(awa, 'photo', photo)).rejects.toMatchObject({ status: 404 });
  await fatou.addPortfolioItem({ photoId: photo.id, skill: 'braids', caption: 'Knotless' });

  await report(awa, 'photo', photo);
  await report(awa, 'photo', photo);
  market.clock.advance(MINUTE);
  await report(await market.signIn(), 'photo', photo);
  expect(await caseAbout(fatou)).toMatchObject({
    reportCount: 2,
    evidence: { text: 'Knotless', photos: [{ id: photo.id }] },
  });
  expect(await photoStatus(market.visitor, photo)).toBe(200);

  await decide(fatou, 'hide');
  expect(await casesAbout(fatou)).toEqual([]);
  for (const viewer of [market.visitor, fatou, await market.curator()]) {
    expect(await photoStatus(viewer, photo)).toBe(404);
  }
  expect((await market.visitor.getProvider(fatou)).portfolio).toEqual([]);
  const { items } = await market.visitor.searchProviders({ limit: 100 });
  expect(JSON.stringify(items)).not.toContain(photo.id);
});

test('a curator sees the one reported message, and only until it is decided', async () => {
  const [awa, fatou] = await pair();
  const curator = await market.curator();
  const { id: threadId } = await awa.openThread({ userId: fatou.id });
  await awa.sendMessage({ threadId, id: randomUUID(), text: 'My door code is 1234.' });
  const photo = await fatou.uploadPhoto(await jpeg());
  const rude = await fatou.sendMessage({
    threadId,
    id: randomUUID(),
    text: 'Idiot.',
    photoId: photo.id,
  });

  await expect(report(await market.client(), 'message', rude)).rejects.toMatchObject({
    status: 404,
  });
  expect(await photoStatus(curator, photo)).toBe(404);
  await report(awa, 'message', rude);
  const found = await caseAbout(fatou);
  expect(found.evidence).toMatchObject({ text: 'Idiot.', photos: [{ id: photo.id }] });
  expect(JSON.stringify(found)).not.toContain('door code');
  expect(await photoStatus(curator, photo)).toBe(200);

  await decide(fatou, 'hide');
  await expect(curator.getCase(found)).rejects.toMatchObject({ status: 404 });
  expect((await awa.listMessages({ threadId })).items[0]).toMatchObject({ hidden: true, text: '' });
});

test('a profile is dismissed or suspended with a reason, and never hidden', async () => {
  const [awa, fatou] = await pair();
  await expect(report(fatou, 'profile', awa)).rejects.toMatchObject({ status: 404 });
  await report(awa, 'profile', fatou);
  expect((await caseAbout(fatou)).evidence.text).toBe('Braids since 2015.');

  await expect(decide(fatou, 'hide')).rejects.toMatchObject({ status: 409 });
  await expect(decide(fatou, 'suspend')).rejects.toMatchObject({
    fields: { note: { code: 'required' } },
  });
  await decide(fatou, 'suspend', 'Stolen photos.');
  expect((await fatou.getMe()).suspension).toEqual({ reason: 'Stolen photos.' });
  const { items } = await (await market.curator()).listCuratorActions({ userId: fatou.id });
  expect(items).toMatchObject([{ action: 'suspend', subject: 'profile' }, { action: 'approve' }]);
});

test('a case against an already suspended account can only be closed', async () => {
  const [awa, fatou] = await pair();
  await report(awa, 'profile', fatou);
  await (await market.curator()).suspendAccount({ id: fatou.id, note: 'Fraud.' });

  expect(await caseAbout(fatou)).toMatchObject({ isSuspended: true, outcomes: ['dismiss'] });
  await expect(decide(fatou, 'suspend', 'Again.')).rejects.toMatchObject({ status: 409 });
  await decide(fatou, 'dismiss');
  expect((await fatou.getMe()).suspension).toEqual({ reason: 'Fraud.' });
});

test('two people who report one booking make two cases, without its street', async () => {
  const [awa, fatou] = await pair();
  const booking = await market.confirmedBooking(awa, fatou, {
    place: 'client',
    addressText: '8 rue Myrha, Paris',
  });
  await expect(report(await market.client(), 'booking', booking)).rejects.toMatchObject({
    status: 404,
  });
  await report(awa, 'booking', booking);
  await report(fatou, 'booking', booking);
  await report(fatou, 'profile', awa);

  expect(JSON.stringify(await caseAbout(fatou))).not.toContain('Myrha');
  await decide(fatou, 'dismiss');
  expect(await casesAbout(awa)).toHaveLength(2);
  expect((await awa.getBooking(booking)).status).toBe('confirmed');
});

test('of two decisions at once, one counts', async () => {
  const [awa, fatou] = await pair();
  const curator = await market.curator();
  await report(awa, 'profile', fatou);
  const { id } = await caseAbout(fatou);
  const results = await Promise.allSettled([
    curator.decideCase({ id, outcome: 'dismiss' }),
    curator.decideCase({ id, outcome: 'suspend', note: 'Fraud.' }),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await curator.listCuratorActions({ userId: fatou.id })).items).toHaveLength(2);
});

test('an account files 20 reports an hour', async () => {
  const [awa, fatou] = await pair();
  for (let count = 0; count < 20; count++) await report(awa, 'profile', fatou);
  await expect(report(awa, 'profile', fatou)).rejects.toMatchObject({ status: 429 });
});

describe('a disputed no-show', () => {
  async function missed() {
    const [awa, fatou] = await pair();
    const { id, endAt } = await market.confirmedBooking(awa, fatou);
    market.clock.set(endAt);
    await fatou.markNoShow({ id });
    return { awa, fatou, id, dispute: () => awa.disputeNoShow({ id, text: 'I was there.' }) };
  }

  test('upheld, counts as attended and can be reviewed', async () => {
    const { awa, fatou, id, dispute } = await missed();
    const stranger = await market.client();
    await expect(stranger.disputeNoShow({ id, text: 'Me.' })).rejects.toMatchObject({
      status: 404,
    });
    await dispute();
    const { evidence, statements } = await caseAbout(fatou);
    expect(statements).toMatchObject([{ text: 'I was there.' }]);
    expect(evidence.visit?.history.map(({ kind }) => kind)).toEqual([
      'requested',
      'accepted',
      'no_show',
      'disputed',
    ]);

    await decide(fatou, 'uphold');
    expect(await awa.getBooking({ id })).toMatchObject({
      status: 'completed',
      actions: ['review'],
    });
    expect(await newsOf(awa, { id })).toContain('counted_as_attended');
    expect(await newsOf(fatou, { id })).toContain('counted_as_attended');
  });

  test('the stylist is told, and gives her side until it is decided', async () => {
    const { awa, fatou, id, dispute } = await missed();
    const answer = (text: string, by = fatou) => by.answerDispute({ id, text });
    await expect(answer('Too early.')).rejects.toMatchObject({ status: 409 });
    await dispute();
    expect(await newsOf(fatou, { id })).toContain('no_show_disputed');

    await expect(answer('Me.', await market.provider())).rejects.toMatchObject({ status: 404 });
    market.clock.advance(MINUTE);
    await answer('I waited.');
    await answer('I waited an hour.');
    expect((await fatou.getBooking({ id })).statement).toBe('I waited an hour.');
    expect((await awa.getBooking({ id })).statement).toBe('I was there.');
    expect(await caseAbout(fatou)).toMatchObject({
      reportCount: 1,
      evidence: { visit: { place: 'salon' } },
      statements: [{ text: 'I was there.' }, { text: 'I waited an hour.' }],
    });

    expect(await fatou.getDashboard()).toMatchObject({ disputes: [{ id }] });

    await decide(fatou, 'dismiss');
    expect(await fatou.getDashboard()).toMatchObject({ disputes: [] });
    expect(await newsOf(fatou, { id })).toContain('dispute_dismissed');
    await expect(answer('Too late.')).rejects.toMatchObject({ status: 409 });
  });

  test('lifted, counts neither against the client nor as revenue', async () => {
    const { awa, fatou, id, dispute } = await missed();
    await dispute();
    expect((await caseAbout(fatou)).evidence.visit).toMatchObject({
      services: 'Box braids',
      priceCents: 5000,
    });
    const curator = await market.curator();
    for (const party of [awa, fatou])
      expect(await curator.getAccount(party)).toMatchObject({ noShows: 1 });
    await decide(fatou, 'lift');
    expect(await curator.getAccount(awa)).toMatchObject({ noShows: 0 });
    expect(await awa.getBooking({ id })).toMatchObject({
      status: 'cancelled_provider',
      paidCents: null,
      actions: [],
    });
    expect((await fatou.listClients()).items).toMatchObject([{ noShows: 0, visits: 0 }]);
    for (const party of [awa, fatou])
      expect(await newsOf(party, { id })).toContain('no_show_lifted');
  });

  test('is still decided after the client has deleted her account', async () => {
    const { awa, fatou, id, dispute } = await missed();
    await dispute();
    await awa.deleteMe({ confirm: 'DELETE' });
    expect((await caseAbout(fatou)).statements).toMatchObject([{ text: '' }]);
    await decide(fatou, 'uphold');
    expect((await fatou.getBooking({ id })).status).toBe('completed');
  });

  test('upheld, gives a visit that was cut short its length back', async () => {
    const [awa, fatou] = await Promise.all([market.client(), market.provider()]);
    const { id, startAt, endAt } = await market.confirmedBooking(awa, fatou);
    market.clock.set(new Date(Date.parse(startAt) + 20 * MINUTE));
    await fatou.endBookingEarly({ id });
    await fatou.markNoShow({ id });
    await awa.disputeNoShow({ id, text: 'I was only late.' });
    await decide(fatou, 'uphold');
    expect(await awa.getBooking({ id })).toMatchObject({ status: 'completed', endAt });
  });

  test('sent again while open, replaces her text and tells the stylist once', async () => {
    const { awa, fatou, id, dispute } = await missed();
    await dispute();
    await awa.disputeNoShow({ id, text: 'I have a receipt.' });
    expect((await caseAbout(fatou)).statements).toMatchObject([{ text: 'I have a receipt.' }]);
    const news = await newsOf(fatou, { id });
    expect(news.filter((kind) => kind === 'no_show_disputed')).toHaveLength(1);
  });

  test('dismissed, stands for good', async () => {
    const { awa, fatou, id, dispute } = await missed();
    await dispute();
    const told = async () => (await fatou.listNotifications()).items.map(({ body }) => body).join();
    expect(await told()).toContain('Each side can be heard');
    await decide(fatou, 'dismiss');
    expect(await told()).not.toContain('Each side can be heard');
    expect(await awa.getBooking({ id })).toMatchObject({ status: 'no_show', actions: [] });
    expect(await newsOf(awa, { id })).toContain('dispute_dismissed');
    await expect(dispute()).rejects.toMatchObject({ status: 409 });
  });

  test('comes too late after 30 days', async () => {
    const { awa, id } = await missed();
    market.clock.advance(30 * DAY);
    const again = await market.signIn(awa.email);
    await expect(again.disputeNoShow({ id, text: 'I came.' })).rejects.toMatchObject({
      status: 409,
    });
  });
});
