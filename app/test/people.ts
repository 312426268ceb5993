import type { Me } from '@tresse/contract/accounts/schemas';
import type { BookEntry } from '@tresse/contract/clients/schemas';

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

export const aBookEntry = (changes?: Partial<BookEntry>): BookEntry => ({
  id: '00000000-0000-4000-8000-0000000000b1',
  name: 'Awa Ba',
  phone: '+33612345678',
  phoneText: '06 12 34 56 78',
  email: null,
  notes: '',
  userId: null,
  madeByBooking: false,
  photo: null,
  visits: 0,
  noShows: 0,
  lastVisitAt: null,
  nextVisitAt: null,
  ...changes,
});
