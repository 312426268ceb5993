import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MAX_ENTERED_MINUTES } from '@tresse/contract/bookings/schemas';
import type { VisitPlace } from '@tresse/contract/providers/places-offered';
import { extrasNamed, variantName } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import type { ReactNode } from 'react';

import { EarlierAddresses } from '@/features/booking-flow/earlier-addresses';
import { ExtraServices } from '@/features/booking-flow/extra-services';
import { inEveryPlace, without } from '@/features/booking-flow/for-whom';
import { useFormat } from '@/platform/i18n/use-format';
import { CheckChips, RadioChips } from '@/ui/chip';
import { Field, PriceField } from '@/ui/field';
import { SideBySide } from '@/ui/panes';
import { Select } from '@/ui/select';
import { Stack } from '@/ui/stack';
import { DurationField } from '@/ui/time-field';

import { type Choices, requoted, stillOffered, type Terms, type VisitForm } from './entry-form';
import { LastTime } from './last-time';

interface Props {
  form: VisitForm;
  services: Service[];
  terms: Terms;
  places: readonly VisitPlace[];
  /** Whose earlier visits may save her some typing. */
  bookEntryId?: string;
}

/** What she will do, and where. Each choice fills in the price and duration from her menu. */
export function EntryService({ form, services, terms, places, bookEntryId }: Props): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { values } = form;
  const { currency } = terms;
  const service = services.find(({ id }) => id === values.serviceId);
  const extras = extrasNamed(values.extraIds, services);
  const isUndecided = !service || (service.variants.length > 0 && !values.variantId);

  function choose(change: Partial<Choices>) {
    const choices = { ...values, ...change };
    const offered = stillOffered(services, choices);
    const changed = {
      ...change,
      ...offered,
      ...requoted(values, { ...choices, ...offered }, services, terms, format.language),
    };
    for (const name of Object.keys(changed) as (keyof typeof changed)[]) {
      form.set(name, changed[name]);
    }
  }
  const figures = ({ priceCents, durationMin }: Pick<Service, 'priceCents' | 'durationMin'>) =>
    `${format.price(priceCents, currency)} · ${format.duration(durationMin)}`;

  return (
    <Stack gap="lg">
      {bookEntryId && isUndecided ? (
        <LastTime {...{ bookEntryId, services }} serviceId={values.serviceId} onChoose={choose} />
      ) : null}
      <Select
        label={t`Service`}
        options={services.map((it) => ({
          value: it.id,
          label: it.name,
          hint:
            it.variants.length > 0
              ? plural(it.variants.length, { one: '# option', other: '# options' })
              : figures(it),
        }))}
        value={values.serviceId}
        error={form.errorOf('serviceId')}
        onChange={(serviceId) => choose({ serviceId, variantId: null, addOnIds: [] })}
      />
      {service && service.variants.length > 0 && (
        <Select
          label={t`Option`}
          options={service.variants.map((it) => ({
            value: it.id,
            label: variantName(it),
            hint: figures(it),
          }))}
          value={values.variantId}
          error={form.errorOf('variantId')}
          onChange={(variantId) => choose({ variantId })}
        />
      )}
      {service && service.addOns.length > 0 && (
        <CheckChips
          label={t`Add-ons`}
          options={service.addOns.map(({ id, name, priceCents }) => ({
            value: id,
            label: `${name} +${format.price(priceCents, currency)}`,
          }))}
          value={values.addOnIds}
          onChange={(addOnIds) => choose({ addOnIds })}
        />
      )}
      {service && (
        <ExtraServices
          {...{ services, currency }}
          extras={extras}
          onAdd={(id) => choose({ extraIds: [...values.extraIds, id] })}
          onRemove={(index) => {
            choose({ extraIds: without(extras, index).map(({ id }) => id) });
            form.set('extraForNames', inEveryPlace(without(values.extraForNames, index)));
          }}
        />
      )}
      {places.length > 1 && (
        <RadioChips
          label={t`Where`}
          options={[
            { value: 'salon' as const, label: t`At my place` },
            { value: 'client' as const, label: t`At the client’s` },
          ]}
          value={values.place}
          onChange={(place) => choose({ place })}
        />
      )}
      {values.place === 'client' && (
        <Field label={t`Address (optional)`} {...form.field('addressText')} />
      )}
      {values.place === 'client' && !values.addressText && (
        <EarlierAddresses
          bookEntryId={bookEntryId}
          onChoose={(text) => form.set('addressText', text)}
        />
      )}
      {service && (
        <SideBySide>
          <DurationField
            label={t`Duration`}
            max={MAX_ENTERED_MINUTES}
            value={values.durationMin}
            error={form.errorOf('durationMin')}
            onChange={(minutes) => form.set('durationMin', minutes)}
          />

          <PriceField label={t`Price`} currency={currency} {...form.field('priceCents')} />
        </SideBySide>
      )}
    </Stack>
  );
}
