import type { ReactNode } from 'react';

import { Avatar } from './avatar';
import { useBreakpoint } from './breakpoints';
import type { Picture } from './photo';
import { Row, Stack } from './stack';
import { Text } from './text';

/** More letters than a heading holds between an avatar and a button on a small phone. */
const LONG_WORD = /[^\s-]{15}/;

interface PortraitProps {
  name: string;
  photo: Picture | null;
  action?: ReactNode;
  /** Under the name. */
  children: ReactNode;
}

/** Heads a page about one person. */
export function Portrait({ name, photo, action, children }: PortraitProps): ReactNode {
  const { medium, cramped } = useBreakpoint();
  const onPhone = LONG_WORD.test(name) ? 'name' : 'heading';
  return (
    <Row gap={medium ? 'lg' : 'md'}>
      {!cramped && <Avatar size={medium ? 'lg' : 'md'} name={name} photo={photo} />}
      <Stack grow gap="xxs">
        <Text variant={medium ? 'title' : onPhone} level={2} maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        {children}
      </Stack>
      {action}
    </Row>
  );
}
