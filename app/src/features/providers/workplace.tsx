import { useLingui } from '@lingui/react/macro';
import { CURRENCIES, currencyOfCountry } from '@tresse/contract/money/currencies';
import { currencyName } from '@tresse/contract/money/prices';
import type { Place } from '@tresse/contract/places/schemas';
import type { Mode, OwnProvider } from '@tresse/contract/providers/schemas';
import type { ReactNode } from 'react';

import { PinRow } from '@/features/places/pin-row';
import { PlaceField } from '@/features/places/place-field';
import { useTownOf } from '@/features/places/use-towns';
import { useFlag } from '@/platform/public-config';
import { RadioGroup, SwitchRow } from '@/ui/choices';
import { joined } from '@/ui/joined';
import { useLanguage } from '@/ui/language';
import { Notice } from '@/ui/notice';
import type { Option } from '@/ui/option';
import { Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { Stack } from '@/ui/stack';

import { pinOf, type ProfileForm, setPin } from './profile-form';

const RADII_KM = [1, 2, 3, 5, 10, 15, 20, 25, 30, 40, 50];

interface Props {
  form: ProfileForm;
  saved: OwnProvider | undefined;
}

/** Where she works: at her place or her clients', the address and its pin, and the currency. */
export function Workplace({ form, saved }: Props): ReactNode {
  const { t } = useLingui();
  const { mode, addressText, addressIsPublic = false, travelRadiusKm } = form.values;
  const place = useTownOf(addressText);
  const mayTravel = useFlag('mobileMode');
  const address = form.field('addressText');
  const isPublic = addressIsPublic && mode !== 'mobile';
  const modes: Option<Mode>[] = [
    { value: 'salon', label: t`Clients come to me`, hint: t`At a salon or at my home` },
    { value: 'mobile', label: t`I go to clients`, hint: t`Home visits only` },
    { value: 'both', label: t`Both` },
  ];
  const offered = modes.filter(({ value }) => mayTravel || ['salon', saved?.mode].includes(value));
  const radii = [...new Set([...RADII_KM, travelRadiusKm])].sort((a, b) => a - b);

  return (
    <Section title={t`Where you work`}>
      <Stack gap="lg">
        {offered.length > 1 && (
          <RadioGroup
            hideLabel
            label={t`Where you work`}
            options={offered}
            value={mode}
            error={form.errorOf('mode')}
            onChange={(chosen) => form.set('mode', chosen)}
          />
        )}
        <Stack gap="xs">
          <PlaceField
            withStreet
            label={mode === 'mobile' ? t`Where you set off from` : t`Your address`}
            hint={
              mode === 'mobile'
                ? t`A town or postcode is enough. Clients never see your street.`
                : isPublic
                  ? t`Street, postcode and town. Everyone can see it.`
                  : t`Street, postcode and town. A client sees the street only once you have confirmed a visit.`
            }
            {...address}
            onChangeText={(typed) => {
              address.onChangeText(typed);
              setPin(form, null);
              // The new address may be her home.
              if (addressText === saved?.addressText) form.set('addressIsPublic', false);
            }}
          />
          {place && <Pin form={form} place={place} isPublic={isPublic} />}
        </Stack>
        {mode !== 'mobile' && (
          <SwitchRow
            label={t`This is a public salon`}
            hint={t`Shows the full address on your profile. Leave it off if you work from home.`}
            value={addressIsPublic}
            onChange={(on) => form.set('addressIsPublic', on)}
          />
        )}
        {mode !== 'salon' && (
          <Select
            label={t`How far you travel`}
            hint={t`You set your travel time and fee under Booking rules.`}
            options={radii.map((km) => ({ value: km, label: t`Up to ${km} km` }))}
            value={travelRadiusKm}
            onChange={(km) => form.set('travelRadiusKm', km)}
          />
        )}
        <CurrencyField form={form} saved={saved} countryCode={place?.countryCode} />
      </Stack>
    </Section>
  );
}

function Pin({ form, place, isPublic }: { form: ProfileForm; place: Place; isPublic: boolean }) {
  const { t } = useLingui();
  return (
    <>
      <PinRow
        town={place}
        hint={
          isPublic
            ? t`Tap the map where your salon is.`
            : t`Tap the map where you are. Clients only see your area, to about a kilometre.`
        }
        value={pinOf(form)}
        onChange={(pin) => setPin(form, pin)}
      />
      {form.errorOf('lat') ? (
        <Notice tone="danger" message={t`The pin is too far from this town. Move it closer.`} />
      ) : null}
    </>
  );
}

function CurrencyField({ form, saved, countryCode }: Props & { countryCode: string | undefined }) {
  const { t } = useLingui();
  const language = useLanguage();
  const isFixed = saved?.checklist.services ?? false;
  const hasMoved = countryCode !== undefined && countryCode !== saved?.countryCode;
  const usual = hasMoved && !isFixed ? currencyOfCountry(countryCode) : saved?.currency;
  if (!usual) return null;

  const codes = isFixed ? [usual] : [...new Set([usual, 'EUR', 'USD', ...[...CURRENCIES].sort()])];
  return (
    <Select
      label={t`Currency`}
      hint={isFixed ? t`To change it, archive your services first.` : undefined}
      disabled={isFixed}
      options={codes.map((code) => ({
        value: code,
        label: joined(code, currencyName(code, language)),
      }))}
      value={form.values.currency ?? usual}
      error={form.errorOf('currency')}
      onChange={(code) => form.set('currency', code)}
    />
  );
}
