import { DateTimeInput } from './date-time-input';
import type { DateTimeInputProps } from './date-time-props';
import { Field, type FieldProps } from './field';
import { Row } from './layout';

interface DateTimeFieldProps extends FieldProps, Omit<DateTimeInputProps, 'mode' | 'displayText'> {
  /** The chip's text, such as "Hoje"; by default, `value` as written in Brazil. */
  displayText?: string;
}

export function DateField({ displayText, ...props }: DateTimeFieldProps) {
  const defaultText = props.value?.split('-').reverse().join('/') || 'Escolher data';
  return <PickerField {...props} mode="date" displayText={displayText ?? defaultText} />;
}

export function TimeField({ displayText, ...props }: DateTimeFieldProps) {
  const defaultText = props.value || 'Escolher horário';
  return <PickerField {...props} mode="time" displayText={displayText ?? defaultText} />;
}

function PickerField({ hideLabel, hint, error, ...inputProps }: FieldProps & DateTimeInputProps) {
  return (
    <Field label={inputProps.label} hideLabel={hideLabel} hint={hint} error={error}>
      <Row>
        <DateTimeInput {...inputProps} />
      </Row>
    </Field>
  );
}
