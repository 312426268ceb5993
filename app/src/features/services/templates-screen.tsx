import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import { SKILLS } from '@tresse/contract/primitives';
import type { OwnProvider } from '@tresse/contract/providers/schemas';
import { Duration } from '@tresse/contract/services/schemas';
import {
  draftFromTemplate,
  TEMPLATE_KEYS,
  type TemplateKey,
  TEMPLATES,
} from '@tresse/contract/services/templates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { useSkillNames } from '@/features/providers/skills';
import { WithOwnProvider } from '@/features/providers/with-own-provider';
import { api } from '@/platform/api/api';
import { SaveBar } from '@/platform/forms/save-bar';
import { type Form, useForm } from '@/platform/forms/use-form';
import { useFormat } from '@/platform/i18n/use-format';
import { newId } from '@/platform/ids';
import { CheckRow } from '@/ui/choices';
import { Ruled } from '@/ui/divider';
import { PriceField } from '@/ui/field';
import { SideBySide } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { DurationField } from '@/ui/time-field';
import { useToast } from '@/ui/toast';
import { space } from '@/ui/tokens';

const MENU = '/studio/services';

interface Values {
  picks: { key: TemplateKey; priceCents: string; durationMin: number }[];
}

export function TemplatesScreen(): ReactNode {
  const { t } = useLingui();
  const title = t`Templates`;
  return (
    <WithOwnProvider title={title} back={MENU}>
      {(provider) => <Picker title={title} provider={provider} />}
    </WithOwnProvider>
  );
}

function Picker({ title, provider }: { title: string; provider: OwnProvider }) {
  const { t } = useLingui();
  const { language } = useFormat();
  const { currency, skills } = provider;
  const toast = useToast();
  const skillNames = useSkillNames();
  const [ids] = useState(() => new Map(TEMPLATE_KEYS.map((key) => [key, newId()])));
  const [add] = api.addServices.useMutation();
  const onMenu = api.listServices.useQuery().data?.items.filter(({ active }) => active) ?? [];

  const form = useForm({
    schema: v.object({
      picks: v.array(
        v.object({
          key: v.picklist(TEMPLATE_KEYS),
          priceCents: typedPrice(currency),
          durationMin: Duration,
        }),
      ),
    }),
    defaultValues: { picks: [] },
    currency,
    async onSubmit({ picks }) {
      const services = picks.map(({ key, priceCents, durationMin }) => ({
        ...draftFromTemplate(key, language, { priceCents, currency }),
        durationMin,
        chosenId: ids.get(key),
      }));
      await add({ services }).unwrap();
      toast(plural(services.length, { one: '# service added.', other: '# services added.' }));
      router.dismissTo(MENU);
    },
  });
  const count = form.values.picks.length;
  const label = count
    ? plural(count, { one: 'Add # service', other: 'Add # services' })
    : t`Add to my menu`;

  return (
    <Screen
      title={title}
      back={MENU}
      footer={<SaveBar form={form} label={label} disabled={count === 0} />}
    >
      <Text muted>
        {t`Tick what you do and set your prices. Usual add-ons and preparation come with each style, and you can change everything afterwards.`}
      </Text>
      {[...new Set([...skills, ...SKILLS])].map((skill) => (
        <Section key={skill} title={skillNames[skill]}>
          <Ruled>
            {TEMPLATE_KEYS.filter((key) => TEMPLATES[key].skill === skill).map((key) => (
              <TemplateRow
                key={key}
                {...{ form, currency }}
                templateKey={key}
                isOnMenu={onMenu.some(({ name }) => TEMPLATES[key].name.some((it) => it === name))}
              />
            ))}
          </Ruled>
        </Section>
      ))}
    </Screen>
  );
}

interface TemplateRowProps {
  form: Form<Values>;
  currency: string;
  templateKey: TemplateKey;
  isOnMenu: boolean;
}

function TemplateRow({ form, currency, templateKey: key, isOnMenu }: TemplateRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { picks } = form.values;
  const index = picks.findIndex((pick) => pick.key === key);
  const pick = picks[index];
  const { name, priceCents, durationMin, variants } = draftFromTemplate(key, format.language);
  // The suggested prices are French ones, and would mislead in another currency.
  const suggests = currency === 'EUR';
  const price = format.price(priceCents, currency);
  const isGrid = variants.length > 0;
  const summary = isGrid
    ? plural(variants.length, { one: '# option', other: '# options' })
    : format.duration(pick?.durationMin ?? durationMin);

  function toggle(ticked: boolean) {
    const typed = suggests ? priceToText(priceCents, currency, format.language) : '';
    const others = picks.filter((other) => other.key !== key);
    form.set('picks', ticked ? [...others, { key, priceCents: typed, durationMin }] : others);
  }

  return (
    <Stack>
      <CheckRow
        label={name}
        hint={isOnMenu ? t`Already on your menu` : summary}
        detail={suggests && !pick && !isOnMenu ? (isGrid ? t`From ${price}` : price) : undefined}
        value={Boolean(pick)}
        onChange={toggle}
      />
      {pick && (
        <Stack style={{ paddingBottom: space.md }}>
          <SideBySide>
            <PriceField
              hideLabel
              label={t`Price: ${name}`}
              placeholder={t`Price`}
              hint={
                isGrid ? t`Your lowest price. The other options follow in proportion.` : undefined
              }
              currency={currency}
              {...form.field(`picks.${index}.priceCents`)}
            />
            {!isGrid && (
              <DurationField
                hideLabel
                label={t`Duration: ${name}`}
                value={pick.durationMin}
                onChange={(minutes) => form.set(`picks.${index}.durationMin`, minutes)}
              />
            )}
          </SideBySide>
        </Stack>
      )}
    </Stack>
  );
}
