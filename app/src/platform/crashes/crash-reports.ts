import { useEffect } from 'react';

import { useConfig } from '../public-config';

let reporter: Promise<(error: unknown) => void> | undefined;

/** Starts Sentry if the server names a DSN. Otherwise its code is never loaded. */
export function useCrashReports(): void {
  const dsn = useConfig()?.sentryDsn;
  useEffect(() => {
    if (dsn)
      reporter ??= import('./sentry').then(
        ({ startSentry }) => startSentry(dsn),
        () => console.error,
      );
  }, [dsn]);
}

export function reportCrash(error: unknown): void {
  void reporter?.then((report) => {
    report(error);
  });
}
