import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isHopeless } from '@/features/photos/use-uploads';
import { describeError } from '@/platform/i18n/describe-error';
import { useAppDispatch } from '@/platform/store/hooks';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { Bubble, usePictureWidth } from './bubble';
import { KeptPhoto } from './kept-photo';
import { dropMessage, retryMessage } from './outbox';
import type { Outgoing } from './outbox-slice';

export function OutgoingBubble({ message }: { message: Outgoing }): ReactNode {
  const { t } = useLingui();
  const pictureWidth = usePictureWidth();
  const dispatch = useAppDispatch();
  const { id, text, hasPicture, refusal, seq } = message;

  function status() {
    if (refusal) return <Icon icon={CircleAlert} size="sm" color="danger" label={t`Not sent`} />;
    if (seq) return <Icon icon={Check} size="sm" color="inkMuted" label={t`Sent`} />;
    return <Icon icon={Clock} size="sm" color="inkMuted" label={t`Waiting to be sent`} />;
  }

  return (
    <View role="group" aria-label={t`You`}>
      <Bubble
        isMine
        text={text}
        picture={hasPicture && <KeptPhoto id={id} width={pictureWidth} shape="square" />}
        status={status()}
      />
      {refusal && (
        <Stack align="flex-end" style={{ paddingTop: space.xs }}>
          <Text role="alert" variant="caption" color="danger" align="right">
            {describeError(refusal)}
          </Text>
          <Row wrap>
            <Button
              compact
              variant="quietDanger"
              label={t`Remove`}
              onPress={() => dispatch(dropMessage(message))}
            />
            {!isHopeless(refusal) && (
              <Button
                compact
                variant="quiet"
                label={t`Try again`}
                onPress={() => dispatch(retryMessage(id))}
              />
            )}
          </Row>
        </Stack>
      )}
    </View>
  );
}
