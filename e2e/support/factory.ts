import { randomUUID } from 'node:crypto';

import type { Output, Sent } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';

import type { Api } from '../../server/test/api-client';
import { apiAt } from './api';
import type { TestServer } from './test-server';

type Given<Name extends keyof Endpoints> = Partial<Sent<Endpoints[Name]>>;
type Booking = Output<Endpoints['requestBooking']>;

export interface Person {
  id: string;
  email: string;
  token: string;
  /** Calls the API as this person. */
  api: Api;
}

export interface Stylist extends Person {
  serviceId: string;
}

interface StylistDetails {
  displayName?: string;
  profile?: Given<'saveProvider'>;
  service?: Given<'addService'>;
  hours?: Given<'saveHours'>['hours'];
}

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '09:00',
  end: '18:00',
}));

/** Makes fictional people and their bookings through the API, as the app would. */
export class Factory {
  constructor(private readonly server: TestServer) {}

  /** An address that no other test uses. */
  email(): string {
    return `${randomUUID().slice(0, 8)}@example.test`;
  }

  /** Signed in, with no role yet if the address is new. */
  async person(email = this.email()): Promise<Person> {
    const visitor = apiAt(this.server.url);
    await visitor.requestCode({ email, language: 'en' });
    const { code } = await this.server.signInMail(email);
    const { userId, token } = await visitor.signInWithCode({ email, code });
    if (!token) throw new Error('Signing in gave no token.');
    return { id: userId, email, token, api: apiAt(this.server.url, token) };
  }

  curator(): Promise<Person> {
    return this.person(this.server.nextCuratorEmail());
  }

  async client(details: Given<'updateMe'> = {}): Promise<Person> {
    const client = await this.person();
    await client.api.updateMe({ role: 'client', displayName: 'Inès Martin', ...details });
    return client;
  }

  /** A stylist in Paris who awaits approval, with one service and hours every day. */
  async applicant(details: StylistDetails = {}): Promise<Stylist> {
    const { displayName = 'Awa Diallo', hours = EVERY_DAY } = details;
    const person = await this.person();
    await person.api.updateMe({ role: 'provider', displayName });
    await person.api.saveProvider({
      bio: 'Protective styles, gentle on edges, in a quiet studio.',
      skills: ['braids'],
      mode: 'salon',
      addressText: '12 rue Myrha, 75018 Paris',
      travelRadiusKm: 10,
      ...details.profile,
    });
    const service = await person.api.addService({
      name: 'Box braids',
      skill: 'braids',
      durationMin: 120,
      priceCents: 8000,
      ...details.service,
    });
    await person.api.saveHours({ hours });
    return { ...person, serviceId: service.id };
  }

  /** An applicant whom a curator has approved. */
  async stylist(details: StylistDetails = {}): Promise<Stylist> {
    const [stylist, curator] = await Promise.all([this.applicant(details), this.curator()]);
    await curator.api.approveProvider({ id: stylist.id });
    return stylist;
  }

  /** A request, by default for the stylist's first free start. */
  async request(
    client: Person,
    { id, serviceId }: Stylist,
    details: Given<'requestBooking'> = {},
  ): Promise<Booking> {
    const visit = { serviceId, place: 'salon' as const, ...details };
    const startAt = details.startAt ?? (await firstFreeStart(client, id, visit));
    return client.api.requestBooking({ id: randomUUID(), ...visit, startAt });
  }

  /** A request that the stylist has accepted. */
  async booking(
    client: Person,
    stylist: Stylist,
    details: Given<'requestBooking'> = {},
  ): Promise<Booking> {
    const { id } = await this.request(client, stylist, details);
    return stylist.api.acceptBooking({ id });
  }
}

async function firstFreeStart(
  client: Person,
  id: string,
  { serviceId, variantId, addOnIds, place }: Given<'requestBooking'> & { serviceId: string },
): Promise<string> {
  const search = { id, serviceId, variantId: variantId ?? undefined, addOnIds, place };
  const { days } = await client.api.getSlots(search);
  const [first] = days.flatMap((day) => day.starts);
  if (!first) throw new Error('The stylist has no free start.');
  return first;
}
