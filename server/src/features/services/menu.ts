import { randomUUID } from 'node:crypto';

import {
  MAX_SERVICES,
  type Menu,
  type Service,
  type ServiceDraft,
} from '@tresse/contract/services/schemas';
import { sql } from 'kysely';

import { notFound, Refusal, requireRoom } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { lockOwnProvider } from '../providers/lock';
import { checkPriceCap } from '../providers/price-cap';
import { SERVICE_COLUMNS } from '../providers/service-columns';

type NewService = ServiceDraft & { chosenId?: string };

export async function listServices({ db, caller }: Call): Promise<Menu> {
  const items = await db
    .selectFrom('services')
    .select(SERVICE_COLUMNS)
    .where('providerId', '=', caller.id)
    .orderBy('position')
    .execute();
  return { items };
}

export async function addService(call: Call, draft: NewService): Promise<Service> {
  const [service] = await insertServices(call, [draft], () => '');
  if (!service) throw notFound();
  return service;
}

export async function addServices(call: Call, input: { services: NewService[] }): Promise<Menu> {
  return { items: await insertServices(call, input.services, (index) => `services.${index}.`) };
}

export function saveService(
  call: Call,
  { id, ...draft }: ServiceDraft & { id: string },
): Promise<Service> {
  return inTransaction(call, async (call) => {
    const { currency } = await lockOwnProvider(call);
    checkPriceCap(currency, pricesOf(draft));
    return updateOwn(call, id).set(rowOf(draft, currency)).executeTakeFirstOrThrow(notFound);
  });
}

export const archiveService = (call: Call, { id }: { id: string }): Promise<Service> =>
  updateOwn(call, id).set({ active: false }).executeTakeFirstOrThrow(notFound);

export function restoreService(call: Call, { id }: { id: string }): Promise<Service> {
  return inTransaction(call, async (call) => {
    const { currency } = await lockOwnProvider(call);
    const service = await updateOwn(call, id)
      .set({ active: true })
      .returning('pricedIn')
      .executeTakeFirstOrThrow(notFound);
    if (service.pricedIn !== currency) throw new Refusal('old_currency');
    return service;
  });
}

export function orderServices(call: Call, { ids }: { ids: string[] }): Promise<Menu> {
  return inTransaction(call, async (call) => {
    await lockOwnProvider(call);
    const own = (await listServices(call)).items.map(({ id }) => id);
    if (!ids.every((id) => own.includes(id))) throw notFound();

    const order = [...new Set([...ids, ...own])];
    await call.db
      .updateTable('services')
      .set({ position: sql<number>`array_position(${order}::uuid[], id) - 1` })
      .where('providerId', '=', call.caller.id)
      .execute();
    return listServices(call);
  });
}

function insertServices(call: Call, drafts: NewService[], pathOf: (index: number) => string) {
  return inTransaction(call, async (call) => {
    const { userId: providerId, currency } = await lockOwnProvider(call);
    checkPriceCap(
      currency,
      drafts.flatMap((draft, index) => pricesOf(draft, pathOf(index))),
    );
    const position = sql<number>`(
      select coalesce(max(position) + 1, 0) from services where provider_id = ${providerId}
    )`;
    const added: Service[] = [];
    for (const { chosenId: id = randomUUID(), ...draft } of drafts) {
      const row = rowOf(draft, currency);
      added.push(
        await call.db
          .insertInto('services')
          .values({ ...row, id, providerId, position, createdAt: call.now })
          .onConflict((same) =>
            same.column('id').doUpdateSet(row).where('services.providerId', '=', providerId),
          )
          .returning(SERVICE_COLUMNS)
          .executeTakeFirstOrThrow(notFound),
      );
    }
    requireRoom((await listServices(call)).items.length, MAX_SERVICES);
    return added;
  });
}

const updateOwn = ({ db, caller }: Call, id: string) =>
  db
    .updateTable('services')
    .where('id', '=', id)
    .where('providerId', '=', caller.id)
    .returning(SERVICE_COLUMNS);

function rowOf({ variants, addOns, ...draft }: ServiceDraft, pricedIn: string) {
  const withIds = (options: { id?: string }[]) =>
    JSON.stringify(options.map((option) => ({ ...option, id: option.id ?? randomUUID() })));
  const choices = variants.length > 0 ? variants : [draft];
  return {
    ...draft,
    priceCents: Math.min(...choices.map(({ priceCents }) => priceCents)),
    durationMin: Math.min(...choices.map(({ durationMin }) => durationMin)),
    variants: withIds(variants),
    addOns: withIds(addOns),
    pricedIn,
    hairPacks: draft.hair === 'none' ? null : draft.hairPacks,
  };
}

function pricesOf(draft: ServiceDraft, path = ''): [string, number][] {
  const inList = (list: 'variants' | 'addOns') =>
    draft[list].map(({ priceCents }, index): [string, number] => [
      `${path}${list}.${index}.priceCents`,
      priceCents,
    ]);
  return [[`${path}priceCents`, draft.priceCents], ...inList('variants'), ...inList('addOns')];
}
