import type { LocalDate } from '@diario/core/rules/dates';
import { useController } from 'react-hook-form';
import { CheckboxRow } from '../../ui/checkbox-row';
import { DateField } from '../../ui/date-time-field';

// Both are bound to the enclosing `FormProvider`.

export function GradingDateField({ today }: { today: LocalDate }) {
  const { field, fieldState } = useController<{ date: LocalDate }>({ name: 'date' });
  return (
    <DateField
      label="Data"
      value={field.value}
      onChange={field.onChange}
      max={today}
      error={fieldState.error?.message}
    />
  );
}

export function PostToWallRow({ subtitle }: { subtitle?: string }) {
  const { field } = useController<{ postToWall: boolean }>({ name: 'postToWall' });
  return (
    <CheckboxRow
      label="Publicar no mural"
      subtitle={subtitle}
      checked={field.value}
      onChange={field.onChange}
    />
  );
}
