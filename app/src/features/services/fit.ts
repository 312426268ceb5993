import { api } from '@/platform/api/api';

/** How many of a service's durations are too long for any stretch of her hours. */
export type Misfit = 'all' | 'some' | null;

/** `longestVisitMin` is undefined until known, and 0 while she has no hours, which is told apart. */
export function useFit(): {
  longestVisitMin: number | undefined;
  misfitOf: (durations: number[]) => Misfit;
} {
  const longestVisitMin = api.getHours.useQuery().data?.longestVisitMin;
  return {
    longestVisitMin,
    misfitOf(durations) {
      const tooLong = durations.filter((minutes) => longestVisitMin && minutes > longestVisitMin);
      if (tooLong.length === 0) return null;
      return tooLong.length === durations.length ? 'all' : 'some';
    },
  };
}
