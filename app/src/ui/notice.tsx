import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from './announce';
import { useBreakpoint } from './breakpoints';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { type Glyph, Icon } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';
import { space, type Tone, tones } from './tokens';

const ICONS = {
  neutral: Info,
  accent: Info,
  positive: CircleCheck,
  caution: CircleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message: string;
  action?: ButtonProps;
}

/** A message in place. A `danger` one is read out as it appears. */
export function Notice({ tone = 'neutral', icon, title, message, action }: NoticeProps): ReactNode {
  const { cramped } = useBreakpoint();
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <Card tone={tone} padding="md">
      <Row gap="md" align="flex-start">
        {!cramped && <Icon icon={icon ?? ICONS[tone]} color={tones[tone].text} beside="small" />}
        <Stack grow gap="xxs">
          <View role={urgent ? 'alert' : undefined}>
            {title ? (
              <Text variant="small" strong>
                {title}
              </Text>
            ) : null}
            <Text variant="small">{message}</Text>
          </View>
          {action && (
            <Button
              variant="quiet"
              compact
              align="left"
              style={{ alignSelf: 'flex-start', marginLeft: -space.md, marginVertical: -space.sm }}
              {...action}
            />
          )}
        </Stack>
      </Row>
    </Card>
  );
}
