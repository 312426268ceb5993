import type { ProviderCard } from '@tresse/contract/discovery/schemas';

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
