import { placesBookable, type VisitPlace } from '@tresse/contract/providers/places-offered';
import type { Mode } from '@tresse/contract/providers/schemas';
import type { Extra } from '@tresse/contract/services/extras';
import { quote, variantName, type Choice, type Quote } from '@tresse/contract/services/quote';
import type { Selectable } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import type { DB } from '../../platform/db/schema.generated';
import { readFlags } from '../../platform/flags';
import { invalidField, notFound, Refusal } from '../../platform/refusal';
import type { Call, Scope } from '../../platform/scope';
import { extrasOnOffer } from '../services/extras-on-offer';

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

export async function findOwnService(call: Call, id: string): Promise<ServiceRow> {
  const service = await findService(call, id);
  if (service.providerId !== call.caller.id) throw notFound();
  return service;
}

/** Most visits are at the salon, and cost no query. */
export async function requireBookablePlace(
  scope: Scope,
  { mode }: { mode: Mode },
  place: VisitPlace,
): Promise<void> {
  const homeVisits = place === 'client' && (await readFlags(scope)).mobileMode;
  if (!placesBookable(mode, homeVisits).includes(place)) throw new Refusal('place_not_offered');
}

/** The quote for a choice that is complete and still on the menu. */
export async function requireQuote(
  scope: Scope,
  service: ServiceRow,
  provider: { homeVisitFeeCents: number },
  choice: Choice,
  alreadyBooked: Extra[] = [],
): Promise<Quote> {
  const onOffer = [
    ...alreadyBooked,
    ...(await extrasOnOffer(scope, { ...choice, providerId: service.providerId })),
  ];
  const quoted = service.active ? quote(service, provider, choice, onOffer) : null;
  if (!quoted) throw new Refusal('service_unavailable');
  if (quoted.needsVariant) throw invalidField('variantId', 'required');
  return quoted;
}

/** The columns in which a booking keeps what was chosen, since the menu may change afterwards. */
export const copyOf = (service: ServiceRow, quote: Quote, extraForNames: string[] = []) => ({
  serviceId: service.id,
  serviceName: service.name,
  skill: service.skill,
  variantId: quote.variant?.id ?? null,
  variantName: quote.variant && variantName(quote.variant),
  addOns: JSON.stringify(quote.addOns),
  extras: JSON.stringify(quote.extras),
  extraForNames: extraForNames.slice(0, quote.extras.length),
  priceCents: quote.priceCents,
  homeVisitFeeCents: quote.homeVisitFeeCents,
});
