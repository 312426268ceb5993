import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Photo, type Picture } from './photo';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius } from './tokens';

const SIZES = { sm: 32, md: 48, lg: 64, xl: 96 };

interface AvatarProps {
  name: string;
  photo?: Picture | null;
  size?: keyof typeof SIZES;
}

/** Screen readers skip it, since the name is always written beside it. */
export function Avatar({ name, photo, size = 'md' }: AvatarProps): ReactNode {
  const styles = useStyles();
  const side = SIZES[size];
  return (
    <View aria-hidden style={[styles.disc, { width: side, height: side }]}>
      {photo ? (
        <Photo photo={photo} alt="" width={side} ratio={1} shape="full" />
      ) : (
        <Text
          variant="heading"
          color="accent"
          maxFontSizeMultiplier={1}
          style={{ fontSize: side * 0.44, lineHeight: side * 0.6 }}
        >
          {Array.from(name.trim())[0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSoft,
  },
}));
