import type { Me } from '@tresse/contract/accounts/schemas';

export const aClient = (changes?: Partial<Me>): Me => ({
  id: '00000000-0000-4000-8000-0000000000c1',
  displayName: 'Awa Diallo',
  photo: null,
  email: 'awa@example.com',
  role: 'client',
  language: 'en',
  notificationsEnabled: true,
  addressText: null,
  lat: null,
  lng: null,
  providerStatus: null,
  timezone: null,
  suspension: null,
  ...changes,
});

export const aStylist = (changes?: Partial<Me>): Me =>
  aClient({
    id: '00000000-0000-4000-8000-0000000000a1',
    displayName: 'Fatou Keita',
    email: 'fatou@example.com',
    role: 'provider',
    providerStatus: 'approved',
    timezone: 'Europe/Paris',
    ...changes,
  });

export const aCurator = (changes?: Partial<Me>): Me =>
  aClient({
    id: '00000000-0000-4000-8000-0000000000f1',
    displayName: null,
    email: 'curator@example.com',
    role: 'curator',
    ...changes,
  });
