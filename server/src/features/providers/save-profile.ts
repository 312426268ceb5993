import { currencyOfCountry } from '@tresse/contract/money/currencies';
import { distanceKm } from '@tresse/contract/places/distance';
import { SKILLS } from '@tresse/contract/primitives';
import {
  MAX_PIN_SHIFT_KM,
  type OwnProvider,
  type ProfileDraft,
} from '@tresse/contract/providers/schemas';

import { readFlags } from '../../platform/flags';
import type { Answer } from '../../platform/http/route';
import { invalidField, notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { refreshConsoles } from '../accounts/consoles';
import { requirePlace } from '../places/require-place';
import { handlesFor } from './handle';
import type { ProviderRow } from './lock';
import { readOwnProvider } from './own-profile';
import { snapToGrid } from './snap';

/** The first save files her application. Later ones leave its status as it is. */
export function saveProfile(call: Call, draft: ProfileDraft): Promise<Answer<OwnProvider>> {
  return inTransaction(call, async (call) => {
    const { db, now, caller } = call;
    // Her user row stands in for the provider's lock, since a first save has no row to lock yet.
    const { displayName } = await db
      .selectFrom('users')
      .select('displayName')
      .where('id', '=', caller.id)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    const saved = await db
      .selectFrom('providers')
      .selectAll()
      .where('userId', '=', caller.id)
      .forNoKeyUpdate()
      .executeTakeFirst();

    await checkMode(call, draft, saved);
    const address = await locate(call, draft, saved);
    const profile = {
      ...address,
      ...(await settleCurrency(call, draft, address.countryCode, saved)),
      bio: draft.bio,
      skills: SKILLS.filter((skill) => draft.skills.includes(skill)),
      mode: draft.mode,
      travelRadiusKm: draft.travelRadiusKm,
    };

    if (saved) {
      await db.updateTable('providers').set(profile).where('userId', '=', caller.id).execute();
    } else {
      for (const handle of handlesFor(displayName ?? '', address.town)) {
        const filed = await db
          .insertInto('providers')
          .values({ ...profile, userId: caller.id, handle, status: 'pending', appliedAt: now })
          .onConflict((conflict) => conflict.column('handle').doNothing())
          .returning('userId')
          .executeTakeFirst();
        if (filed) break;
      }
      await refreshConsoles(call);
    }
    return readOwnProvider(call);
  });
}

/** While home visits are switched off nobody takes them up, but whoever had them keeps her choice. */
async function checkMode(call: Call, { mode }: ProfileDraft, saved?: ProviderRow): Promise<void> {
  if (mode === 'salon' || mode === saved?.mode || (await readFlags(call)).mobileMode) return;
  throw new Refusal('place_not_offered', { fields: { mode: { code: 'invalid' } } });
}

async function locate(call: Call, draft: ProfileDraft, saved?: ProviderRow) {
  const { addressText, lat, lng } = draft;
  const place = await requirePlace(call, addressText);
  if ((lat == null) !== (lng == null)) throw invalidField(lat == null ? 'lat' : 'lng', 'required');

  const unmoved = saved?.addressText === addressText ? saved : undefined;
  const pin = {
    lat: lat ?? unmoved?.exactLat ?? place.lat,
    lng: lng ?? unmoved?.exactLng ?? place.lng,
  };
  if (distanceKm(pin, place) > MAX_PIN_SHIFT_KM) {
    throw invalidField('lat', 'too_large', MAX_PIN_SHIFT_KM);
  }

  // A new address may be her home, so it is public only if she says so again.
  const addressIsPublic =
    draft.mode !== 'mobile' && (draft.addressIsPublic ?? unmoved?.addressIsPublic ?? false);
  const shown = addressIsPublic ? pin : snapToGrid(pin);
  const { town, countryCode, timezone } = place;
  return {
    addressText,
    addressIsPublic,
    exactLat: pin.lat,
    exactLng: pin.lng,
    ...shown,
    town,
    countryCode,
    timezone,
  };
}

/** Her prices are bare numbers in her currency, which is therefore fixed while any is on offer. */
async function settleCurrency(
  { db, caller }: Call,
  draft: ProfileDraft,
  countryCode: string,
  saved?: ProviderRow,
): Promise<{ currency: string; homeVisitFeeCents?: number }> {
  const currency =
    draft.currency ??
    (saved?.countryCode === countryCode ? saved.currency : currencyOfCountry(countryCode));
  if (!saved || currency === saved.currency) return { currency };

  const onOffer = await db
    .selectFrom('services')
    .select('id')
    .where('providerId', '=', caller.id)
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirst();
  if (!onOffer) return { currency, homeVisitFeeCents: 0 };
  if (!draft.currency) return { currency: saved.currency };
  throw new Refusal('not_possible', { fields: { currency: { code: 'invalid' } } });
}
