import * as Sentry from '@sentry/react-native';

/** Errors only. Breadcrumbs and addresses are dropped: they can hold a sign-in link or a street. */
export function startSentry(dsn: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...event, request: undefined }),
  });
  return (error) => Sentry.captureException(error);
}
