import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useHasBlocked } from '@/features/blocks/use-has-blocked';
import { RoleGate } from '@/features/navigation/role-gate';
import { StylistGone } from '@/features/profile/stylist-gone';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { useFormat } from '@/platform/i18n/use-format';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Loading, SkeletonRows } from '@/ui/skeleton';

import { BlockedStylist } from './blocked-stylist';
import { ConfirmStep } from './confirm-step';
import { OptionsStep } from './options-step';
import { ServiceStep } from './service-step';
import { TimeStep } from './time-step';
import { hasOptions, useChoices } from './use-choices';
import { useRecall } from './use-recall';
import type { RequestProps } from './use-request';

export function BookingFlowScreen(): ReactNode {
  const { t } = useLingui();
  const { providerId, again } = useLocalSearchParams<{ providerId: string; again?: string }>();
  const query = api.getProvider.useQuery({ id: providerId });
  const gone = errorCodeOf(query.error) === 'not_found';
  if (query.currentData && !gone) {
    const flow = <Flow stylist={query.currentData} reloadMenu={query.refetch} />;
    return again ? <RoleGate access="client">{flow}</RoleGate> : flow;
  }
  return (
    <Screen title={t`Book`} back="/">
      {gone ? (
        <StylistGone />
      ) : (
        <Waiting query={query} loading={<SkeletonRows />} failed={t`Could not load the services`} />
      )}
    </Screen>
  );
}

function Flow({
  stylist,
  reloadMenu,
}: { stylist: ProviderProfile } & Pick<RequestProps, 'reloadMenu'>) {
  const { t } = useLingui();
  const format = useFormat();
  const choices = useChoices(stylist);
  const recalling = useRecall(choices);
  const hasBlocked = useHasBlocked(stylist.id);
  const [lost, setLost] = useState<string>();
  const { chosen, lapsed, params, startAt } = choices;

  if (hasBlocked) return <BlockedStylist stylist={stylist} />;
  if (recalling) {
    return (
      <Screen title={t`Book`} back={`/stylists/${stylist.id}`}>
        <Loading>
          <SkeletonRows />
        </Loading>
      </Screen>
    );
  }
  if (!chosen) return <ServiceStep choices={choices} />;

  const step = { ...choices, chosen };
  const unsettled = hasOptions(chosen.service) && params.step !== 'time';
  if (unsettled || lapsed || chosen.quoted.needsVariant) return <OptionsStep choices={step} />;
  if (!startAt) return <TimeStep choices={step} lost={lost} />;
  return (
    <ConfirmStep
      choices={step}
      startAt={startAt}
      reloadMenu={reloadMenu}
      onTimeLost={(reason) => {
        setLost(reason);
        choices.set({ startAt: undefined, date: format.localDate(startAt) });
      }}
    />
  );
}
