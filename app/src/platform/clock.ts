import { MINUTE } from '@tresse/contract/durations';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export const currentTime = (): number => Date.now();

/** The time in epoch milliseconds, renewed at this interval and whenever the app comes back. */
export function useNow(interval = MINUTE): number {
  const [now, setNow] = useState(currentTime);
  useEffect(() => {
    const tick = () => {
      setNow(currentTime());
    };
    const timer = setInterval(tick, interval);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [interval]);
  return now;
}
