import type { ReactNode } from 'react';
import { PixelRatio, type StyleProp, View, type ViewStyle } from 'react-native';

import type { Photo as StoredPhoto } from '@tresse/contract/photos/schemas';
import { sizeToFill } from '@tresse/contract/photos/sizes';

import { useHost } from './host';
import { Image } from './image';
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

export function Photo({
  photo,
  alt,
  width,
  fixed,
  ratio = PHOTO_RATIO,
  whole,
  shape = 'photo',
  priority = false,
  style,
}: PhotoProps): ReactNode {
  const { colors } = useTheme();
  const { photoSource } = useHost();
  const stored = photo && 'id' in photo ? photo : undefined;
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
          source={
            'id' in photo ? photoSource(photo.id, sizeToFill(width * PixelRatio.get())) : photo
          }
          fit={whole ? 'contain' : 'cover'}
          {...{ stored, priority, alt }}
        />
      )}
    </View>
  );
}
