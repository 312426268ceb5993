import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { floored } from '@tresse/contract/bookings/as-booked';
import { MAX_ENTERED_MINUTES } from '@tresse/contract/bookings/schemas';
import { extrasNamed, variantName } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import type { ReactNode } from 'react';

import { EarlierAddresses } from '@/features/booking-flow/earlier-addresses';
import { ExtraServices } from '@/features/booking-flow/extra-services';
import { useNotedAddresses } from '@/features/clients/use-noted-addresses';
import { useFormat } from '@/platform/i18n/use-format';
import { CheckChips, RadioChips } from '@/ui/chip';
import { Field, PriceField } from '@/ui/field';
import { joined } from '@/ui/joined';
import { SideBySide } from '@/ui/panes';
import { Select } from '@/ui/select';
import { Stack } from '@/ui/stack';
import { DurationField } from '@/ui/time-field';

import { type Choices, lacksOption, type Places, type VisitForm } from './entry-form';
import { type Menu, requoted } from './entry-menu';
import { LastTime } from './last-time';

interface Props {
  form: VisitForm;
  menu: Menu;
  places: Places;
  /** Whose earlier visits may save her some typing. */
  bookEntryId?: string;
}

/** What she will do, and where. Each choice fills in the price and duration from her menu. */
export function EntryService({ form, menu, places, bookEntryId }: Props): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { values } = form;
  const { services, currency } = menu;
  const service = services.find(({ id }) => id === values.serviceId);
  const longest = format.duration(MAX_ENTERED_MINUTES);
  const noted = useNotedAddresses(values.place === 'client' ? bookEntryId : undefined);

  function choose(change: Partial<Choices>) {
    const changed = {
      ...change,
      ...requoted(menu, values, { ...values, ...change }, format.language),
    };
    for (const name of Object.keys(changed) as (keyof typeof changed)[]) {
      form.set(name, changed[name]);
    }
  }
  const figures = ({ priceCents, durationMin }: Pick<Service, 'priceCents' | 'durationMin'>) =>
    joined(format.price(priceCents, currency), format.duration(durationMin));

  return (
    <Stack gap="lg">
      {bookEntryId && (!service || lacksOption(services, values)) ? (
        <LastTime
          {...{ bookEntryId, menu, places }}
          serviceId={values.serviceId}
          onChoose={choose}
        />
      ) : null}
      <Select
        label={t`Service`}
        options={services.map((it) => ({
          value: it.id,
          label: it.name,
          hint:
            it.variants.length > 0
              ? plural(it.variants.length, { one: '# option', other: '# options' })
              : figures(floored(it)),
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
            hint: figures(floored(it)),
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
          services={menu.active}
          currency={currency}
          extras={values.extras.flatMap(({ id, forName }) =>
            extrasNamed([id], menu.extras).map((extra) => ({ ...extra, forName })),
          )}
          onAdd={(id) => choose({ extras: [...values.extras, { id, forName: '' }] })}
          onRemove={(index) => choose({ extras: values.extras.filter((_, at) => at !== index) })}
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
          noted={noted}
          onChoose={(text) => form.set('addressText', text)}
        />
      )}
      {service && (
        <SideBySide>
          <DurationField
            label={t`Duration`}
            max={MAX_ENTERED_MINUTES}
            value={values.durationMin}
            error={form.errorOf('durationMin') && t`A visit can last ${longest} at most.`}
            onChange={(minutes) => form.set('durationMin', minutes)}
          />

          <PriceField label={t`Price`} currency={currency} {...form.field('priceCents')} />
        </SideBySide>
      )}
    </Stack>
  );
}
