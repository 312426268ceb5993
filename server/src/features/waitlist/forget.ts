import type { Scope } from '../../platform/scope';
import { IS_SETTLED } from './queries';

/** A settled wait goes for good, or moving the visit to another day would bring it back. */
export async function forgetEndedWaits({ db, now }: Scope): Promise<void> {
  await db
    .deleteFrom('waits')
    .where((eb) => eb.or([eb('dayEnd', '<=', now), IS_SETTLED]))
    .execute();
}
