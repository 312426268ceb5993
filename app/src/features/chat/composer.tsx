import { useLingui } from '@lingui/react/macro';
import { MAX_MESSAGE_LENGTH } from '@tresse/contract/chat/schemas';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, type TextInputProps, type TextStyle, View } from 'react-native';

import { preparePicture } from '@/features/photos/upload-picture';
import { hasCamera, pickPictures } from '@/platform/pictures/pick';
import type { Picture, PictureSource } from '@/platform/pictures/picture';
import { useAppDispatch, useAppSelector } from '@/platform/store/hooks';
import { useBreakpoint } from '@/ui/breakpoints';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/tokens';

import { selectDraft, typed } from './drafts-slice';
import { queueMessage } from './outbox';

const MAX_PICTURES = 4;
const PREVIEW_WIDTH = 76;

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useLingui();
  const dispatch = useAppDispatch();
  const { medium } = useBreakpoint();
  const draft = useAppSelector((state) => selectDraft(state, threadId));
  const [pictures, setPictures] = useState<Picture[]>([]);
  const [preparing, setPreparing] = useState(0);
  const [fault, setFault] = useState<string>();

  const text = draft.trim();
  const excess = text.length - MAX_MESSAGE_LENGTH;
  const canSend = excess <= 0 && preparing === 0 && (text !== '' || pictures.length > 0);
  const room = MAX_PICTURES - pictures.length;
  const type = (text: string) => dispatch(typed({ threadId, text }));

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
      const prepared = await preparePicture(picture);
      setPictures((pictures) => [...pictures, prepared]);
      setPreparing((count) => count - 1);
    }
  }

  function send(): void {
    if (!canSend) return;
    type('');
    setPictures([]);
    setFault(undefined);
    dispatch(queueMessage(threadId, text, pictures)).catch(() => {
      type(draft);
      setPictures(pictures);
      setFault(t`This device has no room to save the photo. Free some space and try again.`);
    });
  }

  return (
    <Stack gap="sm">
      {pictures.length + preparing > 0 && (
        <Row gap="sm" wrap>
          {pictures.map((picture) => (
            <View key={picture.uri}>
              <Photo photo={{ uri: picture.uri }} alt={t`Photo`} width={PREVIEW_WIDTH} fixed />
              <View style={styles.remove}>
                <IconButton
                  icon={X}
                  variant="raised"
                  label={t`Remove the photo`}
                  onPress={() => setPictures(pictures.filter((other) => other !== picture))}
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
          {fault ?? t`Too long by ${excess}: a message can have 2,000 characters.`}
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
            label={t`Your message`}
            placeholder={t`Your message`}
            hideLabel
            multiline
            value={draft}
            onChangeText={type}
            style={styles.input}
            {...(Platform.OS === 'web' && inBrowser(medium ? send : undefined))}
          />
        </Stack>
        {hasCamera() && draft === '' && pictures.length + preparing === 0 ? (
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
            onPress={send}
          />
        )}
      </Row>
    </Stack>
  );
}

/** A text area grows only when told to. At a desk, Enter sends and Shift+Enter breaks the line. */
function inBrowser(onEnter: (() => void) | undefined): TextInputProps {
  return {
    numberOfLines: 1,
    style: [styles.input, { fieldSizing: 'content' } as TextStyle],
    onKeyPress(event) {
      const key = event.nativeEvent as { key: string; shiftKey?: boolean; isComposing?: boolean };
      if (!onEnter || key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
      event.preventDefault();
      onEnter();
    },
  };
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.sm },
  input: { minHeight: TARGET, maxHeight: TARGET * 3 },
  remove: { position: 'absolute', top: -space.sm, right: -space.sm },
});
