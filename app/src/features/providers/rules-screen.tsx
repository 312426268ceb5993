import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import { BookingRules, type OwnProvider } from '@tresse/contract/providers/schemas';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { SaveBar } from '@/platform/forms/save-bar';
import { useForm } from '@/platform/forms/use-form';
import { useFormat } from '@/platform/i18n/use-format';
import type { Back } from '@/ui/back-button';
import { Chip, ChipWrap } from '@/ui/chip';
import { SwitchRow } from '@/ui/choices';
import { PriceField } from '@/ui/field';
import { Labelled } from '@/ui/labelled';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { Stack } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { TimeField } from '@/ui/time-field';
import { useToast } from '@/ui/toast';

import { HomeVisitFit } from './home-visit-fit';
import { useStudioHome, WithOwnProvider } from './with-own-provider';

const NOTICE_HOURS = [2, 4, 12, 24, 48, 72, 7 * 24, 14 * 24];
const GAP = { min: 0, max: 180, step: 15 };

export function RulesScreen(): ReactNode {
  const { t } = useLingui();
  const frame = { title: t`Booking rules`, back: useStudioHome() };
  return (
    <WithOwnProvider {...frame}>
      {(provider) => <RulesForm {...frame} provider={provider} />}
    </WithOwnProvider>
  );
}

function RulesForm({ provider, ...frame }: { title: string; back: Back; provider: OwnProvider }) {
  const { t } = useLingui();
  const format = useFormat();
  const toast = useToast();
  const [save] = api.saveRules.useMutation();
  const { rules, currency, mode } = provider;
  const fee = rules.homeVisitFeeCents;
  const form = useForm({
    schema: v.object({
      ...BookingRules.entries,
      homeVisitFeeCents: v.pipe(
        v.string(),
        v.transform((typed) => typed.trim() || '0'),
        typedPrice(currency),
      ),
    }),
    defaultValues: {
      ...rules,
      homeVisitFeeCents: fee ? priceToText(fee, currency, format.language) : '',
    },
    currency,
    async onSubmit(changed) {
      await save(changed).unwrap();
      toast(t`Rules saved.`);
    },
  });
  const { values } = form;
  const noticeChoices = [...new Set([...NOTICE_HOURS, rules.noticeHours])].sort((a, b) => a - b);

  return (
    <Screen {...frame} width="form" footer={<SaveBar form={form} label={t`Save`} />}>
      <Text
        muted
      >{t`All of these are optional. They never change appointments already made.`}</Text>

      {mode !== 'salon' && (
        <Section title={t`Home visits`}>
          <Stack gap="lg">
            <Stepper
              {...GAP}
              label={t`Travel time, each way`}
              hint={t`Kept free before and after the visit, within your hours.`}
              value={values.travelMin}
              format={(minutes) => (minutes ? format.duration(minutes) : t`Not counted`)}
              onChange={(minutes) => form.set('travelMin', minutes)}
            />
            <HomeVisitFit mode={mode} />
            <PriceField
              label={t`Travel fee`}
              hint={t`Added to the price of each home visit.`}
              placeholder="0"
              currency={currency}
              {...form.field('homeVisitFeeCents')}
            />
          </Stack>
        </Section>
      )}

      <Section title={t`Your day`}>
        <Stack gap="lg">
          <Stepper
            {...GAP}
            label={t`Break after each visit`}
            hint={t`Time to tidy up and rest your hands.`}
            value={values.pauseMin}
            format={(minutes) => (minutes ? format.duration(minutes) : t`No break`)}
            onChange={(minutes) => form.set('pauseMin', minutes)}
          />
          <Stepper
            label={t`Visits a day, at most`}
            min={0}
            max={20}
            value={values.dailyCap ?? 0}
            format={(cap) => (cap ? String(cap) : t`No limit`)}
            onChange={(cap) => form.set('dailyCap', cap || null)}
          />
          <FixedStarts
            times={values.fixedStarts}
            error={form.errorOf('fixedStarts')}
            onChange={(times) => form.set('fixedStarts', times)}
          />
        </Stack>
      </Section>

      <Section title={t`Requests`}>
        <Select
          label={t`Notice you need`}
          hint={t`Nobody can book at shorter notice.`}
          options={noticeChoices.map((hours) => ({ value: hours, label: noticeInWords(hours) }))}
          value={values.noticeHours}
          onChange={(hours) => form.set('noticeHours', hours)}
        />
        <SwitchRow
          label={t`Auto-confirm returning clients`}
          hint={t`Clients you’ve seen before don’t have to wait for your answer.`}
          value={values.confirmsReturningClients}
          onChange={(on) => form.set('confirmsReturningClients', on)}
        />
      </Section>
    </Screen>
  );
}

function noticeInWords(hours: number): string {
  const days = hours / 24;
  return Number.isInteger(days)
    ? plural(days, { one: '# day', other: '# days' })
    : plural(hours, { one: '# hour', other: '# hours' });
}

interface FixedStartsProps {
  times: string[];
  error: string | undefined;
  onChange: (times: string[]) => void;
}

function FixedStarts({ times, error, onChange }: FixedStartsProps) {
  const { t } = useLingui();
  const hint =
    times.length > 0
      ? t`Visits start at these times only, where your hours allow.`
      : t`Visits can start on any quarter hour. Fixed times stop one midday booking from splitting your day.`;
  return (
    <Labelled label={t`Fixed start times`} hint={hint} error={error}>
      {times.length > 0 && (
        <ChipWrap>
          {times.map((time) => (
            <Chip
              key={time}
              label={time}
              accessibilityLabel={t`Remove ${time}`}
              trailingIcon={X}
              onPress={() => onChange(times.filter((other) => other !== time))}
            />
          ))}
        </ChipWrap>
      )}
      <TimeField
        hideLabel
        label={t`Add a start time`}
        placeholder={t`Add a start time`}
        value={null}
        onChange={(time) => onChange([...new Set([...times, time])].sort())}
      />
    </Labelled>
  );
}
