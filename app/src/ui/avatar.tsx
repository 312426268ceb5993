import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoint } from './breakpoints';
import { Icon } from './icon';
import { Photo, type Picture } from './photo';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius } from './tokens';

const SIZES = { sm: 32, md: 48, lg: 64, xl: 96 };

export interface AvatarProps {
  name: string;
  photo?: Picture | null;
  size?: keyof typeof SIZES;
  /** Otherwise it gives its room to enlarged text, or a long name would break beside it. */
  always?: boolean;
}

/** Screen readers skip it, since the name is always written beside it. */
export function Avatar({ name, photo, size = 'md', always }: AvatarProps): ReactNode {
  const styles = useStyles();
  if (useBreakpoint().cramped && !always) return null;

  const side = SIZES[size];
  const initial = Array.from(name.trim())[0]?.toUpperCase();
  return (
    <View aria-hidden style={[styles.disc, { width: side, height: side }]}>
      {photo ? (
        <Photo photo={photo} alt="" width={side} ratio={1} shape="full" />
      ) : initial ? (
        <Text
          variant="heading"
          color="accent"
          maxFontSizeMultiplier={1}
          style={{ fontSize: side * 0.44, lineHeight: side * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} color="accent" size={side > SIZES.md ? 'xl' : 'md'} />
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
