import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useSize } from './size';
import { Row, Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { type ColorName, radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

interface Point {
  label: string;
  /** Null where there is nothing to plot, such as a week without reviews. */
  value: number | null;
}

interface ChartProps {
  label: string;
  points: Point[];
  format: (value: number) => string;
  /** Said for a null value. */
  missing: string;
  /** From zero to the highest value unless given. */
  range?: [number, number];
  color?: ColorName;
  /** The last point is a total that is still growing, so the line to it is dashed. */
  endsUnfinished?: boolean;
}

const HEIGHT = TARGET * 3;

/** To one significant figure, for the top of a scale. */
function roundUp(value: number) {
  const unit = 10 ** Math.floor(Math.log10(value));
  return Math.ceil(value / unit) * unit;
}

/** A line over time. Each point can be read by touch, pointer, keyboard or screen reader. */
export function Chart({
  label,
  points,
  format,
  missing,
  range,
  color = 'accent',
  endsUnfinished,
}: ChartProps): ReactNode {
  const { colors } = useTheme();
  const [{ width }, onLayout] = useSize();
  const [chosen, setChosen] = useState(() => {
    const latest = points.findLastIndex(({ value }) => value !== null);
    return latest < 0 ? points.length - 1 : latest;
  });

  const peak = Math.max(...points.map(({ value }) => value ?? 0));
  const [low, high] = range ?? [0, roundUp(Math.max(1, peak))];
  const x = (index: number) => ((index + 0.5) * width) / points.length;
  const y = (value: number) =>
    space.sm + (1 - (value - low) / (high - low)) * (HEIGHT - 2 * space.sm);
  const dots = points.flatMap(({ value }, index) =>
    value === null ? [] : [{ index, at: [x(index), y(value)] as [number, number] }],
  );
  const whole = dots.map(({ at }) => at);
  const path = endsUnfinished ? whole.slice(0, -1) : whole;
  const read = (point?: Point) =>
    typeof point?.value === 'number' ? format(point.value) : missing;
  const ink = colors[color];

  return (
    <Stack gap="xs">
      <Row wrap justify="space-between" aria-hidden style={{ columnGap: space.sm }}>
        <Text variant="small" muted>
          {points[chosen]?.label}
        </Text>
        <Text strong style={{ flexShrink: 0 }}>
          {read(points[chosen])}
        </Text>
      </Row>
      <Row gap="xs" align="stretch">
        <View onLayout={onLayout} style={{ flex: 1, height: HEIGHT }}>
          <Svg aria-hidden width={width} height={HEIGHT} style={{ position: 'absolute' }}>
            {[low, (low + high) / 2, high].map((value) => (
              <Line
                key={value}
                x1={0}
                x2={width}
                y1={y(value)}
                y2={y(value)}
                stroke={colors.line}
              />
            ))}
            <Path
              d={area().curve(curveMonotoneX).y0(y(low))(path) ?? ''}
              fill={ink}
              opacity={0.1}
            />
            <Path
              d={line().curve(curveMonotoneX)(path) ?? ''}
              fill="none"
              stroke={ink}
              strokeWidth={2}
            />
            {endsUnfinished && (
              <Path d={line()(whole.slice(-2)) ?? ''} stroke={ink} strokeDasharray={space.xs} />
            )}
            {dots.map(({ index, at: [cx, cy] }) => (
              <Circle key={index} cx={cx} cy={cy} r={index === chosen ? 6 : 2.5} fill={ink} />
            ))}
          </Svg>
          <Row grow align="stretch" role="radiogroup" aria-label={label}>
            {points.map((point, index) => (
              <Touchable
                key={index}
                role="radio"
                aria-checked={index === chosen}
                aria-label={`${point.label}, ${read(point)}`}
                tabIndex={index === chosen ? 0 : -1}
                onPress={() => setChosen(index)}
                onFocus={() => setChosen(index)}
                onHoverIn={() => setChosen(index)}
                style={{ flex: 1, borderRadius: radius.photo }}
              />
            ))}
          </Row>
        </View>
        {peak > 0 && (
          <Stack aria-hidden justify="space-between" align="flex-end">
            {[high, low].map((value) => (
              <Text key={value} variant="caption" muted maxFontSizeMultiplier={1.2}>
                {format(value)}
              </Text>
            ))}
          </Stack>
        )}
      </Row>
      <Row gap="sm" justify="space-between" aria-hidden>
        {[points[0], points.at(-1)].map((point, end) => (
          <Text
            key={end}
            variant="caption"
            muted
            align={end ? 'right' : 'left'}
            maxFontSizeMultiplier={1.2}
          >
            {point?.label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
