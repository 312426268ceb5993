import { useLingui } from '@lingui/react/macro';
import type { OwnProvider } from '@tresse/contract/providers/schemas';
import { MAX_SERVICE_TEXT_LENGTH, type Service } from '@tresse/contract/services/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';

import { WithOwnProvider } from '@/features/providers/with-own-provider';
import { useSkillOptions } from '@/features/providers/skills';
import { api } from '@/platform/api/api';
import { SaveBar } from '@/platform/forms/save-bar';
import { useForm } from '@/platform/forms/use-form';
import { useFormat } from '@/platform/i18n/use-format';
import { newId } from '@/platform/ids';
import { RadioChips } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { useToast } from '@/ui/toast';

import { AddOns } from './add-ons';
import { ArchiveCard } from './archive-card';
import { BeforeAndAfter } from './before-and-after';
import { Prices } from './prices';
import { blankService, serviceSchema, valuesOf } from './service-form';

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
  const [chosenId] = useState(newId);
  const [add] = api.addService.useMutation();
  const [save] = api.saveService.useMutation();
  const [defaultValues] = useState(() =>
    service ? valuesOf(service, currency, language) : blankService(skills[0] ?? 'braids'),
  );
  // Fixed on opening, so that the button stays where it was pressed.
  const [wasArchived] = useState(service?.active === false);
  const form = useForm({
    schema: serviceSchema(currency),
    defaultValues,
    currency,
    async onSubmit(draft) {
      await (service ? save({ ...draft, id: service.id }) : add({ ...draft, chosenId })).unwrap();
      toast(t`Service saved.`);
      router.dismissTo(MENU);
    },
  });

  return (
    <Screen title={title} back={MENU} footer={<SaveBar form={form} label={t`Save`} />}>
      {service && wasArchived && <ArchiveCard service={service} />}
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
        limit={MAX_SERVICE_TEXT_LENGTH}
        {...form.field('description')}
      />
      <BeforeAndAfter form={form} />
      {service && !wasArchived && <ArchiveCard service={service} />}
    </Screen>
  );
}
