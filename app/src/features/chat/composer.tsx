import { useLingui } from '@lingui/react/macro';
import { MAX_MESSAGE_LENGTH } from '@tresse/contract/chat/schemas';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { preparePicture } from '@/features/photos/upload-picture';
import { hasCamera, pickPictures } from '@/platform/pictures/pick';
import type { PictureSource } from '@/platform/pictures/picture';
import { useAppDispatch, useAppSelector } from '@/platform/store/hooks';
import { useBreakpoint } from '@/ui/breakpoints';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { attachPicture, detachPicture, queueDraft } from './draft';
import { drafted, selectDraft } from './drafts-slice';
import { KeptPhoto } from './kept-photo';

const MAX_PICTURES = 4;
const PREVIEW_WIDTH = 76;

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useLingui();
  const dispatch = useAppDispatch();
  const { medium } = useBreakpoint();
  const { text, pictureIds } = useAppSelector((state) => selectDraft(state, threadId));
  const field = useRef<TextInput>(null);
  const [preparing, setPreparing] = useState(0);
  const [fault, setFault] = useState<string>();

  const { length } = text.trim();
  const excess = length - MAX_MESSAGE_LENGTH;
  const canSend = excess <= 0 && preparing === 0 && length + pictureIds.length > 0;
  const room = MAX_PICTURES - pictureIds.length;
  const hasPictures = pictureIds.length + preparing > 0;

  async function add(source: PictureSource): Promise<void> {
    setFault(undefined);
    const picked = await pickPictures(source, room).catch(() => 'failed' as const);
    if (picked === 'denied')
      return setFault(t`Allow the camera in your phone’s settings to take a photo.`);
    if (picked === 'failed') return setFault(t`This photo couldn’t be added. Try again.`);
    const added = picked.slice(0, room);
    setPreparing(added.length);
    // One at a time, since each is decoded whole in memory.
    for (const picture of added) {
      await dispatch(attachPicture(threadId, await preparePicture(picture))).catch(() =>
        setFault(t`This device has no room to save the photo. Free up some space and try again.`),
      );
      setPreparing((count) => count - 1);
    }
  }

  function send(): void {
    if (!canSend) return;
    setFault(undefined);
    dispatch(queueDraft(threadId));
  }

  function sendByButton(): void {
    send();
    // A browser gave the focus to the button, which is about to be disabled or replaced.
    if (length > 0) field.current?.focus();
  }

  return (
    <Stack gap="sm">
      {hasPictures && (
        <Row gap="sm" wrap>
          {pictureIds.map((id) => (
            <View key={id}>
              <KeptPhoto id={id} width={PREVIEW_WIDTH} fixed />
              <View style={styles.remove}>
                <IconButton
                  icon={X}
                  variant="raised"
                  label={t`Remove the photo`}
                  onPress={() => dispatch(detachPicture(threadId, id))}
                />
              </View>
            </View>
          ))}
          {Array.from({ length: preparing }, (_, index) => (
            <Photo key={index} photo={null} alt="" width={PREVIEW_WIDTH} fixed />
          ))}
        </Row>
      )}
      {(excess > 0 || fault) && (
        <Text role="alert" variant="caption" color="danger">
          {fault ?? t`Too long by ${excess}: the limit is 2,000 characters.`}
        </Text>
      )}
      <Row gap="xs" align="flex-end" style={styles.bar}>
        <IconButton
          icon={ImagePlus}
          color="accent"
          label={t`Add a photo`}
          disabled={room <= 0 || preparing > 0}
          onPress={() => void add('library')}
        />
        <Stack grow>
          <Field
            ref={field}
            label={t`Your message`}
            placeholder={t`Your message`}
            hideLabel
            multiline
            slim
            value={text}
            onChangeText={(typed) => dispatch(drafted({ threadId, text: typed }))}
            onKeyPress={Platform.OS === 'web' && medium ? onEnter(send) : undefined}
          />
        </Stack>
        {hasCamera() && text === '' && !hasPictures ? (
          <IconButton
            icon={Camera}
            color="accent"
            label={t`Take a photo`}
            onPress={() => void add('camera')}
          />
        ) : (
          <IconButton
            icon={SendHorizontal}
            variant="primary"
            label={t`Send`}
            disabled={!canSend}
            onPress={sendByButton}
          />
        )}
      </Row>
    </Stack>
  );
}

/** At a desk, Enter sends and Shift+Enter breaks the line. */
function onEnter(send: () => void): TextInputProps['onKeyPress'] {
  return (event) => {
    const key = event.nativeEvent as { key: string; shiftKey?: boolean; isComposing?: boolean };
    if (key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    send();
  };
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.sm },
  remove: { position: 'absolute', top: -space.sm, right: -space.sm },
});
