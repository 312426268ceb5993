import { useLingui } from '@lingui/react/macro';
import type { Message } from '@tresse/contract/chat/schemas';
import type { Photo as StoredPhoto } from '@tresse/contract/photos/schemas';
import { addDays } from '@tresse/contract/time/dates';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { View } from 'react-native';

import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { RING_INSIDE, UNDER_RING } from '@/ui/focus-ring';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { Bubble, usePictureWidth } from './bubble';

interface MessageBubbleProps {
  message: Message;
  previous: Message | undefined;
  /** The sender's name, or null for one's own message. */
  from: string | null;
  isRead: boolean;
  onViewPhoto: (photo: StoredPhoto) => void;
  onReport?: (messageId: string) => void;
}

/** A panorama or a long screenshot is cropped, and shown whole when pressed. */
const shownRatio = ({ width, height }: StoredPhoto): number =>
  Math.min(Math.max(width / height, 3 / 4), 16 / 9);

export const MessageBubble = memo(function MessageBubble({
  message: { id, text, photo, hidden, senderId, createdAt },
  previous,
  from,
  isRead,
  onViewPhoto,
  onReport,
}: MessageBubbleProps) {
  const { t } = useLingui();
  const pictureWidth = usePictureWidth();
  const format = useFormat();
  const day = format.localDate(createdAt);
  const startsDay = !previous || format.localDate(previous.createdAt) !== day;
  const isGone = text === '' && !photo;
  const remark = hidden ? t`Message removed by a curator` : t`Photo no longer available`;
  return (
    <View role="group" aria-label={from ?? t`You`}>
      {startsDay && <DayHeading day={day} />}
      <Bubble
        isMine={from === null}
        startsRun={previous?.senderId !== senderId}
        text={isGone ? remark : text}
        isRemark={isGone}
        action={
          onReport &&
          !isGone && (
            <IconButton
              icon={Flag}
              color="danger"
              label={t`Report this message`}
              onPress={() => onReport(id)}
            />
          )
        }
        picture={
          photo && (
            <Touchable
              aria-label={t`View the photo`}
              feedback="fade"
              onPress={() => onViewPhoto(photo)}
              style={RING_INSIDE}
            >
              <View style={UNDER_RING}>
                <Photo
                  photo={photo}
                  alt=""
                  width={pictureWidth}
                  ratio={shownRatio(photo)}
                  shape="square"
                />
              </View>
            </Touchable>
          )
        }
        status={
          <>
            <Text variant="caption" muted>
              {format.time(createdAt)}
            </Text>
            {from === null &&
              (isRead ? (
                <Icon icon={CheckCheck} size="sm" color="accent" label={t`Read`} />
              ) : (
                <Icon icon={Check} size="sm" color="inkMuted" label={t`Sent`} />
              ))}
          </>
        }
      />
    </View>
  );
});

function DayHeading({ day }: { day: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const today = format.localDate(useNow());
  const names = { [today]: t`Today`, [addDays(today, -1)]: t`Yesterday` };
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    <Text
      variant="caption"
      strong
      muted
      align="center"
      style={{ paddingTop: space.lg, paddingBottom: space.xs }}
    >
      {names[day] ?? format.date(day, isThisYear ? 'long' : 'full')}
    </Text>
  );
}
