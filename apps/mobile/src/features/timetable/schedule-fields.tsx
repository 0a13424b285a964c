import type { LocalDate } from '@diario/core/rules/dates';
import { formatShortWeekday } from '@diario/core/rules/format';
import { useController, type Control } from 'react-hook-form';
import { ChipGroup, MultiChipGroup } from '../../ui/chip-group';
import { DateField } from '../../ui/date-time-field';
import { SegmentedControl } from '../../ui/segmented-control';
import type { SessionValues } from './use-session-form';

const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
  value,
  label: formatShortWeekday(value),
}));

const RECURRENCE_OPTIONS = [
  { value: 'weekly', label: 'Toda semana' },
  { value: 'oneOff', label: 'Aula avulsa' },
];

interface ScheduleFieldsProps {
  control: Control<SessionValues>;
  isNew: boolean;
  /** Proposed when the user chooses a one-off class. */
  defaultDate: LocalDate;
}

function WeekdayField({ control, isNew }: Omit<ScheduleFieldsProps, 'defaultDate'>) {
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const fieldProps = { options: WEEKDAY_OPTIONS, error: fieldState.error?.message };
  return isNew ? (
    <MultiChipGroup
      {...fieldProps}
      label="Dias da semana"
      values={field.value}
      onChange={field.onChange}
    />
  ) : (
    <ChipGroup
      {...fieldProps}
      label="Dia da semana"
      value={field.value[0]}
      onChange={(weekday) => field.onChange([weekday])}
    />
  );
}

/** The weekdays of a weekly class, or the date of a one-off class. */
export function ScheduleFields({ control, isNew, defaultDate }: ScheduleFieldsProps) {
  const { field: date, fieldState } = useController({ control, name: 'date' });
  return (
    <>
      {isNew && (
        <SegmentedControl
          label="Repetição"
          hideLabel
          options={RECURRENCE_OPTIONS}
          value={date.value ? 'oneOff' : 'weekly'}
          onChange={(recurrence) =>
            date.onChange(recurrence === 'oneOff' ? (date.value ?? defaultDate) : null)
          }
        />
      )}
      {date.value ? (
        <DateField
          label="Data"
          value={date.value}
          onChange={date.onChange}
          error={fieldState.error?.message}
        />
      ) : (
        <WeekdayField control={control} isNew={isNew} />
      )}
    </>
  );
}
