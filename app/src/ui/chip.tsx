import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBreakpoint } from './breakpoints';
import { type Glyph, Icon } from './icon';
import { Labelled, type Labels } from './labelled';
import { type ManyOf, type OneOf, toggled } from './option';
import { Row } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { type Action, Touchable } from './touchable';

interface ChipProps extends Action {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** For a chip that fills a cell of a grid. */
  narrow?: boolean;
  /** Without an outline, for a second line of chips under the main one. */
  quiet?: boolean;
  disabled?: boolean;
  /** -1 leaves it to the arrow keys, in a group too long to tab through. */
  tabIndex?: 0 | -1;
}

export function Chip({
  label,
  accessibilityLabel = label,
  selected = false,
  icon,
  trailingIcon,
  narrow,
  quiet,
  ...rest
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = quiet ? (selected ? 'accent' : 'inkMuted') : selected ? 'onAccent' : 'ink';
  const checkable = rest.role === 'radio' || rest.role === 'checkbox';
  return (
    <Touchable
      {...rest}
      aria-label={accessibilityLabel}
      aria-checked={checkable ? selected : undefined}
      feedback="fade"
      style={[styles.target, rest.disabled && styles.off]}
    >
      <View
        style={[
          styles.chip,
          narrow && styles.narrow,
          quiet ? [styles.quiet, selected && styles.soft] : selected && styles.selected,
        ]}
      >
        {icon && <Icon icon={icon} size="sm" color={ink} />}
        <Text variant="small" strong color={ink} align="center">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={ink} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap. Their targets already space the lines. */
export function ChipWrap(props: Parameters<typeof Row>[0]): ReactNode {
  return <Row wrap {...props} style={useStyles().wrap} />;
}

/** Room for a focus ring, which a scroller would clip. */
const RING = 2;

/** On a phone, one line that scrolls out past the gutters. Wider, it wraps: a mouse cannot swipe. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const { gutter, medium } = useBreakpoint();
  if (medium) return <ChipWrap>{children}</ChipWrap>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter, marginVertical: -RING }}
      contentContainerStyle={{
        gap: space.sm,
        paddingHorizontal: gutter,
        paddingVertical: RING,
        alignItems: 'center',
      }}
    >
      {children}
    </ScrollView>
  );
}

export function RadioChips<Value>({
  options,
  value,
  onChange,
  ...labels
}: Labels & OneOf<Value>): ReactNode {
  return (
    <Labelled {...labels}>
      <ChipWrap role="radiogroup" aria-label={labels.label}>
        {options.map(({ value: own, label, icon, disabled }) => (
          <Chip
            key={String(own)}
            role="radio"
            {...{ label, icon, disabled }}
            selected={own === value}
            onPress={() => onChange(own)}
          />
        ))}
      </ChipWrap>
    </Labelled>
  );
}

export function CheckChips<Value>({
  options,
  value,
  onChange,
  ...labels
}: Labels & ManyOf<Value>): ReactNode {
  return (
    <Labelled {...labels}>
      <ChipWrap role="group" aria-label={labels.label}>
        {options.map(({ value: own, label, icon, disabled }) => (
          <Chip
            key={String(own)}
            role="checkbox"
            {...{ label, icon, disabled }}
            selected={value.includes(own)}
            onPress={() => onChange(toggled(value, own))}
          />
        ))}
      </ChipWrap>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.full,
    outlineOffset: 0,
  },
  off: { opacity: 0.4 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    minWidth: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  quiet: { borderWidth: 0, paddingHorizontal: space.md, backgroundColor: colors.sunken },
  soft: { backgroundColor: colors.accentSoft },
  narrow: { paddingHorizontal: space.xs },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  wrap: { flexShrink: 1, columnGap: space.sm },
}));
