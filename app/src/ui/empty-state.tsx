import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColumnWidth } from './breakpoints';
import { Button, type ButtonProps } from './button';
import { type Glyph, Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const maxWidth = useColumnWidth('form');
  return (
    <Stack gap="lg" align="center" style={[styles.frame, { maxWidth }]}>
      <View style={styles.disc}>
        <Icon icon={icon} size="xl" color="accent" />
      </View>
      <Stack gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text muted align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    paddingVertical: space.xxxl,
    paddingHorizontal: space.lg,
  },
  disc: { padding: space.xl, borderRadius: radius.full, backgroundColor: colors.accentSoft },
}));
