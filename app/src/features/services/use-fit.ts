import { useLingui } from '@lingui/react/macro';

import { api } from '@/platform/api/api';

interface Fit {
  /** Undefined until known, and 0 while she has no hours. */
  longestVisitMin: number | undefined;
  /** The warning for options that are too long for any stretch of her hours. */
  misfitOf: (options: { durationMin: number }[]) => string | undefined;
}

export function useFit(): Fit {
  const { t } = useLingui();
  const longestVisitMin = api.getHours.useQuery().data?.longestVisitMin;
  return {
    longestVisitMin,
    misfitOf(options) {
      if (!longestVisitMin) return undefined;
      const tooLong = options.filter(({ durationMin }) => durationMin > longestVisitMin).length;
      if (tooLong === 0) return undefined;
      return tooLong === options.length ? t`Too long for your hours` : t`Some options are too long`;
    },
  };
}
