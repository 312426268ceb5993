import { distanceKm } from '@tresse/contract/places/distance';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';

import { testMarketplace, type Marketplace } from '../../../test/marketplace';
import type { Provider } from '../../../test/people';
import { jpeg } from '../../../test/pictures/pictures';
import { inTransaction } from '../../platform/scope';
import { liftSuspension, setSuspension } from '../accounts/suspension';
import { hidePhotos } from '../photos/audience';
import { countReview } from '../reviews/ratings';
import { FOR_CARDS } from './cards';
import { findListings } from './listings';

const PARIS = { lat: 48.8534, lng: 2.3488 };
type Search = Parameters<Marketplace['visitor']['searchProviders']>[0];

async function everyCard(market: Marketplace, search: Search) {
  const cards = [];
  let cursor: string | undefined;
  do {
    const page = await market.visitor.searchProviders({ ...search, cursor });
    cards.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return cards;
}

const namesIn = (market: Marketplace) => async (search: Search) =>
  (await everyCard(market, search)).map(({ displayName }) => displayName);

async function rate(market: Marketplace, { id }: Provider, stars: number, times: number) {
  for (let n = 0; n < times; n++) await countReview(market.scope, { providerId: id, stars }, 1);
}

describe.each([
  ['PostgreSQL', {}],
  ['the embedded database', { DATABASE_URL: '' }],
])('on %s', (_name, variables) => {
  const market = testMarketplace(variables);
  const names = namesIn(market);

  beforeAll(async () => {
    const fatou = await market.provider({
      displayName: 'Fatou N’Diaye',
      profile: { mode: 'salon', bio: 'Cheveux CRÉPUS. Pas de tissage.' },
    });
    await fatou.addService({ name: 'Nattes collées', skill: 'braids', ...offer(45, 3500) });
    await fatou.addService({ name: 'Nœuds bantous', skill: 'twists', ...offer(120, 6000) });
    await fatou.addTimeOff({ from: '2027-03-09' });
    const ines = await market.provider({
      displayName: 'Inès',
      profile: { addressText: 'Versailles', skills: ['locs'], travelRadiusKm: 25, bio: '3B/4A' },
      service: { name: 'Retwist', skill: 'locs' },
      hours: [{ weekday: 2, start: '09:00', end: '18:00' }],
    });
    await ines.addExtraHours({ date: '2027-03-07', start: '20:00', end: '24:00' });
    const maya = await market.provider({
      displayName: '𝓜𝓪𝔂𝓪 ✨ Ọlá',
      profile: { addressText: 'Évry', mode: 'mobile', travelRadiusKm: 5, skills: ['cut'] },
      service: { name: 'Dry cut', skill: 'cut' },
    });
    await market.provider({ displayName: 'Pending', approved: false });
    await rate(market, ines, 5, 6);
    await rate(market, maya, 5, 1);
  });
  const [FATOU, INES, MAYA] = ['Fatou N’Diaye', 'Inès', '𝓜𝓪𝔂𝓪 ✨ Ọlá'];

  test.each<[Search, string[]]>([
    [PARIS, [FATOU, INES]],
    [{ ...PARIS, radiusKm: 10 }, [FATOU]],
    [{ lat: 48.62, lng: 2.44 }, [MAYA, FATOU, INES]],
    [{ ...PARIS, comesToMe: true }, [INES]],
    [{ lat: 0, lng: 0, radiusKm: 50 }, []],
    [{ ...PARIS, skill: 'locs' }, [INES]],
    [{ ...PARIS, skill: 'twists' }, [FATOU]],
    [{ ...PARIS, freeOn: '2027-03-03' }, [FATOU]],
    [{ ...PARIS, freeOn: '2027-03-07' }, [FATOU, INES]],
    [{ ...PARIS, freeOn: '2027-03-09' }, [INES]],
    [{ ...PARIS, freeOn: '2027-04-29' }, [FATOU]],
    [{ ...PARIS, freeOn: '2027-04-30' }, []],
    [{ ...PARIS, freeOn: '2027-02-28' }, []],
    [{}, [INES, MAYA, FATOU]],
    [{ radiusKm: 1, comesToMe: true }, [INES, MAYA]],
    [{ skill: 'cut', freeOn: '2027-03-03', q: 'coupe' }, [MAYA]],
  ])('%o finds %o, whatever the page size', async (search, expected) => {
    expect(await names(search)).toEqual(expected);
    expect(await names({ ...search, limit: 1 })).toEqual(expected);
  });

  test.each<[string, string[]]>([
    ['INES', [INES]],
    ['ine\u0300s', [INES]],
    ['maya ola', [MAYA]],
    ['fat', [FATOU]],
    ["n'diaye", [FATOU]],
    ['Diaye', [FATOU]],
    ['noeuds', [FATOU]],
    ['ftaou', [FATOU]],
    ['bantus', [FATOU]],
    ['retwsit', [INES]],
    ['tresses', [FATOU]],
    ['treses', [FATOU]],
    ['vanil', [FATOU]],
    ['cornrows', [FATOU]],
    ['braids for my son', [FATOU]],
    ['tresses pour mon fils', [FATOU]],
    ['locks', [INES]],
    ['reprise des racines', [INES]],
    ['fatou locks', []],
    ['cheveux 4C', [INES, FATOU]],
    ['cheveux naturels', [INES, FATOU]],
    ['curly hair', [INES]],
    ['tresses afro crépus', [FATOU]],
    ['tissage', []],
    ['coiffeuse afro', [INES, MAYA, FATOU]],
    ['pending', []],
    ['zzzzz', []],
    ["locs:* & ' \\ !(", [INES]],
    ['✨', [INES, MAYA, FATOU]],
  ])('the text %s finds %o', async (q, expected) => {
    expect(await names({ q, limit: 1 })).toEqual(expected);
  });

  test('a child’s style is found as a parent words it, but not by Lille', async () => {
    const provider = await market.provider({
      displayName: 'Zoé',
      service: { name: 'Tresses enfant' },
    });
    expect(await names({ q: 'tresses pour ma petite fille' })).toEqual(['Zoé']);
    expect(await names({ q: 'Lille' })).toEqual([]);
    await provider.deleteMe({ confirm: 'DELETE' });
  });

  test('a card and a pin have the price and the free time of the service that the text names', async () => {
    const prices = async (q: string) => {
      const [card] = await everyCard(market, { q });
      const { items } = await market.visitor.listProviderPins({ q });
      const opened = await market.visitor.getProviderCard({ id: String(card?.id), q });
      return [card, items[0], opened].map((shown) => shown?.lowestPriceCents);
    };
    expect(await prices('fatou')).toEqual([3500, 3500, 3500]);
    expect(await prices('bantous 4C')).toEqual([6000, 6000, 6000]);

    market.clock.set('2027-03-01T14:00:00Z');
    expect(await names({ q: 'nattes', freeOn: '2027-03-01' })).toEqual([FATOU]);
    expect(await names({ q: 'bantous', freeOn: '2027-03-01' })).toEqual([]);
  });

  test('a card has the price and the next free time of the chosen skill and date', async () => {
    const first = async (search: Search) =>
      (await market.visitor.searchProviders({ ...PARIS, ...search })).items[0];
    market.clock.set('2027-03-01T14:00:00Z');

    expect(await first({})).toMatchObject({
      lowestPriceCents: 3500,
      nextFreeAt: '2027-03-01T16:00:00.000Z',
      ratingAvg: null,
    });
    expect(await first({ skill: 'twists' })).toMatchObject({
      lowestPriceCents: 6000,
      nextFreeAt: '2027-03-02T08:00:00.000Z',
    });
    expect(await first({ freeOn: '2027-03-01' })).toMatchObject({ displayName: FATOU });
    expect(await first({ freeOn: '2027-03-01', skill: 'twists' })).toBeUndefined();
    expect(await first({ freeOn: '2027-03-09' })).toMatchObject({
      nextFreeAt: '2027-03-09T08:00:00.000Z',
      ratingAvg: 5,
      ratingCount: 6,
    });
  });
});

const offer = (durationMin: number, priceCents: number) => ({ durationMin, priceCents });

describe('among neighbours', () => {
  const market = testMarketplace();
  const names = namesIn(market);
  const inLyon = { lat: 45.75, lng: 4.85, radiusKm: 30 };

  test('pages follow the distance, then the rating, when many share a point', async () => {
    const pins = fc.sample(fc.tuple(fc.nat(2), fc.nat(1)), { seed: 4, numRuns: 14 });
    for (const [index, [north, east]] of pins.entries()) {
      const pin = { lat: 45.74 + north / 50, lng: 4.83 + east / 50 };
      const provider = await market.provider({ profile: { addressText: 'Lyon', ...pin } });
      await rate(market, provider, 1 + (index % 5), index % 2);
    }
    const cards = await everyCard(market, inLyon);
    const expected = cards.toSorted(
      (a, b) =>
        distanceKm(a, inLyon) - distanceKm(b, inLyon) ||
        (b.ratingAvg ?? 4) - (a.ratingAvg ?? 4) ||
        (a.id < b.id ? -1 : 1),
    );
    expect(cards).toHaveLength(14);
    for (const filters of [{}, { q: 'braids' }, { freeOn: '2027-03-05' }]) {
      for (const limit of [1, 3]) {
        const paged = await everyCard(market, { ...inLyon, ...filters, limit });
        expect(paged.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      }
    }
    const pinned = await market.visitor.listProviderPins(inLyon);
    expect(pinned).toMatchObject({ complete: true, items: expected.map(({ id }) => ({ id })) });
  });

  test('a common word, which is sought by walking outward, finds what a rare one does', async () => {
    const inNice = { lat: 43.7, lng: 7.27 };
    await market.provider({ displayName: 'Zola', profile: { addressText: 'Nice' } });
    await market.provider({ displayName: 'Zolani', profile: { addressText: 'Cannes' } });
    for (const point of [inNice, {}]) {
      const find = (matches: number) =>
        findListings(market.scope, {
          ...point,
          ...FOR_CARDS,
          text: { tsquery: 'zola:*', matches, outOf: 1e6 },
          limit: 5,
        });
      expect(await find(2)).toHaveLength(2);
      expect(await find(1e6)).toEqual(await find(2));
    }
  });

  test('the next free time is right when it lies weeks away', async () => {
    const profile = { addressText: 'Dijon' };
    const [away, byRequest, open] = [
      await market.provider({ profile, hours: [{ weekday: 2, start: '09:00', end: '18:00' }] }),
      await market.provider({ profile, hours: [] }),
      await market.provider({ profile, hours: [{ weekday: 2, start: '09:00', end: '18:00' }] }),
    ];
    await away.addTimeOff({ from: '2027-03-01', to: '2027-03-15' });
    await away.addTimeOff({ startAt: '2027-03-16T08:00:00Z', endAt: '2027-03-16T10:00:20Z' });
    await byRequest.addExtraHours({ date: '2027-03-25', start: '10:00', end: '18:00' });

    const cards = await everyCard(market, { lat: 47.32, lng: 5.04, radiusKm: 20 });
    expect(Object.fromEntries(cards.map(({ id, nextFreeAt }) => [id, nextFreeAt]))).toEqual({
      [away.id]: '2027-03-16T10:15:00.000Z',
      [byRequest.id]: '2027-03-25T09:00:00.000Z',
      [open.id]: '2027-03-02T08:00:00.000Z',
    });
    expect(cards.map(({ id }) => id)).toEqual([away.id, byRequest.id, open.id].sort());
  });

  test('a change shows at once, and leaves no word or point behind', async () => {
    const provider = await market.provider({
      displayName: 'Oumou',
      profile: { addressText: 'Brest' },
      service: { name: 'Fulani' },
    });
    await Promise.all([
      provider.updateMe({ displayName: 'Kadiatou' }),
      provider.archiveService({ id: provider.service.id }),
      provider.addService({ name: 'Silk press', skill: 'other', ...offer(60, 7000) }),
    ]);
    expect(await names({ q: 'kadiatou silk' })).toEqual(['Kadiatou']);
    expect([await names({ q: 'oumou' }), await names({ q: 'fulani' })]).toEqual([[], []]);

    await provider.saveHours({ hours: [{ weekday: 4, start: '10:00', end: '12:00' }] });
    await provider.saveRules({ fixedStarts: ['10:30'] });
    expect(await market.visitor.getProviderCard({ id: provider.id })).toMatchObject({
      nextFreeAt: '2027-03-04T09:30:00.000Z',
    });

    await setSuspension(market.scope, provider.id, 'Spam');
    expect(await names({ q: 'kadiatou' })).toEqual([]);
    const kept = await derivedTables();
    await sql`select rebuild_listings()`.execute(market.db);
    expect(await derivedTables()).toEqual(kept);

    await liftSuspension(market.scope, provider.id);
    expect(await names({ q: 'kadiatou' })).toEqual(['Kadiatou']);
  });

  test('a card follows her portrait and her portfolio, and drops a hidden photo', async () => {
    const provider = await market.provider({
      displayName: 'Rokia',
      profile: { addressText: 'Lille', skills: ['braids', 'locs'] },
    });
    const upload = async () => (await provider.uploadPhoto(await jpeg())).id;
    const [portrait, braids, locs] = [await upload(), await upload(), await upload()];
    await provider.updateMe({ photoId: portrait });
    const item = await provider.addPortfolioItem({ photoId: braids, skill: 'braids' });
    await provider.addPortfolioItem({ photoId: locs, skill: 'locs' });
    await provider.movePortfolioItem({ id: item.id, position: 0 });
    const photos = async (search: Search = {}) => {
      const [card] = (await market.visitor.searchProviders({ q: 'rokia', ...search })).items;
      return [card?.photo?.id, card?.cover?.id];
    };
    expect(await photos()).toEqual([portrait, braids]);
    expect(await photos({ skill: 'locs' })).toEqual([portrait, locs]);
    const { photo } = await market.visitor.getProvider({ id: provider.id });
    expect(await market.visitor.getProviderCard({ id: provider.id })).toMatchObject({ photo });

    await hidePhotos(market.scope, [portrait, locs]);
    expect(await photos({ skill: 'locs' })).toEqual([undefined, braids]);
    await provider.removePortfolioItem({ id: item.id });
    expect(await photos()).toEqual([undefined, undefined]);
  });

  const derivedTables = () =>
    Promise.all(
      ['listings', 'listing_cards', 'listing_offers', 'listing_points', 'listing_words'].map(
        async (table) =>
          (await sql`select kept::text from ${sql.table(table)} kept order by 1`.execute(market.db))
            .rows,
      ),
    );

  test('a cursor that was not given out is refused', async () => {
    const cursor = Buffer.from('{"chord":0,"rank":0,"id":"x"}').toString('base64url');
    await expect(market.visitor.searchProviders({ cursor })).rejects.toMatchObject({
      code: 'invalid',
    });
  });
});

describe('among thousands', () => {
  const market = testMarketplace();

  test('a page reads only the nearest points, even if the planner takes the disk for slow', async () => {
    await sql`
      insert into listing_points (skill, lat, lng)
        select 'any', 43 + n / 60 / 10.0, n % 60 / 10.0 from generate_series(1, 3600) n;
      insert into listing_cards (provider_id, skill, lat, lng, rank, mode, reach, words, currency, face, routine)
        select gen_random_uuid(), skill, lat, lng, -4, 'salon', 0, '', 'EUR', '', '' from listing_points;
      analyze listing_points, listing_cards`.execute(market.db);

    await inTransaction(market.scope, async (scope) => {
      const scanned = async () =>
        (
          await sql`select seq_tup_read from pg_stat_xact_user_tables where relname = 'listing_points'`.execute(
            scope.db,
          )
        ).rows;
      await sql`set local random_page_cost = 4`.execute(scope.db);
      const before = await scanned();
      const search = { ...PARIS, limit: 20, withFace: false, withDiary: false };
      expect(await findListings(scope, search)).toHaveLength(20);
      expect(await scanned()).toEqual(before);
    });
  });
});

describe('a private home', () => {
  const market = testMarketplace();

  test('can move across its grid cell without changing any public answer', async () => {
    const profile = {
      bio: 'Braids at home.',
      skills: ['braids' as const],
      mode: 'both' as const,
      addressText: '3 rue Oberkampf, Paris',
      travelRadiusKm: 1,
    };
    const corners = [
      { lat: 48.8601, lng: 2.3718 },
      { lat: 48.8699, lng: 2.3862 },
    ] as const;
    const home = await market.provider({ profile: { ...profile, ...corners[0] } });
    await market.provider({ profile: { ...profile, lat: 48.865, lng: 2.377 } });
    await market.provider({
      profile: { ...profile, lat: 48.863, lng: 2.374, addressIsPublic: true },
    });

    const between = (min: number, max: number) =>
      fc.nat(1000).map((step) => min + ((max - min) * step) / 1000);
    const probes = fc.sample(
      fc.record({
        lat: between(48.855, 48.875),
        lng: between(2.365, 2.39),
        radiusKm: between(0.2, 1.5),
        comesToMe: fc.boolean(),
        q: fc.constantFrom(undefined, 'tresses'),
      }),
      { seed: 2, numRuns: 30 },
    );
    const { visitor } = market;
    const { id } = home;
    const publicAnswers = () =>
      Promise.all([
        visitor.getProvider({ id }),
        visitor.getSlots({ id, serviceId: home.service.id, place: 'client' }),
        ...probes.flatMap((probe) => [
          visitor.searchProviders(probe),
          visitor.searchProviders({ ...probe, limit: 1 }),
          visitor.listProviderPins(probe),
          visitor.getProviderCard({ id, ...probe }),
        ]),
      ]);

    const before = await publicAnswers();
    await home.saveProvider({ ...profile, ...corners[1] });
    expect(distanceKm(...corners)).toBeGreaterThan(1.3);
    expect(await publicAnswers()).toEqual(before);

    await home.saveProvider({ ...profile, lat: 48.8701, lng: corners[1].lng });
    expect(await publicAnswers()).not.toEqual(before);
  });
});
