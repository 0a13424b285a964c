import type { Session } from '@diario/core/api/timetable';
import type { LocalDate } from '@diario/core/rules/dates';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { Controller } from 'react-hook-form';
import { TimeField } from '../../ui/date-time-field';
import { FormSheet } from '../../ui/form-sheet';
import { FormTextField } from '../../ui/form-text-field';
import type { MyAcademy } from '../academies/use-my-academies';
import { DisciplinePicker } from '../belts/discipline-picker';
import { DurationField } from '../check-ins/duration-field';
import { ScheduleFields } from './schedule-fields';
import { useSessionForm, type SessionValues } from './use-session-form';

interface SessionSheetProps {
  academy: MyAcademy;
  /** Absent for a new class. */
  session?: Session;
  defaultDate: LocalDate;
  onSaved: (values: SessionValues) => void;
  onClose: () => void;
}

export function SessionSheet({
  academy,
  session,
  defaultDate,
  onSaved,
  onClose,
}: SessionSheetProps) {
  const schemaForm = useSessionForm(academy, session, onSaved);
  const { control } = schemaForm.form;
  return (
    <FormSheet {...schemaForm} title={session ? 'Editar aula' : 'Nova aula'} onClose={onClose}>
      <ScheduleFields control={control} isNew={!session} defaultDate={defaultDate} />
      <Controller
        control={control}
        name="startTime"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <TimeField label="Início" value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <Controller
        control={control}
        name="durationMin"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DurationField value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <Controller
        control={control}
        name="discipline"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DisciplinePicker
            value={value}
            onChange={onChange}
            suggestions={academy.disciplines}
            error={error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="level"
        label="Nível ou nome (opcional)"
        placeholder="Fundamentos, Infantil, Seminário…"
        maxLength={MAX_LENGTH.name}
      />
    </FormSheet>
  );
}
