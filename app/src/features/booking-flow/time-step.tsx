import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useCallback } from 'react';

import { WaitForDay } from '@/features/waitlist/wait-for-day';
import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { RadioChips } from '@/ui/chip';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import { ExtraServices } from './extra-services';
import { FirstService } from './first-service';
import { SlotPicker } from './slot-picker';
import { StepScreen } from './step-screen';
import { useRememberForBack } from './use-carried-back';
import { type Chosen, hasOptions } from './use-choices';
import { useVisitServices } from './use-visit-services';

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
  const { variantId, addOnIds, extraIds, place, date } = choices.params;
  // If the service that is now first has no options to return to, Back shows the menu.
  const serviceId = hasOptions(chosen.service) ? chosen.service.id : undefined;
  useRememberForBack({ serviceId, variantId, addOnIds, extraIds, place, date, step: 'options' });
  const pick = lost ? choices.set : choices.advance;
  const services = useVisitServices(choices);
  const last = services.extras.length - 1;
  const otherwise =
    last >= 0
      ? { label: t`Remove the last service`, onPress: () => services.removeExtra(last) }
      : { label: t`Find a stylist`, href: '/' };

  return (
    <StepScreen
      choices={choices}
      step={2}
      title={t`Choose a time`}
      back={hasOptions(chosen.service) ? linkWith({ step: 'options' }) : undefined}
    >
      {lost ? <Notice tone="danger" message={lost} /> : null}
      <Stack style={{ marginVertical: -space.md }}>
        <FirstService choices={choices} services={services} />
        <ExtraServices
          services={stylist.services}
          currency={stylist.currency}
          extras={services.extras}
          onAdd={services.addExtra}
          onRemove={services.removeExtra}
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
            noRoom={
              last >= 0
                ? t`There is no room for these services together. There may be if you book them separately.`
                : undefined
            }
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
