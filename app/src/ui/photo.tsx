import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Photo as StoredPhoto } from '@tresse/contract/photos/schemas';
import { sizeToFill } from '@tresse/contract/photos/sizes';

import { useHost } from './host';
import { useTheme } from './theme';
import { PHOTO_RATIO, radius } from './tokens';

/** A stored photo, or a picture that is still on the device. */
export type Picture = StoredPhoto | { uri: string };

interface PhotoProps {
  photo: Picture | null | undefined;
  /** Empty when the text beside it says the same. */
  alt: string;
  /** About how wide it is drawn, which chooses the file. It fills its parent unless `fixed`. */
  width: number;
  fixed?: boolean;
  ratio?: number;
  /** Shows the whole picture, uncropped, in all of its parent's room. */
  whole?: boolean;
  shape?: keyof typeof radius | 'square';
  /** For the first picture on a screen. */
  priority?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TOWARD_THE_TOP = { top: '20%', left: '50%' };

export function Photo({
  photo,
  alt,
  width,
  fixed,
  ratio = PHOTO_RATIO,
  whole,
  shape = 'photo',
  priority,
  style,
}: PhotoProps): ReactNode {
  const { colors } = useTheme();
  const { photoSource } = useHost();
  const stored = photo && 'id' in photo ? photo : undefined;
  const fit = whole ? 'contain' : 'cover';
  return (
    <View
      style={[
        { width: fixed ? width : '100%', overflow: 'hidden' },
        whole ? { height: '100%' } : { aspectRatio: ratio, backgroundColor: colors.sunken },
        shape !== 'square' && { borderRadius: radius[shape] },
        style,
      ]}
    >
      {photo && (
        <Image
          source={stored ? photoSource(stored.id, sizeToFill(width * PixelRatio.get())) : photo}
          placeholder={stored && { thumbhash: stored.thumbhash }}
          placeholderContentFit={fit}
          contentFit={fit}
          contentPosition={whole ? 'center' : TOWARD_THE_TOP}
          recyclingKey={stored?.id}
          priority={priority ? 'high' : 'normal'}
          loading={priority ? 'eager' : 'lazy'}
          transition={150}
          accessible={alt !== ''}
          accessibilityLabel={alt}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
