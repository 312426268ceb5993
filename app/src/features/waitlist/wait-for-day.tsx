import { useLingui } from '@lingui/react/macro';
import { termsOf } from '@tresse/contract/bookings/as-booked';
import type { WaitRequest } from '@tresse/contract/waitlist/schemas';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useOnceSignedIn } from '@/features/auth/use-once-signed-in';
import { useCanBook } from '@/features/profile/booking-link';
import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { useMe } from '@/platform/session/session';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { useLeaveWaitlist } from './use-leave-waitlist';

interface WaitForDayProps {
  request: WaitRequest;
  /** Where to come back to after signing in. */
  here: string;
}

const keyOf = (wait: WaitRequest) => `${wait.date} ${termsOf(wait)}`;

/** Joins or leaves the waitlist of a full day. */
export function WaitForDay({ request, here }: WaitForDayProps): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const disabled = !useOnline() && t`You need to be online to use the waitlist.`;
  const waits = api.listWaits.useQuery(undefined, { skip: useMe()?.role !== 'client' });
  const [joinWaitlist, { isLoading, isSuccess }] = api.joinWaitlist.useMutation();
  const leave = useLeaveWaitlist();
  const wait = waits.data?.items.find((item) => keyOf(item) === keyOf(request));
  const isReadingBack = isSuccess && !wait && waits.isFetching;
  const join = useOnceSignedIn(
    `wait ${keyOf(request)}`,
    async () => {
      const { error } = await joinWaitlist(request);
      if (error) toast(describeError(error), 'danger');
    },
    here,
  );
  if (!useCanBook()) return null;

  return (
    <Card tone={wait ? 'positive' : undefined}>
      <Text strong aria-live="polite">
        {wait ? t`You are on the waitlist` : t`A time may free up`}
      </Text>
      <Text variant="small">
        {t`We’ll let you know as soon as there’s room that day. The first to book gets it.`}
      </Text>
      <Button
        variant={wait ? 'secondary' : 'primary'}
        icon={wait ? undefined : BellRing}
        label={wait ? t`Leave the waitlist` : t`Join the waitlist`}
        busy={isLoading || isReadingBack}
        disabled={disabled}
        onPress={wait ? () => void leave(wait) : join}
      />
    </Card>
  );
}
