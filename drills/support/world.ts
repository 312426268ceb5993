import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '@tresse/contract/durations';

import { newProvider, type Person } from '../../server/test/people';
import { jpeg } from '../../server/test/pictures/pictures';
import { quarterAt, type Deployment } from './deployment';

/** What the world's people type, up to 30 characters: where anyone may read it, and elsewhere. */
export interface Words {
  open: string;
  secret: string;
}

export type World = Awaited<ReturnType<typeof buildWorld>>;

export const inParis = (street: string): string => `12 rue ${street}, 75004 Paris`;

/** A client and a stylist who have one of everything. Moves the clock eight hours on. */
export async function buildWorld(site: Deployment, { open, secret }: Words) {
  const picture = await jpeg();
  const upload = async (person: Person) => (await person.uploadPhoto(picture)).id;
  const inHours = (hours: number) => quarterAt(site.now() + hours * HOUR);
  const apply = () =>
    newProvider(site, { displayName: open, profile: { addressText: inParis(secret) } });
  const option = { priceCents: 1000, durationMin: 30 };

  const curator = await site.curator();
  await curator.switchFlag({ name: 'mobileMode', enabled: true });
  const [client, bystander, applicant, secondApplicant, stylist] = await Promise.all([
    site.client({ displayName: open, addressText: inParis(secret) }),
    site.client({ displayName: open }),
    apply(),
    apply(),
    site.stylist({
      displayName: open,
      profile: { bio: open, addressText: inParis(secret) },
      service: {
        name: open,
        description: open,
        preparation: open,
        addOns: [{ name: open, ...option }],
      },
    }),
  ]);

  const serviceId = stylist.service.id;
  const spare = await stylist.addService({
    name: open,
    skill: 'locs',
    ...option,
    variants: [{ row: open, column: open, ...option }],
  });

  async function request(hours: number, more: object = {}): Promise<string> {
    const visit = {
      id: randomUUID(),
      serviceId,
      startAt: inHours(hours),
      note: secret,
      forName: secret,
    };
    return (await client.requestBooking({ ...visit, place: 'salon', ...more })).id;
  }
  const book = async (hours: number, more?: object) =>
    (await stylist.acceptBooking({ id: await request(hours, more) })).id;

  const [reviewed, completed, missed, over] = [
    await book(3),
    await book(4),
    await book(5),
    await book(6),
  ];
  await site.setTime(site.now() + 8 * HOUR);
  await stylist.completeBooking({ id: reviewed });
  await stylist.completeBooking({ id: completed });
  await stylist.markNoShow({ id: missed });
  const review = await client.reviewBooking({ id: reviewed, stars: 5, text: open });
  await stylist.fileReport({
    subject: 'review',
    subjectId: review.id,
    reason: 'other',
    text: secret,
  });
  const cases = await curator.listCases({ limit: 100 });

  const [bookingPhoto, chatPhoto] = [await upload(client), await upload(client)];
  const atHome = await book(96, {
    place: 'client',
    addressText: inParis(secret),
    photoIds: [bookingPhoto],
  });
  await client.moveBooking({ id: atHome, startAt: inHours(100) });
  const [requested, confirmed] = [await request(120), await book(124)];

  const entryOf = async () => (await stylist.addClient({ name: secret, notes: secret })).id;
  const entries = [await entryOf(), await entryOf(), await entryOf()] as const;
  const entered = await stylist.enterBooking({
    id: randomUUID(),
    serviceId,
    bookEntryId: entries[2],
    startAt: inHours(128),
    place: 'salon',
    note: secret,
  });

  const { id: thread } = await client.openThread({ userId: stylist.id });
  const message = await client.sendMessage({
    threadId: thread,
    id: randomUUID(),
    text: secret,
    photoId: chatPhoto,
  });
  const look = await stylist.addPortfolioItem({
    photoId: await upload(stylist),
    caption: open,
    skill: 'braids',
  });
  await client.addFavourite({ id: stylist.id });

  const date = new Date(site.now() + 8 * DAY).toISOString().slice(0, 10);
  const timeOff = await stylist.addTimeOff({
    startAt: inHours(150),
    endAt: inHours(151),
    note: secret,
  });
  const extraHours = await stylist.addExtraHours({ date, start: '06:00', end: '07:00' });
  // Only a day that is full can be waited for.
  await stylist.saveRules({ dailyCap: 1 });
  await book(8 * 24, { startAt: `${date}T12:00:00Z` });
  await client.joinWaitlist({ serviceId, place: 'salon', date });
  const waits = await client.listWaits();
  await stylist.saveRules({ dailyCap: null });
  const feed = await stylist.renewCalendarFeed();

  return {
    site,
    picture,
    people: { client, stylist, curator, applicant, bystander },
    feedKey: new URL(feed.url ?? '').searchParams.get('key') ?? '',
    /** Ids that anyone can read off the stylist's page. */
    shown: {
      stylist: [stylist.id],
      services: [serviceId, spare.id],
      spareService: [spare.id],
      variants: spare.variants.map(({ id }) => id),
      addOns: stylist.service.addOns.map(({ id }) => id),
      reviews: [review.id],
      looks: [look.id],
    },
    /** Ids that nobody else may use. */
    kept: {
      client: [client.id],
      bystander: [bystander.id],
      applicants: [applicant.id, secondApplicant.id],
      bookings: [requested, atHome, confirmed, over, missed, completed, reviewed, entered.id],
      entries: [...entries],
      threads: [thread],
      messages: [message.id],
      photos: [await upload(stylist), await upload(client), bookingPhoto, chatPhoto],
      timeOff: [timeOff.id],
      extraHours: [extraHours.id],
      waits: waits.items.map(({ id }) => id),
      cases: cases.items.filter(({ reported }) => reported?.id === client.id).map(({ id }) => id),
    },
  };
}
