import type { Glyph } from './icon';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  /** At the end of the row, such as a price. */
  detail?: string;
  icon?: Glyph;
  disabled?: boolean;
}

export interface OneOf<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export interface ManyOf<Value> {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export const toggled = <Value>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
