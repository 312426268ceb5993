import { randomUUID } from 'node:crypto';

import { HOUR } from '@tresse/contract/durations';

import type { Marketplace } from './marketplace';
import type { Person } from './people';
import { jpeg } from './pictures/pictures';

/** No digits: five in a row in an address would be read as its postcode. */
const randomLetters = () =>
  randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghjkmnqtvw'.charAt(Number(digit)));

const upload = async (person: Person) => (await person.uploadPhoto(await jpeg())).id;

/**
 * A client and a stylist who have used every feature together. All that is personal to one of them
 * holds her `mark`, except the texts that are meant to outlive her.
 */
export async function liveFullLives(market: Marketplace) {
  const [c, p] = ['cl', 'pr'].map((side) => side + randomLetters()) as [string, string];
  const inHours = (hours: number) => new Date(+market.clock.now() + hours * HOUR).toISOString();
  const curator = await market.curator();
  const client = await market.client({
    email: `${c}@example.com`,
    displayName: `Awa ${c}`,
    addressText: `3 rue ${c}, Paris`,
  });
  const provider = await market.provider({
    email: `${p}@example.com`,
    displayName: `Fatou ${p}`,
    profile: { bio: p, addressText: `5 rue ${p}, Paris` },
    service: { description: p, preparation: p, redoAfterWeeks: 2 },
    approved: false,
  });
  await curator.approveProvider({ id: provider.id, note: p });
  const { id: threadId } = await client.openThread({ userId: provider.id });

  for (const [person, mark] of [
    [client, c],
    [provider, p],
  ] as const) {
    await person.updateMe({ photoId: await upload(person) });
    await upload(person);
    await person.registerDevice({ platform: 'ios', token: `ExpoPushToken[${mark}]` });
    await person.sendMessage({
      threadId,
      id: randomUUID(),
      text: `${c} ${p}`,
      photoId: await upload(person),
    });
  }

  await provider.addPortfolioItem({ photoId: await upload(provider), skill: 'braids', caption: p });
  await provider.addTimeOff({ from: '2027-04-20', to: '2027-04-20', note: p });
  await provider.addExtraHours({ date: '2027-04-21', start: '19:00', end: '20:00' });
  await provider.renewCalendarFeed();
  const typed = await provider.addClient({ name: `Friend of ${p}`, notes: p });
  await provider.enterBooking({
    id: randomUUID(),
    bookEntryId: typed.id,
    serviceId: provider.service.id,
    startAt: inHours(1),
    place: 'client',
    addressText: `9 rue ${p}, Paris`,
    note: p,
  });

  const home = { place: 'client', addressText: `3 rue ${c}, Paris`, forName: c, note: c } as const;
  const past = await market.completedBooking(client, provider, {
    ...home,
    extraIds: [provider.service.id],
    extraForNames: [c],
    photoIds: [await upload(client)],
  });
  await client.reviewBooking({
    id: past.id,
    stars: 4,
    text: `Lovely, ${p}`,
    photoIds: [await upload(client)],
  });
  const [review] = (await provider.listMyReviews()).items;
  await provider.replyToReview({ id: review!.id, text: `Thanks from ${p}` });
  await provider.declineBooking({
    id: (await market.booking(client, provider)).id,
    reason: `${c} ${p}`,
  });
  const missed = await market.confirmedBooking(client, provider);
  market.clock.set(missed.endAt);
  await provider.markNoShow({ id: missed.id });
  await client.disputeNoShow({ id: missed.id, text: `${c} ${p}` });
  await provider.answerDispute({ id: missed.id, text: `${c} ${p}` });
  const judge = await market.curator();
  const cases = (await judge.listCases({ limit: 100 })).items;
  const dispute = cases.find(({ reported }) => reported?.id === provider.id);
  await judge.decideCase({ id: dispute!.id, outcome: 'dismiss', note: `${c} ${p}` });

  const future = await market.confirmedBooking(client, provider, home);
  const request = await market.booking(client, provider, { startAt: inHours(5 * 24) });

  await provider.addTimeOff({ startAt: '2027-04-19T08:00:00Z', endAt: '2027-04-19T16:00:00Z' });
  await market.booking(client, provider, { startAt: '2027-04-19T07:00:00Z' });
  await client.joinWaitlist({ serviceId: provider.service.id, date: '2027-04-19', place: 'salon' });
  await client.addFavourite({ id: provider.id });
  await market.runJobs();
  const filed = (await provider.listClients({ q: c })).items[0];
  await provider.updateClient({ id: filed!.id, notes: `${c} ${p}` });

  const stranger = await market.provider();
  await client.openThread({ userId: stranger.id });
  await client.blockUser({ id: stranger.id });
  for (const person of [client, provider]) {
    await person.fileReport({
      subject: 'booking',
      subjectId: past.id,
      reason: 'other',
      text: `${c} ${p}`,
    });
    await market.visitor.requestCode({ email: person.email, language: 'fr' });
  }

  return {
    client: { ...client, mark: c },
    provider: { ...provider, mark: p },
    past,
    future,
    request,
    threadId,
  };
}
