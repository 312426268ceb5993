import type { OwnProvider } from '@tresse/contract/providers/schemas';

import { aStylist } from './people';

/** What `aStylist()` sees of her own profile. */
export const anOwnProvider = (changes?: Partial<OwnProvider>): OwnProvider => ({
  id: aStylist().id,
  handle: 'fatou-keita',
  status: 'approved',
  curatorNote: null,
  appliedAt: '2027-03-01T08:00:00.000Z',
  bio: 'Braids since 2015.',
  skills: ['braids'],
  mode: 'both',
  travelRadiusKm: 10,
  addressText: '12 rue Myrha, 75018 Paris',
  addressIsPublic: false,
  lat: 48.8871,
  lng: 2.3532,
  town: 'Paris',
  countryCode: 'FR',
  timezone: 'Europe/Paris',
  currency: 'EUR',
  rules: {
    pauseMin: 0,
    travelMin: 0,
    homeVisitFeeCents: 0,
    noticeHours: 2,
    dailyCap: null,
    fixedStarts: [],
    confirmsReturningClients: false,
  },
  checklist: { photo: false, bio: true, services: true, hours: true, portfolio: false },
  ...changes,
});
