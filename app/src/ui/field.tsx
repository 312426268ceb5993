import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useId, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { minorDigits } from '@tresse/contract/money/currencies';
import { formatPrice } from '@tresse/contract/money/prices';

import { type Glyph, Icon } from './icon';
import { IconButton } from './icon-button';
import { fieldKeys } from './keys';
import { Labelled, type Labels, useBoxStyles } from './labelled';
import { useLanguage } from './language';
import { Text, typeStyles, useOuterLimit } from './text';
import { atTextScale, useTextScale } from './text-scale';
import { useTheme } from './theme';
import { space, TARGET } from './tokens';

const FOUR_LINES = 4 * typeStyles.body.lineHeight;

/** There, a text area grows with its text only when told to. */
const inBrowser = Platform.OS === 'web';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYPADS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  search: { ...verbatim, inputMode: 'search', enterKeyHint: 'search', autoComplete: 'off' },
} as const satisfies Record<string, TextInputProps>;

export interface FieldProps extends Labels, TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  keypad?: keyof typeof KEYPADS;
  /** Shows a counter. Unlike `maxLength` it cuts nothing, so a long paste can be trimmed by hand. */
  limit?: number;
  /** With `multiline`, for a bar: it starts as one line, and grows only to a few. */
  slim?: boolean;
  icon?: Glyph;
  /** A unit. */
  suffix?: string;
  /** An IconButton. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  keypad = 'text',
  limit,
  slim,
  icon,
  suffix,
  trailing,
  style,
  ...input
}: FieldProps): ReactNode {
  const box = useBoxStyles();
  const { colors } = useTheme();
  const growthLimit = useOuterLimit();
  const textScale = Math.min(useTextScale(), growthLimit ?? Infinity);
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const { length } = input.value;
  const counter = limit !== undefined && (
    <Text
      variant="caption"
      color={length > limit ? 'danger' : 'inkMuted'}
      style={{ flexShrink: 0 }}
    >
      {length}/{limit}
    </Text>
  );
  const note = error ?? hint;
  const height = slim
    ? { maxHeight: 3 * TARGET }
    : { minHeight: FOUR_LINES * textScale + 2 * space.md };
  return (
    <Labelled {...{ label, hideLabel, hint, error, noteId }} aside={counter}>
      <View
        style={[
          box.box,
          focused && (error ? box.focusedInvalid : box.focused),
          Boolean(error) && box.invalid,
          input.editable === false && box.off,
        ]}
      >
        {icon && <Icon icon={icon} color="inkMuted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.inkMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={growthLimit}
          numberOfLines={inBrowser ? 1 : undefined}
          {...KEYPADS[keypad]}
          {...fieldKeys}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={atTextScale(
            [styles.input, input.multiline && [styles.lines, height], { color: colors.ink }, style],
            growthLimit,
          )}
        />
        {suffix ? <Text muted>{suffix}</Text> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Labelled>
  );
}

/** Holds the price as it is typed. The form's schema reads it with `typedPrice`. */
export function PriceField({ currency, ...field }: FieldProps & { currency: string }): ReactNode {
  const symbol = formatPrice(0, currency, useLanguage()).replace(/[\d\s]/g, '');
  return (
    <Field keypad={minorDigits(currency) > 0 ? 'decimal' : 'number'} suffix={symbol} {...field} />
  );
}

export function SearchField(field: FieldProps): ReactNode {
  const { t } = useLingui();
  const clear = (
    <IconButton
      icon={X}
      label={t`Clear the search`}
      color="inkMuted"
      onPress={() => field.onChangeText('')}
    />
  );
  return (
    <Field
      hideLabel
      role="searchbox"
      keypad="search"
      icon={Search}
      placeholder={field.label}
      trailing={field.value ? clear : null}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would push a single line off centre on iOS.
  input: {
    ...typeStyles.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingVertical: space.sm,
  },
  lines: {
    paddingVertical: space.md,
    textAlignVertical: 'top',
    ...(inBrowser && { fieldSizing: 'content' }),
  },
  trailing: { marginRight: -space.md },
});
