import type { Access, Endpoint } from '@tresse/contract/endpoint';

import { Refusal } from '../refusal';
import type { Caller } from '../scope';

const ROLES: Partial<Record<Access, readonly Caller['role'][]>> = {
  member: ['client', 'provider'],
  client: ['client'],
  provider: ['provider'],
  curator: ['curator'],
};

export function checkAccess(endpoint: Endpoint, caller: Caller | null): void {
  if (endpoint.access === 'anyone') return;
  if (!caller) throw new Refusal('signed_out');
  if (ROLES[endpoint.access]?.includes(caller.role) === false) throw new Refusal('wrong_role');

  // What a curator reads is other people's data.
  const readsOwnData = endpoint.method === 'GET' && endpoint.access !== 'curator';
  if (caller.suspended && !readsOwnData && !endpoint.whileSuspended) throw new Refusal('suspended');
}
