import type { ReactNode } from 'react';

import { Avatar } from './avatar';
import { useBreakpoint } from './breakpoints';
import type { Picture } from './photo';
import { Row, Stack } from './stack';
import { Text } from './text';

/** More than a small phone holds beside an avatar: in one word, or on two lines. */
const LONG_NAME = /[^\s-]{15}|.{25}/;

/** A name goes one size down under a screen's title, one on a phone, and one if it is long. */
const SIZES = ['display', 'title', 'heading', 'name'] as const;

interface PortraitProps {
  name: string;
  photo: Picture | null;
  /** 1 where the name is the screen's title. */
  level?: 1 | 2;
  action?: ReactNode;
  /** Under the name. */
  children: ReactNode;
}

/** Heads a page about one person. */
export function Portrait({ name, photo, level = 2, action, children }: PortraitProps): ReactNode {
  const { medium } = useBreakpoint();
  const stepsDown = [level === 2, !medium, LONG_NAME.test(name)].filter(Boolean).length;
  const scale = stepsDown < 2 ? 'lg' : 'md';
  return (
    <Row gap={scale}>
      <Avatar size={scale} name={name} photo={photo} />
      <Stack grow gap="xxs">
        <Text variant={SIZES[stepsDown]} level={level} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        {children}
      </Stack>
      {action}
    </Row>
  );
}
