import { HOUR } from '@tresse/contract/durations';
import { distanceKm } from '@tresse/contract/places/distance';
import type { ProfileDraft } from '@tresse/contract/providers/schemas';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { setFlag } from '../../platform/flags';
import { snapToGrid } from './snap';

const market = testMarketplace();

const profile: ProfileDraft = {
  bio: '',
  skills: ['locs'],
  mode: 'salon',
  addressText: '12 rue Myrha, 75018 Paris',
  travelRadiusKm: 5,
};
const home = { lat: 48.8871, lng: 2.3532 };

async function newcomer(displayName = 'Fatou Sow') {
  const person = await market.signIn();
  await person.updateMe({ role: 'provider', displayName });
  return person;
}

describe('the application', () => {
  test('is filed by the first save, with a checklist that follows her work', async () => {
    const fatou = await newcomer();
    await expect(fatou.getOwnProvider()).rejects.toMatchObject({ code: 'profile_needed' });
    await expect(fatou.saveHours({ hours: [] })).rejects.toMatchObject({ code: 'profile_needed' });

    const filed = await fatou.saveProvider(profile);
    expect(filed.status).toBe('pending');
    expect(Object.values(filed.checklist)).not.toContain(true);

    await fatou.saveProvider({ ...profile, bio: 'Locs for ten years.' });
    await fatou.saveHours({ hours: [{ weekday: 2, start: '09:00', end: '17:00' }] });
    await fatou.addService({ name: 'Retwist', skill: 'locs', durationMin: 90, priceCents: 6500 });
    expect((await fatou.getOwnProvider()).checklist).toEqual({
      photo: false,
      bio: true,
      services: true,
      hours: true,
      portfolio: false,
    });
  });

  test('can be rejected, made again and approved, and later edits keep the approval', async () => {
    const fatou = await market.provider({ approved: false });
    const curator = await market.curator();

    await curator.rejectProvider({ id: fatou.id, note: 'Add photos of your work.' });
    expect(await fatou.saveProvider(profile)).toMatchObject({
      status: 'rejected',
      curatorNote: 'Add photos of your work.',
    });

    market.clock.advance(HOUR);
    expect(await fatou.applyAgain()).toMatchObject({
      status: 'pending',
      appliedAt: market.clock.now().toISOString(),
    });

    await Promise.all([1, 2].map(() => curator.approveProvider({ id: fatou.id })));
    expect(await fatou.saveProvider(profile)).toMatchObject({
      status: 'approved',
      curatorNote: null,
    });
    const { items } = await fatou.listNotifications();
    expect(items.map(({ kind }) => kind)).toEqual(['application_approved', 'application_rejected']);

    const tooLate = { code: 'not_possible' };
    await expect(fatou.applyAgain()).rejects.toMatchObject(tooLate);
    await expect(curator.rejectProvider({ id: fatou.id, note: 'No.' })).rejects.toMatchObject(
      tooLate,
    );
  });

  test('is filed once when the first save is sent twice', async () => {
    const fatou = await newcomer();
    const [first, second] = await Promise.all([1, 2].map(() => fatou.saveProvider(profile)));
    expect(second).toEqual(first);
  });
});

describe('the public profile', () => {
  test('is seen only by her and by curators until she is approved', async () => {
    const fatou = await market.provider({ approved: false });
    const { id } = fatou;
    const curator = await market.curator();

    for (const stranger of [market.visitor, await market.client()]) {
      await expect(stranger.getProvider({ id })).rejects.toMatchObject({ status: 404 });
    }
    expect(await fatou.getProvider({ id })).toEqual(await curator.getProvider({ id }));

    await curator.approveProvider({ id });
    expect(await market.visitor.getProvider({ id })).toMatchObject({
      displayName: 'Fatou Sow',
      ratingAvg: null,
      ratingCount: 0,
      services: [fatou.service],
      hours: expect.arrayContaining([{ weekday: 0, start: '09:00', end: '18:00' }]) as unknown,
    });
  });

  test('is hidden while her account is suspended', async () => {
    const { id } = await market.provider();
    await market.db
      .updateTable('users')
      .set({ suspendedAt: market.clock.now(), suspensionReason: 'Spam' })
      .where('id', '=', id)
      .execute();

    await expect(market.visitor.getProvider({ id })).rejects.toMatchObject({ status: 404 });
  });

  test('is the same for two homes of one grid cell, and names no street', async () => {
    const fatou = await market.provider({ profile: { ...profile, ...home } });
    const before = await market.visitor.getProvider({ id: fatou.id });

    const nextDoor = { addressText: '3 rue Léon, 75018 Paris', lat: 48.8868, lng: 2.3528 };
    expect(await fatou.saveProvider({ ...profile, ...nextDoor })).toMatchObject(nextDoor);

    expect(await market.visitor.getProvider({ id: fatou.id })).toEqual(before);
    expect(JSON.stringify(before)).not.toContain('Myrha');
  });

  test('shows a public salon exactly, but not the address she moves to', async () => {
    const fatou = await market.provider({
      profile: { ...profile, ...home, addressIsPublic: true },
    });
    const seen = () => market.visitor.getProvider({ id: fatou.id });

    await fatou.saveProvider({ ...profile, bio: 'The pin stays.' });
    expect(await seen()).toMatchObject({ ...home, salonAddress: profile.addressText });

    await fatou.saveProvider({ ...profile, addressText: '4 rue Victor Hugo, Lyon' });
    expect(await seen()).toMatchObject({ town: 'Lyon', salonAddress: null });

    await fatou.saveProvider({ ...profile, mode: 'mobile', addressIsPublic: true });
    expect(await seen()).toMatchObject({ salonAddress: null });
  });

  test('a snapped point is within a kilometre, and snaps to itself', () => {
    const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: degrees(80), lng: degrees(179) }), (point) => {
        const snapped = snapToGrid(point);
        expect(distanceKm(point, snapped)).toBeLessThan(0.8);
        expect(snapToGrid(snapped)).toEqual(snapped);
      }),
      { seed: 2027 },
    );
  });
});

describe('her place', () => {
  test.each([
    ['Pointe-à-Pitre', 'America/Guadeloupe', 'EUR'],
    ['Dakar', 'Africa/Dakar', 'XOF'],
    ['Montréal', 'America/Toronto', 'CAD'],
  ])('%s gives the zone %s and the currency %s', async (addressText, timezone, currency) => {
    const fatou = await newcomer();
    const saved = await fatou.saveProvider({ ...profile, addressText });
    expect(saved).toMatchObject({ timezone, currency });
  });

  test.each([
    [{ addressText: 'Xqzzt Wvvk' }, { addressText: { code: 'unknown_place' } }],
    [{ lat: 43.3, lng: 5.4 }, { lat: { code: 'too_large', limit: 100 } }],
    [{ lat: 48.88 }, { lng: { code: 'required' } }],
  ])('%o is refused by its field', async (change, fields) => {
    const fatou = await newcomer();
    await expect(fatou.saveProvider({ ...profile, ...change })).rejects.toMatchObject({
      status: 400,
      fields,
    });
  });

  test('her currency stays while prices are on offer in it', async () => {
    const fatou = await market.provider();
    await fatou.saveRules({ homeVisitFeeCents: 1000 });
    const inDakar = { ...profile, addressText: 'Dakar' };

    expect(await fatou.saveProvider(inDakar)).toMatchObject({ currency: 'EUR' });
    await expect(fatou.saveProvider({ ...inDakar, currency: 'XOF' })).rejects.toMatchObject({
      code: 'not_possible',
    });

    await fatou.archiveService(fatou.service);
    expect(await fatou.saveProvider({ ...inDakar, currency: 'XOF' })).toMatchObject({
      currency: 'XOF',
      rules: { homeVisitFeeCents: 0 },
    });

    await expect(fatou.restoreService(fatou.service)).rejects.toMatchObject({
      code: 'old_currency',
    });
    await fatou.saveService({ ...fatou.service, priceCents: 30_000 });
    expect(await fatou.restoreService(fatou.service)).toMatchObject({ active: true });
  });

  test('an old rejection does not quote the note of her approval', async () => {
    const [fatou, curator] = await Promise.all([
      market.provider({ approved: false }),
      market.curator(),
    ]);
    await curator.rejectProvider({ id: fatou.id, note: 'Too blurry.' });
    await curator.approveProvider({ id: fatou.id, note: 'Welcome!' });
    const [approval, rejection] = (await fatou.listNotifications()).items;
    expect(approval?.body).toContain('Welcome!');
    expect(rejection?.body).not.toContain('Welcome!');
  });

  test('while home visits are switched off, only those who offered them keep them', async () => {
    const [travels, stays] = [await market.provider(), await market.provider({ profile })];
    await setFlag(market.scope, 'mobileMode', false);
    onTestFinished(() => setFlag(market.scope, 'mobileMode', true));

    expect(await travels.saveProvider({ ...profile, mode: 'both' })).toMatchObject({
      mode: 'both',
    });
    await expect(stays.saveProvider({ ...profile, mode: 'both' })).rejects.toMatchObject({
      code: 'place_not_offered',
    });
  });
});

describe('her link', () => {
  test('comes from her name, and namesakes each get their own', async () => {
    const namesakes = await Promise.all([1, 2, 3].map(() => newcomer('Aïssatou N’Diaye')));
    const saved = await Promise.all(
      namesakes.map((one) => one.saveProvider({ ...profile, addressText: 'Lyon' })),
    );

    expect(saved.map(({ handle }) => handle).sort()).toEqual([
      'aissatou-ndiaye',
      expect.stringMatching(/^aissatou-ndiaye-\d+$/),
      'aissatou-ndiaye-lyon',
    ]);
  });

  test.each([
    ['Sœur Lætitia', 'soeur-laetitia'],
    ['Aïssatou N’Diaye-Bamba', 'aissatou-ndiaye-bamba'],
    ['Les belles tresses de Marie-Joséphine', 'les-belles-tresses-de-marie'],
    ['ሰላም ✨', 'styliste'],
  ])('for %s is %s', async (name, handle) => {
    expect(await (await newcomer(name)).saveProvider(profile)).toMatchObject({ handle });
  });

  test('can be chosen unless it is taken, and opens her profile in any case', async () => {
    const [fatou, other] = [await market.provider(), await market.provider()];
    await fatou.saveHandle({ handle: ' Tresses-Fatou ' });

    expect(await market.visitor.getProvider({ id: 'TRESSES-fatou' })).toMatchObject({
      id: fatou.id,
    });
    await expect(other.saveHandle({ handle: 'tresses-fatou' })).rejects.toMatchObject({
      fields: { handle: { code: 'duplicate' } },
    });
  });
});

test('a rule left out keeps its value, and the fee obeys the price cap', async () => {
  const fatou = await market.provider();
  await fatou.saveRules({ pauseMin: 30, dailyCap: 2, fixedStarts: ['14:00', '09:00', '14:00'] });

  expect((await fatou.saveRules({ dailyCap: null })).rules).toEqual({
    pauseMin: 30,
    travelMin: 0,
    homeVisitFeeCents: 0,
    noticeHours: 2,
    dailyCap: null,
    fixedStarts: ['09:00', '14:00'],
    confirmsReturningClients: false,
  });
  await expect(fatou.saveRules({ homeVisitFeeCents: 100_001 })).rejects.toMatchObject({
    fields: { homeVisitFeeCents: { code: 'too_large', limit: 100_000 } },
  });
});
