import type { ReactNode } from 'react';
import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import { Row, type LayoutProps } from './layout';
import type { Option, OptionValue, SingleChoiceProps } from './option';

/** Wraps chips over as many lines as they need. Their touch targets supply most of the row gap. */
export function ChipRow({ style, ...props }: LayoutProps) {
  return <Row wrap {...props} style={[{ rowGap: 2 }, style]} />;
}

interface ChipGroupProps<Value extends OptionValue> extends FieldProps, SingleChoiceProps<Value> {
  /** Makes the choice optional: called when the selected chip is pressed again. */
  onClear?: () => unknown;
  /** Extra chips after the options. */
  children?: ReactNode;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  onClear,
  children,
  ...field
}: ChipGroupProps<Value>) {
  return (
    <Field {...field}>
      <ChipRow role="radiogroup" aria-label={field.label}>
        {options.map(({ value: optionValue, ...chip }) => (
          <Chip
            key={String(optionValue)}
            {...chip}
            role="radio"
            selected={optionValue === value}
            onPress={() => (optionValue === value && onClear ? onClear() : onChange(optionValue))}
          />
        ))}
        {children}
      </ChipRow>
    </Field>
  );
}

interface MultiChipGroupProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => unknown;
  /** Extra chips after the options. */
  children?: ReactNode;
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  values,
  onChange,
  children,
  ...field
}: MultiChipGroupProps<Value>) {
  function toggleValue(value: Value) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }
  return (
    <Field {...field}>
      <ChipRow role="group" aria-label={field.label}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={String(value)}
            {...chip}
            role="checkbox"
            selected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        {children}
      </ChipRow>
    </Field>
  );
}
