import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoint } from './breakpoints';
import { useSize } from './size';
import { Row, Stack } from './stack';
import { useTheme } from './theme';
import { type Space, space } from './tokens';

const SIDE_WIDTH = 360;

/** Within a scrolling screen: side by side when wide, else `main` above `aside`. */
export function Columns({ main, aside }: { main: ReactNode; aside: ReactNode }): ReactNode {
  const { wide } = useBreakpoint();
  return (
    <Stack gap={wide ? 'xxxl' : 'xl'} style={wide && { flexDirection: 'row' }}>
      <Stack gap="xl" grow={wide}>
        {main}
      </Stack>
      <Stack gap="xl" style={wide && { width: SIDE_WIDTH }}>
        {aside}
      </Stack>
    </Stack>
  );
}

/** Fields or buttons in equal parts of a line, or one above the other when that is cramped. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  const { cramped } = useBreakpoint();
  return (
    <Stack gap="sm" style={!cramped && { flexDirection: 'row' }}>
      {Children.map(children, (child) => (child ? <Stack grow={!cramped}>{child}</Stack> : null))}
    </Stack>
  );
}

interface TwoPaneProps {
  list: ReactNode;
  /** Null while nothing is chosen. */
  detail: ReactNode;
  /** Stands in for the detail when wide. Without one, as when the list is empty, the list is alone. */
  placeholder: ReactNode;
}

/** In a screen that does not scroll: both panes when wide, else the detail if any, or the list. */
export function TwoPane({ list, detail, placeholder }: TwoPaneProps): ReactNode {
  const { wide } = useBreakpoint();
  const { colors } = useTheme();
  const second = detail ?? (wide && placeholder);
  const beside = { width: SIDE_WIDTH + space.xxl, borderRightWidth: 1, borderColor: colors.line };
  return (
    <Row grow align="stretch">
      <View style={wide && second ? beside : { flex: 1, display: detail ? 'none' : 'flex' }}>
        {list}
      </View>
      {second ? <Stack grow>{second}</Stack> : null}
    </Row>
  );
}

interface GridProps {
  /** As many equal columns are made as leave each at least this wide. */
  minWidth: number;
  gap?: Space;
  children: ReactNode;
}

export function Grid({ minWidth, gap = 'md', children }: GridProps): ReactNode {
  const [{ width }, onLayout] = useSize();
  const columns = Math.max(1, Math.floor(width / (minWidth + space[gap])));
  const cell = width > 0 ? { width: `${Math.floor(1e4 / columns) / 100}%` as const } : { minWidth };
  return (
    <Row wrap align="stretch" style={{ margin: -space[gap] / 2 }} onLayout={onLayout}>
      {Children.map(children, (child) =>
        child ? <View style={[cell, { padding: space[gap] / 2 }]}>{child}</View> : null,
      )}
    </Row>
  );
}
