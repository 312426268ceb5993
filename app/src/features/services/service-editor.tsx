import { useLingui } from '@lingui/react/macro';
import type { OwnProvider } from '@tresse/contract/providers/schemas';
import type { Service } from '@tresse/contract/services/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';

import { WithOwnProvider } from '@/features/providers/with-own-provider';
import { useSkillOptions } from '@/features/providers/skills';
import { api } from '@/platform/api/api';
import { SaveBar } from '@/platform/forms/save-bar';
import { type Form, useForm } from '@/platform/forms/use-form';
import { useFormat } from '@/platform/i18n/use-format';
import { RadioChips } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Field, PriceField } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { SideBySide } from '@/ui/panes';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { DurationField } from '@/ui/time-field';
import { useToast } from '@/ui/toast';

import { AddOns } from './add-ons';
import { ArchiveButton } from './archive-button';
import { BeforeAndAfter } from './before-and-after';
import { useFit } from './fit';
import {
  blankService,
  type Pricing,
  serviceSchema,
  type ServiceValues,
  valuesOf,
} from './service-form';
import { VariantGrid } from './variant-grid';

const MENU = '/studio/services';

export function ServiceEditor(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === 'new';
  const menu = api.listServices.useQuery();
  const service = menu.data?.items.find((item) => item.id === id);
  const title = isNew ? t`New service` : t`Edit the service`;

  if (!isNew && !service) {
    return (
      <Screen title={title} back={MENU}>
        <QueryView
          query={menu}
          loading={<SkeletonRows />}
          failed={t`Could not load your services`}
          empty={null}
        >
          {() => (
            <EmptyState
              icon={Scissors}
              title={t`This service is not on your menu`}
              action={{ label: t`See my services`, href: MENU, replace: true }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <WithOwnProvider title={title} back={MENU}>
      {(provider) => <ServiceForm key={id} {...{ title, provider, service }} />}
    </WithOwnProvider>
  );
}

interface ServiceFormProps {
  title: string;
  provider: OwnProvider;
  service: Service | undefined;
}

function ServiceForm({ title, provider, service }: ServiceFormProps) {
  const { t } = useLingui();
  const { language } = useFormat();
  const { currency, skills } = provider;
  const toast = useToast();
  const skillOptions = useSkillOptions();
  const [add] = api.addService.useMutation();
  const [save] = api.saveService.useMutation();
  const [defaultValues] = useState(() =>
    service ? valuesOf(service, currency, language) : blankService(skills[0] ?? 'braids'),
  );
  const form = useForm({
    schema: serviceSchema(currency),
    defaultValues,
    currency,
    async onSubmit(draft) {
      await (service ? save({ ...draft, id: service.id }) : add(draft)).unwrap();
      toast(t`Service saved`);
      router.dismissTo(MENU);
    },
  });

  return (
    <Screen title={title} back={MENU} footer={<SaveBar form={form} label={t`Save`} />}>
      <Stack gap="lg">
        <Field label={t`Name of the service`} {...form.field('name')} />
        <RadioChips
          label={t`Speciality`}
          options={skillOptions}
          value={form.values.skill}
          onChange={(skill) => form.set('skill', skill)}
        />
      </Stack>
      <Prices form={form} currency={currency} />
      <AddOns form={form} currency={currency} />
      <Field
        label={t`Description (optional)`}
        multiline
        limit={500}
        {...form.field('description')}
      />
      <BeforeAndAfter form={form} />
      {service && <ArchiveButton service={service} />}
    </Screen>
  );
}

function Prices({ form, currency }: { form: Form<ServiceValues>; currency: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const { longestVisitMin = 0, misfitOf } = useFit();
  const { pricing, rows, durationMin } = form.values;
  const offered = rows
    .flatMap(({ cells }) => (pricing === 'grid' ? cells : cells.slice(0, 1)))
    .filter(({ priceCents }) => priceCents.trim() !== '');
  const misfit = misfitOf(
    pricing === 'single' ? [durationMin] : offered.map((cell) => cell.durationMin),
  );
  const longest = format.duration(longestVisitMin);

  return (
    <Section title={t`Price and duration`}>
      <RadioChips<Pricing>
        hideLabel
        label={t`How it is priced`}
        options={[
          { value: 'single', label: t`One price` },
          { value: 'list', label: t`By option` },
          { value: 'grid', label: t`By size and length` },
        ]}
        value={pricing}
        onChange={(chosen) => form.set('pricing', chosen)}
      />
      {pricing === 'single' ? (
        <SideBySide>
          <PriceField label={t`Price`} currency={currency} {...form.field('priceCents')} />

          <DurationField
            label={t`Duration`}
            value={durationMin}
            onChange={(minutes) => form.set('durationMin', minutes)}
          />
        </SideBySide>
      ) : (
        <VariantGrid form={form} currency={currency} />
      )}
      {misfit && (
        <Notice
          tone="caution"
          title={misfit === 'all' ? t`Too long for your hours` : t`Some options are too long`}
          message={t`Your hours leave room for ${longest} at most, so nobody can book a longer visit.`}
          action={{ label: t`Change my hours`, href: '/studio/hours' }}
        />
      )}
    </Section>
  );
}
