import { quote, type Choice, type Quote } from '@tresse/contract/services/quote';
import type { Selectable } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import type { DB } from '../../platform/db/schema.generated';
import { invalidField, notFound, Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';

/** Without its one date, so that it can also travel as JSON. */
export type ServiceRow = Omit<Selectable<DB['services']>, 'createdAt'>;

const selectService = prepared((db, param: Param<{ id: string }>) =>
  db.selectFrom('services').selectAll().where('id', '=', param('id')),
);

export async function findService({ db }: Scope, id: string): Promise<ServiceRow> {
  const [service] = await selectService(db, { id });
  if (!service) throw notFound();
  return service;
}

/** The quote for a choice that is complete and still on the menu. */
export function requireQuote(
  service: ServiceRow,
  provider: { homeVisitFeeCents: number },
  choice: Choice,
): Quote {
  const quoted = service.active ? quote(service, provider, choice) : null;
  if (!quoted) throw new Refusal('service_unavailable');
  if (quoted.needsVariant) throw invalidField('variantId', 'required');
  return quoted;
}
