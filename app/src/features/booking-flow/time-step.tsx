import { useLingui } from '@lingui/react/macro';
import { variantName } from '@tresse/contract/services/quote';
import { useFocusEffect } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback } from 'react';

import { WaitForDay } from '@/features/waitlist/wait-for-day';
import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { RadioChips } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { joined } from '@/ui/joined';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { ExtraServices } from './extra-services';
import { SlotPicker } from './slot-picker';
import { StepScreen } from './step-screen';
import { type Chosen, hasOptions } from './use-choices';
import { useRemoveFirst } from './use-remove-first';

interface TimeStepProps {
  choices: Chosen;
  /** Why the time just sent was refused. Another then takes its place on this same screen. */
  lost: string | undefined;
}

export function TimeStep({ choices, lost }: TimeStepProps): ReactNode {
  const { t } = useLingui();
  const { stylist, chosen, linkWith } = choices;
  const query = api.getSlots.useQuery(
    { id: stylist.id, ...chosen.visit },
    { refetchOnMountOrArgChange: true },
  );
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const pick = lost ? choices.set : choices.advance;
  const { extraIds } = chosen.visit;
  const setExtras = (ids: string[]) =>
    choices.set({ extraIds: ids.join() || undefined, step: 'time' });
  const otherwise =
    extraIds.length > 0
      ? { label: t`Remove the last service`, onPress: () => setExtras(extraIds.slice(0, -1)) }
      : { label: t`Find a stylist`, href: '/' };

  return (
    <StepScreen
      choices={choices}
      step={2}
      title={t`Choose a time`}
      back={hasOptions(chosen.service) ? linkWith({ step: undefined }) : undefined}
    >
      {lost ? <Notice tone="danger" message={lost} /> : null}
      <FirstService choices={choices} />
      <Stack style={{ marginVertical: -space.md }}>
        <ExtraServices
          services={stylist.services}
          currency={stylist.currency}
          extras={chosen.quoted.extras}
          onAdd={(id) => setExtras([...extraIds, id])}
          onRemove={(index) => setExtras(extraIds.filter((_, at) => at !== index))}
        />
      </Stack>
      <Where choices={choices} />
      <QueryView
        query={query}
        failed={t`Could not load the available times`}
        empty={null}
        loading={
          <>
            <Skeleton height={space.huge + space.lg} shape="control" />
            <SkeletonRows />
          </>
        }
      >
        {(slots) => (
          <SlotPicker
            slots={slots}
            firstDate={choices.date}
            onDateChange={(date) => choices.set({ date, step: 'time' })}
            durationMin={chosen.quoted.durationMin}
            onChange={(startAt) => pick({ startAt, step: 'time' })}
            otherwise={otherwise}
            renderFullDay={(date) => (
              <WaitForDay
                request={{ ...chosen.visit, date }}
                here={linkWith({ date, step: 'time' })}
              />
            )}
          />
        )}
      </QueryView>
    </StepScreen>
  );
}

/** "Book again" and the waitlist open this step directly, so it says what is being booked. */
function FirstService({ choices }: { choices: Chosen }) {
  const { t } = useLingui();
  const { cramped } = useBreakpoint();
  const remove = useRemoveFirst(choices);
  const { service, quoted } = choices.chosen;
  if (!hasOptions(service) && !remove) return null;

  const { variant, addOns } = quoted;
  const serviceName = service.name;
  const names = [...(variant ? [variantName(variant)] : []), ...addOns.map(({ name }) => name)];
  return (
    <Row
      wrap={cramped}
      justify="space-between"
      style={{ columnGap: space.lg, marginTop: -space.xs, marginBottom: -space.lg }}
    >
      <Text variant="small" strong>
        {joined(serviceName, ...names)}
      </Text>
      <Row style={{ flexShrink: 0, marginLeft: -space.md, marginRight: remove ? 0 : -space.md }}>
        {hasOptions(service) && (
          <Button
            variant="quiet"
            compact
            label={t`Change`}
            accessibilityLabel={t`Change the options`}
            onPress={() => choices.advance({ step: undefined })}
          />
        )}
        {remove && (
          <IconButton icon={X} color="inkMuted" label={t`Remove ${serviceName}`} onPress={remove} />
        )}
      </Row>
    </Row>
  );
}

/** Asked with the time, since the stylist's journey takes some of her free times away. */
function Where({ choices: { stylist, places, chosen, set } }: { choices: Chosen }) {
  const { t } = useLingui();
  const format = useFormat();
  if (!places.includes('client')) return null;

  const { town, travelRadiusKm: km, homeVisitFeeCents } = stylist;
  const fee = format.price(homeVisitFeeCents, stylist.currency);
  const reach =
    homeVisitFeeCents > 0
      ? t`Up to ${km} km from ${town}. The total includes a travel fee of ${fee}.`
      : t`Up to ${km} km from ${town}, with no travel fee.`;
  const looks = {
    salon: { label: t`At the stylist’s`, icon: Store },
    client: { label: t`At my home`, icon: House },
  };
  return (
    <RadioChips
      hideLabel
      label={t`Where?`}
      hint={chosen.visit.place === 'client' ? reach : undefined}
      options={places.map((value) => ({ value, ...looks[value] }))}
      value={chosen.visit.place}
      onChange={(place) => set({ place })}
    />
  );
}
