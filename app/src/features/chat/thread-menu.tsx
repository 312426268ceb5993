import { useLingui } from '@lingui/react/macro';
import type { Thread } from '@tresse/contract/chat/schemas';
import Ban from 'lucide-react-native/icons/ban';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { useBlocking } from '@/features/blocks/use-blocking';
import { useMe } from '@/platform/session/session';
import { Ruled } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

import { useName } from './use-name';

interface ThreadMenuProps {
  thread: Thread;
  onReport: () => void;
}

export function ThreadMenu({
  thread: { other, bookEntryId, closed, lastMessage },
  onReport,
}: ThreadMenuProps): ReactNode {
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
          {bookEntryId && (
            <ListRow
              icon={BookUser}
              title={t`See in my client book`}
              href={`/clients/${bookEntryId}`}
              onPress={close}
            />
          )}
          {bookEntryId && (
            <ListRow
              icon={CalendarPlus}
              title={t`New appointment`}
              href={`/studio/new-booking?bookEntryId=${bookEntryId}`}
              onPress={close}
            />
          )}
          {lastMessage && (
            <ListRow
              icon={Flag}
              title={t`Report a message`}
              onPress={() => {
                close();
                onReport();
              }}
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
