import { randomUUID } from 'node:crypto';

import type { Output, Sent } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';

import {
  newClient,
  newProvider,
  signIn,
  type Person,
  type Provider,
  type ProviderOptions,
} from '../../server/test/people';
import type { TestServer } from './test-server';

type Visit = Partial<Sent<Endpoints['requestBooking']>>;
type Booking = Output<Endpoints['requestBooking']>;
type StylistOptions = Omit<ProviderOptions, 'approved'>;

/** Makes the people of the server's tests, and their bookings, through the API. */
export class Factory {
  constructor(private readonly server: TestServer) {}

  /** An address that no other test uses. */
  email(): string {
    return `${randomUUID().slice(0, 8)}@example.com`;
  }

  /** Signed in, with no role yet if the address is new. */
  person(email?: string): Promise<Person> {
    return signIn(this.server, email);
  }

  curator(): Promise<Person> {
    return this.person(this.server.nextCuratorEmail());
  }

  client(account?: Parameters<typeof newClient>[1]): Promise<Person> {
    return newClient(this.server, account);
  }

  /** A stylist who awaits approval. */
  applicant(options: StylistOptions = {}): Promise<Provider> {
    return newProvider(this.server, options);
  }

  async stylist(options?: StylistOptions): Promise<Provider> {
    const [stylist, curator] = await Promise.all([this.applicant(options), this.curator()]);
    await curator.approveProvider({ id: stylist.id });
    return stylist;
  }

  /** A request, by default for the stylist's first free start. */
  async request(client: Person, stylist: Provider, details: Visit = {}): Promise<Booking> {
    const visit = { serviceId: stylist.service.id, place: 'salon' as const, ...details };
    const startAt = details.startAt ?? (await firstFreeStart(stylist, visit));
    return client.requestBooking({ id: randomUUID(), ...visit, startAt });
  }

  /** A request that the stylist has accepted. */
  async booking(client: Person, stylist: Provider, details?: Visit): Promise<Booking> {
    const { id } = await this.request(client, stylist, details);
    return stylist.acceptBooking({ id });
  }
}

async function firstFreeStart(
  stylist: Provider,
  { serviceId, variantId, addOnIds, place }: Visit & { serviceId: string },
): Promise<string> {
  const search = { id: stylist.id, serviceId, variantId: variantId ?? undefined, addOnIds, place };
  const { days } = await stylist.getSlots(search);
  const [first] = days.flatMap((day) => day.starts);
  if (!first) throw new Error('The stylist has no free start.');
  return first;
}
