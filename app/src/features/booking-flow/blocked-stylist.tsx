import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { useBlocking } from '@/features/blocks/use-blocking';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** Stands in for every step. Unblocking leads on to the one that the address names. */
export function BlockedStylist({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const { t } = useLingui();
  const { id, displayName: name } = stylist;
  const { unblock } = useBlocking(id, name);
  return (
    <Screen title={t`Book`} back={`/stylists/${id}`}>
      <EmptyState
        icon={Ban}
        title={t`You have blocked ${name}`}
        message={t`Unblock this stylist to book. You’ll be able to message each other again too.`}
        action={{ label: t`Unblock`, onPress: () => void unblock() }}
      />
    </Screen>
  );
}
