import type { Config } from '../../platform/config';
import type { Caller } from '../../platform/scope';

interface Account {
  email: string | null;
  role: 'client' | 'provider' | null;
}

/** An address in `CURATOR_EMAILS` is a curator while it is listed, whatever role it once chose. */
export function roleOf({ curatorEmails }: Config, { email, role }: Account): Caller['role'] {
  return email !== null && curatorEmails.includes(email) ? 'curator' : role;
}

/** A suspended curator keeps her role, but no longer sees what is other people's. */
export const isCurating = (caller: Caller | null): boolean =>
  caller?.role === 'curator' && !caller.suspended;
