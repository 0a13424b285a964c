import type { IconComponent } from './icon';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconComponent;
  disabled?: boolean;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

/** The integers from `min` to `max`, inclusive. */
export function listNumberOptions(min: number, max: number): Option<number>[] {
  return Array.from({ length: max - min + 1 }, (_, index) => ({
    value: min + index,
    label: String(min + index),
  }));
}

export function listNameOptions(names: readonly string[]): Option<string>[] {
  return names.map((name) => ({ value: name, label: name }));
}
