import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

import { LinkedText } from './linked-text';

export const PICTURE_WIDTH = 280;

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
  return (
    <Row
      justify={isMine ? 'flex-end' : 'flex-start'}
      style={startsRun ? styles.apart : styles.close}
    >
      <View
        style={[
          styles.bubble,
          isMine ? styles.mine : styles.theirs,
          Boolean(picture) && styles.framed,
        ]}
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
  framed: { width: PICTURE_WIDTH },
  close: { marginTop: space.xs },
  apart: { marginTop: space.md },
  words: { columnGap: space.sm, paddingVertical: space.sm, paddingHorizontal: space.md },
  // Without it, a browser clips a long word instead of breaking it.
  text: { maxWidth: '100%' },
  status: { marginLeft: 'auto' },
}));
