import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { Notice } from '@/ui/notice';

/** Warns when her journeys, with her saved hours and rules, keep services from being booked at home. */
export function HomeVisitFit(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { longestVisitMin = 0, longestHomeVisitMin: room = 0 } = api.getHours.useQuery().data ?? {};
  const options = (api.listServices.useQuery().data?.items ?? [])
    .filter(({ active }) => active)
    .flatMap((service) => [service, ...service.variants]);
  if (!options.some(({ durationMin }) => room < durationMin && durationMin <= longestVisitMin))
    return null;

  const longest = format.duration(room);
  return (
    <Notice
      tone="caution"
      title={
        room > 0 ? t`A home visit can last ${longest} at most` : t`Nobody can book a home visit`
      }
      message={t`Both journeys must fit in your hours. Open earlier, close later, or change your fixed start times.`}
      action={{ label: t`Change my hours`, href: '/studio/hours' }}
    />
  );
}
