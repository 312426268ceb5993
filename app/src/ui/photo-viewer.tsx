import { useLingui } from '@lingui/react/macro';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from './breakpoints';
import { Carousel } from './carousel';
import { onDarkGround } from './focus';
import { IconButton } from './icon-button';
import { Modal } from './modal';
import { Photo, type Picture } from './photo';
import { useSize } from './size';
import { Row, Stack } from './stack';
import { InBar, Text } from './text';
import { FixedScheme, makeStyles } from './theme';
import { space, TARGET, widths } from './tokens';

interface Shown {
  photo: Picture;
  caption?: string | null;
}

interface PhotoViewerProps<Item> {
  photos: Item[];
  /** The photo to open on, or null when closed. */
  index: number | null;
  onClose: () => void;
  /** Buttons for the photo in view. */
  renderActions?: (item: Item) => ReactNode;
}

/** Photos, whole and full screen, on a dark ground in either theme. */
export function PhotoViewer<Item extends Shown>(props: PhotoViewerProps<Item>): ReactNode {
  const { t } = useLingui();
  if (props.index === null) return null;
  return (
    <Modal label={t`Photos`} onClose={props.onClose}>
      <StatusBar style="light" />
      <FixedScheme value="dark">
        <Viewer {...props} />
      </FixedScheme>
    </Modal>
  );
}

function Viewer<Item extends Shown>({
  photos,
  index: first,
  onClose,
  renderActions,
}: PhotoViewerProps<Item>) {
  const { t } = useLingui();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [size, onLayout] = useSize(useWindowDimensions());
  const { sideways } = useBreakpoint();
  const [chosen, setChosen] = useState(first ?? 0);
  const index = Math.min(chosen, photos.length - 1);
  const current = photos[index];
  return (
    <View
      {...onDarkGround}
      style={[
        styles.room,
        sideways && styles.sideways,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <Row justify="flex-end" align="flex-start" padding="xs">
        <IconButton icon={X} label={t`Close`} onPress={onClose} />
      </Row>
      <View style={styles.stage} onLayout={onLayout}>
        <Carousel
          label={t`Photos`}
          items={photos}
          width={size.width}
          height={size.height}
          index={index}
          onIndexChange={setChosen}
          renderItem={({ photo, caption }) => (
            <Photo
              whole
              shape="square"
              photo={photo}
              width={size.width}
              alt={caption || t`Photo`}
            />
          )}
        />
      </View>
      <Stack gap="md" padding="lg" style={sideways ? styles.beside : styles.below}>
        <InBar>
          {current?.caption ? <Text align="center">{current.caption}</Text> : null}
          {current && renderActions?.(current)}
        </InBar>
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  room: { flex: 1, backgroundColor: colors.canvas },
  sideways: { flexDirection: 'row' },
  beside: { width: '35%', justifyContent: 'center' },
  stage: { flex: 1, overflow: 'hidden' },
  below: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: widths.form,
    minHeight: TARGET + space.sm,
  },
}));
