import { apiClient, type Api } from '../../server/test/api-client';

let visitors = 0;

/** Servers believe this header, so that one test's requests never count against another's limits. */
export function fromNewAddress(): Record<string, string> {
  visitors += 1;
  return { 'x-forwarded-for': `10.0.${(visitors >> 8) & 255}.${visitors & 255}` };
}

export function apiAt(serverUrl: string, token?: string): Api {
  const session = token ? { authorization: `Bearer ${token}` } : undefined;
  return apiClient(serverUrl, { ...fromNewAddress(), ...session });
}
