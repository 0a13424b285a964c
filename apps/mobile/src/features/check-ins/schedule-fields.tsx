import { getDefaultsForClass, type CheckInContext } from '@diario/core/rules/check-in-defaults';
import { addDays } from '@diario/core/rules/dates';
import { formatRelativeDate } from '@diario/core/rules/format';
import { MAX_BACKDATE_DAYS } from '@diario/core/rules/limits';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../data/use-today';
import { ChipGroup, ChipRow } from '../../ui/chip-group';
import { DateField } from '../../ui/date-time-field';
import { Field } from '../../ui/field';
import { SelectChip } from '../../ui/select-chip';
import { useClassesOn, type AcademyClass } from '../timetable/use-classes';
import { setCheckInValues, type CheckInFieldProps } from './check-in-values';

/** With more classes than this, they are listed in a sheet of their own. */
const MAX_CLASS_CHIP_COUNT = 4;

export function CheckInDateField({ form }: CheckInFieldProps) {
  const today = useToday();
  const value = useWatch({ control: form.control, name: 'localDate' });
  return (
    <DateField
      label="Data"
      hideLabel
      value={value}
      displayText={formatRelativeDate(value, today)}
      min={addDays(today, -MAX_BACKDATE_DAYS)}
      max={today}
      onChange={(localDate) =>
        localDate !== value && setCheckInValues(form, { localDate, sessionId: null })
      }
    />
  );
}

/** The start time, with only what tells the class apart from the other `classes`. */
function formatClassLabel(
  { startTime, discipline, level, academy }: AcademyClass,
  classes: readonly AcademyClass[],
): string {
  const isOnlyDiscipline = classes.every((other) => other.discipline === discipline);
  const isOnlyAcademy = classes.every((other) => other.academy.id === academy.id);
  const isOnlyAtTime = classes.filter((other) => other.startTime === startTime).length === 1;
  const parts = [
    startTime,
    (!isOnlyDiscipline || !level) && discipline,
    (isOnlyDiscipline || !isOnlyAtTime) && level,
    !isOnlyAcademy && `· ${academy.name}`,
  ];
  return parts.filter(Boolean).join(' ');
}

export function ClassField({ form, context }: CheckInFieldProps & { context: CheckInContext }) {
  const [localDate, sessionId] = useWatch({
    control: form.control,
    name: ['localDate', 'sessionId'],
  });
  const classes = useClassesOn(localDate);
  if (classes.length === 0) return null;

  function selectClass(selectedId: string) {
    const session = classes.find(({ id }) => id === selectedId);
    if (session) setCheckInValues(form, getDefaultsForClass(session, context));
  }

  const choice = {
    options: classes.map((session) => ({
      value: session.id,
      label: formatClassLabel(session, classes),
    })),
    value: sessionId,
    onChange: selectClass,
    onClear: () => setCheckInValues(form, { sessionId: null }),
  };
  if (classes.length <= MAX_CLASS_CHIP_COUNT) return <ChipGroup label="Aula" {...choice} />;
  return (
    <Field label="Aula">
      <ChipRow>
        <SelectChip label="Escolher aula" {...choice} />
      </ChipRow>
    </Field>
  );
}
