import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OneOf } from './option';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, shadows, space, TARGET } from './tokens';
import { Touchable } from './touchable';

/** Two to four views of one thing. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: OneOf<Value> & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="small" strong muted={!selected} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.sunken },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    padding: space.xs,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control - space.xs,
  },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.line : colors.surface,
    boxShadow: shadows.low,
  },
}));
