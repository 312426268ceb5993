import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoint } from '@/ui/breakpoints';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

import { LinkedText } from './linked-text';

const PICTURE_WIDTH = 280;

/** It is also the width of the words beneath, so it grows with them where there is room. */
export function usePictureWidth(): number {
  const growth = Math.max(1, useTextScale());
  return PICTURE_WIDTH * (useBreakpoint().medium ? Math.min(growth, 1.5) : 1);
}

interface BubbleProps {
  isMine: boolean;
  /** The first of a run of messages from one person. */
  startsRun?: boolean;
  picture?: ReactNode;
  text: string;
  /** The app's own words in the message's place. */
  isRemark?: boolean;
  /** The time and the state. */
  status: ReactNode;
  /** Beside the bubble. */
  action?: ReactNode;
}

export function Bubble({
  isMine,
  startsRun,
  picture,
  text,
  isRemark,
  status,
  action,
}: BubbleProps): ReactNode {
  const styles = useStyles();
  const width = usePictureWidth();
  return (
    <Row
      justify={isMine ? 'flex-end' : 'flex-start'}
      style={startsRun ? styles.apart : styles.close}
    >
      <View
        style={[styles.bubble, isMine ? styles.mine : styles.theirs, Boolean(picture) && { width }]}
      >
        {picture}
        <Row wrap align="flex-end" style={styles.words}>
          {text ? (
            <Text selectable muted={isRemark} style={styles.text}>
              <LinkedText text={text} />
            </Text>
          ) : null}
          <Row gap="xs" style={styles.status}>
            {status}
          </Row>
        </Row>
      </View>
      {action}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: { maxWidth: '82%', borderRadius: radius.sheet, overflow: 'hidden' },
  mine: {
    borderBottomRightRadius: radius.photo,
    backgroundColor: colors.accentSoft,
  },
  theirs: {
    borderBottomLeftRadius: radius.photo,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  close: { marginTop: space.xs },
  apart: { marginTop: space.md },
  words: { columnGap: space.sm, paddingVertical: space.sm, paddingHorizontal: space.md },
  // Without it, a browser clips a long word instead of breaking it.
  text: { maxWidth: '100%' },
  status: { marginLeft: 'auto' },
}));
