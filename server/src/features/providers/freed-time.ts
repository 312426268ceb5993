import type { Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';

/** Call it after any change that may open a slot in a provider's diary. */
export async function announceFreedTime(scope: Scope, providerId: string): Promise<void> {
  await announce(scope, [providerId], ['availability']);
}
