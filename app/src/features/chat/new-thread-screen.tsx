import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { type ReactNode, useEffect } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { errorCodeOf, isOutage } from '@/platform/api/call-error';
import { describeError } from '@/platform/i18n/describe-error';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Loading, SkeletonRows } from '@/ui/skeleton';

/** Where "Message" leads: finds or starts the thread with someone, then gives way to it. */
export function NewThreadScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { t } = useLingui();
  const [openThread, { data: opened, error }] = api.openThread.useMutation();
  useEffect(() => {
    void openThread({ userId });
  }, [openThread, userId]);

  // With no connection, a thread that is already in the saved list can still be written in.
  const saved = api.listThreads.useInfiniteQuery({}, { skip: !isOutage(error) }).currentData;
  const thread = opened ?? itemsOf(saved).find(({ other }) => other.id === userId);
  if (thread) return <Redirect href={`/messages/${thread.id}`} />;

  const isRefused = ['not_found', 'invalid', 'chat_closed'].includes(errorCodeOf(error) ?? '');
  return (
    <Screen title={t`Messages`} back="/messages">
      {!error ? (
        <Loading>
          <SkeletonRows />
        </Loading>
      ) : isRefused ? (
        <EmptyState
          icon={MessageCircleOff}
          title={t`You can’t message this person`}
          action={{ label: t`See my conversations`, href: '/messages', replace: true }}
        />
      ) : (
        <EmptyState
          icon={MessageCircleOff}
          title={t`Chat unavailable`}
          message={describeError(error)}
          action={
            errorCodeOf(error) === 'suspended'
              ? { label: t`See why`, href: '/account', replace: true }
              : { label: t`Try again`, onPress: () => openThread({ userId }) }
          }
        />
      )}
    </Screen>
  );
}
