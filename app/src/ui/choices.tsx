import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoint } from './breakpoints';
import { Icon } from './icon';
import { Labelled, type Labels } from './labelled';
import { type ManyOf, type OneOf, type Option, toggled } from './option';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, shadows, space, TARGET } from './tokens';
import { Touchable } from './touchable';

type Wording = Omit<Option<unknown>, 'value'>;

interface ChoiceRowProps extends Wording {
  role: 'radio' | 'checkbox' | 'switch';
  checked: boolean;
  boxed?: boolean;
  onPress: () => void;
}

function ChoiceRow({ label, hint, detail, icon, checked, boxed, ...rest }: ChoiceRowProps) {
  const styles = useStyles();
  const { cramped } = useBreakpoint();
  return (
    <Touchable
      {...rest}
      aria-checked={checked}
      feedback={boxed ? 'fade' : 'tint'}
      style={[
        styles.row,
        boxed ? [styles.boxed, checked && styles.chosen] : styles.bare,
        rest.disabled && styles.off,
      ]}
    >
      {rest.role !== 'switch' && (
        <View style={[styles.mark, rest.role === 'radio' && styles.round, checked && styles.on]}>
          {checked && <Icon icon={Check} size="sm" color="onAccent" />}
        </View>
      )}
      {icon && <Icon icon={icon} color="inkMuted" />}
      <Stack grow gap="xxs">
        <Text strong={boxed}>{label}</Text>
        {hint ? (
          <Text variant="small" muted>
            {hint}
          </Text>
        ) : null}
        {detail && cramped ? <Text>{detail}</Text> : null}
      </Stack>
      {detail && !cramped ? <Text align="right">{detail}</Text> : null}
      {rest.role === 'switch' && (
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touchable>
  );
}

/** `plain` drops the boxes, for a long list. */
export function RadioGroup<Value>({
  options,
  value,
  onChange,
  plain,
  ...labels
}: Labels & OneOf<Value> & { plain?: boolean }): ReactNode {
  return (
    <Labelled {...labels}>
      <Stack role="radiogroup" aria-label={labels.label} gap={plain ? 'none' : 'sm'}>
        {options.map(({ value: own, ...wording }) => (
          <ChoiceRow
            key={String(own)}
            role="radio"
            boxed={!plain}
            {...wording}
            checked={own === value}
            onPress={() => onChange(own)}
          />
        ))}
      </Stack>
    </Labelled>
  );
}

export function CheckGroup<Value>({
  options,
  value,
  onChange,
  ...labels
}: Labels & ManyOf<Value>): ReactNode {
  return (
    <Labelled {...labels}>
      <Stack role="group" aria-label={labels.label} gap="sm">
        {options.map(({ value: own, ...wording }) => (
          <ChoiceRow
            key={String(own)}
            role="checkbox"
            boxed
            {...wording}
            checked={value.includes(own)}
            onPress={() => onChange(toggled(value, own))}
          />
        ))}
      </Stack>
    </Labelled>
  );
}

interface ToggleProps extends Wording {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckRow({ value, onChange, ...wording }: ToggleProps): ReactNode {
  return (
    <ChoiceRow role="checkbox" {...wording} checked={value} onPress={() => onChange(!value)} />
  );
}

export function SwitchRow({ value, onChange, ...wording }: ToggleProps): ReactNode {
  return <ChoiceRow role="switch" {...wording} checked={value} onPress={() => onChange(!value)} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  bare: { paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  boxed: {
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  off: { opacity: 0.45 },
  mark: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.lineStrong,
    borderRadius: radius.control / 2,
  },
  round: { borderRadius: radius.full },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
  track: {
    width: TARGET,
    padding: space.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.lineStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: space.xl,
    height: space.xl,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.low,
  },
}));
