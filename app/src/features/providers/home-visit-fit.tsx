import { useLingui } from '@lingui/react/macro';
import type { Mode } from '@tresse/contract/providers/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { Notice } from '@/ui/notice';

/** Warns when her journeys, with her saved hours and rules, keep services from being booked at home. */
export function HomeVisitFit({ mode }: { mode: Mode }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { data: hours } = api.getHours.useQuery();
  const { longestVisitMin = 0, longestHomeVisitMin: room = 0 } = hours ?? {};
  const options = (api.listServices.useQuery().data?.items ?? [])
    .filter(({ active }) => active)
    .flatMap((service) => [service, ...service.variants]);
  // Her menu points out what is too long for her own place as well.
  const elsewhere = mode === 'mobile' && hours?.hours.length ? Infinity : longestVisitMin;
  if (!options.some(({ durationMin }) => room < durationMin && durationMin <= elsewhere))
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
