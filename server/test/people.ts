import { randomInt, randomUUID } from 'node:crypto';

import type { Output, Sent } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';

import { apiClient, type Api } from './api-client';

export const CURATOR_EMAIL = 'curator@example.com';

/** Someone signed in: who she is, and every endpoint called as her. */
export type Person = Api & { id: string; email: string; token: string };
export type Provider = Person & { service: Output<Endpoints['addService']> };

type Account = Sent<Endpoints['updateMe']> & { email?: string };

export interface ProviderOptions extends Account {
  profile?: Partial<Sent<Endpoints['saveProvider']>>;
  service?: Partial<Sent<Endpoints['addService']>>;
  hours?: Sent<Endpoints['saveHours']>['hours'];
  approved?: boolean;
}

export interface Site {
  url: string;
  /** The last code mailed to this address. */
  codeFor: (email: string) => string;
}

/** Each comes from a network address of her own, which a server with `TRUST_PROXY=1` believes. */
export function visitor({ url }: Site, headers: Record<string, string> = {}): Api {
  const address = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
  return apiClient(url, { 'x-forwarded-for': address, ...headers });
}

/** Signs in by mailed code. A new account has no role yet. */
export async function signIn(site: Site, email = `${randomUUID()}@example.com`): Promise<Person> {
  const stranger = visitor(site);
  await stranger.requestCode({ email, language: 'en' });
  const { token, userId } = await stranger.signInWithCode({ email, code: site.codeFor(email) });
  const api = visitor(site, { authorization: `Bearer ${token}` });
  return { ...api, id: userId, email, token: String(token) };
}

export async function newClient(site: Site, { email, ...account }: Account = {}): Promise<Person> {
  const client = await signIn(site, email);
  await client.updateMe({ role: 'client', displayName: 'Awa Diallo', ...account });
  return client;
}

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '09:00',
  end: '18:00',
}));

/** By default in Paris, open 09:00 to 18:00 every day, with one service of an hour at 50 €. */
export async function newProvider(
  site: Site,
  { email, profile, service, hours = EVERY_DAY, ...account }: Omit<ProviderOptions, 'approved'>,
): Promise<Provider> {
  const provider = await signIn(site, email);
  await provider.updateMe({ role: 'provider', displayName: 'Fatou Sow', ...account });
  await provider.saveProvider({
    bio: 'Braids since 2015.',
    skills: ['braids'],
    mode: 'both',
    addressText: '12 rue des Rosiers, Paris',
    travelRadiusKm: 10,
    ...profile,
  });
  await provider.saveHours({ hours });
  const added = await provider.addService({
    name: 'Box braids',
    skill: 'braids',
    durationMin: 60,
    priceCents: 5000,
    ...service,
  });
  return { ...provider, service: added };
}
