import type { ProviderCard } from '@tresse/contract/discovery/schemas';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { type Service, ServiceDraft } from '@tresse/contract/services/schemas';
import * as v from 'valibot';

export const idOf = (serial: number): string =>
  `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export const aCard = (changes?: Partial<ProviderCard>): ProviderCard => ({
  id: idOf(1),
  handle: 'fatou',
  displayName: 'Fatou Keita',
  photo: null,
  skills: ['braids'],
  mode: 'both',
  town: 'Montreuil',
  lat: 48.86,
  lng: 2.44,
  timezone: 'Europe/Paris',
  currency: 'EUR',
  ratingAvg: null,
  ratingCount: 0,
  cover: null,
  lowestPriceCents: 4500,
  distanceKm: null,
  nextFreeAt: null,
  ...changes,
});

export const aService = (changes?: Partial<Service>): Service => ({
  ...v.parse(ServiceDraft, {
    name: 'Knotless',
    skill: 'braids',
    durationMin: 210,
    priceCents: 8500,
  }),
  id: idOf(2),
  variants: [],
  addOns: [],
  active: true,
  ...changes,
});

export const aProfile = (changes?: Partial<ProviderProfile>): ProviderProfile => ({
  ...aCard(),
  bio: 'Braids since 2015.',
  salonAddress: null,
  travelRadiusKm: 10,
  homeVisitFeeCents: 0,
  ratingBreakdown: [0, 0, 0, 0, 0],
  services: [aService()],
  portfolio: [],
  hours: [{ weekday: 2, start: '09:00', end: '18:00' }],
  ...changes,
});
