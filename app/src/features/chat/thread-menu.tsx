import { useLingui } from '@lingui/react/macro';
import type { Thread } from '@tresse/contract/chat/schemas';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { useBlocking } from '@/features/blocks/use-blocking';
import { useMe } from '@/platform/session/session';
import { Ruled } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

import { useName } from './use-name';

export function ThreadMenu({ thread: { other, closed } }: { thread: Thread }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const name = useName(other);
  const { block, unblock } = useBlocking(other.id, name);
  const withStylist = useMe()?.role === 'client' && closed === null;
  const close = () => setOpen(false);
  const isBlocked = closed === 'blocked_by_me';

  if (other.displayName === null) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label={t`Conversation options`} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title={name} onClose={close}>
        <Ruled>
          {withStylist && (
            <ListRow
              icon={UserRound}
              title={t`See the profile`}
              href={`/stylists/${other.id}`}
              onPress={close}
            />
          )}
          {withStylist && (
            <ListRow
              icon={CalendarPlus}
              title={t`Book an appointment`}
              href={`/book/${other.id}`}
              onPress={close}
            />
          )}
          <ListRow
            icon={Ban}
            danger={!isBlocked}
            title={isBlocked ? t`Unblock` : t`Block`}
            // The sheet stays for the question: iOS drops an alert whose parent is closing.
            onPress={() => void (isBlocked ? unblock() : block()).then(close)}
          />
        </Ruled>
      </Sheet>
    </>
  );
}
