import type { LocalDate } from '@diario/core/rules/dates';
import { formatRelativeDate } from '@diario/core/rules/format';
import { useState } from 'react';
import { useTodayInZone } from '../../data/use-today';
import { DateField } from '../../ui/date-time-field';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup } from '../../ui/row-frame';
import type { Action } from '../../ui/touchable';
import type { MyAcademy } from '../academies/use-my-academies';
import { ClassRow } from '../timetable/class-row';
import { useClassesOn, type AcademyClass } from '../timetable/use-classes';

export function useAcademyClassesOn(academyId: string, date: LocalDate): AcademyClass[] {
  return useClassesOn(date).filter((academyClass) => academyClass.academyId === academyId);
}

interface ClassChooserProps {
  academy: MyAcademy;
  initialDate: LocalDate;
  onSelect: (academyClass: AcademyClass) => void;
  /** Offered when the date has no class. */
  emptyAction?: Action;
}

/** Lists the classes of today or of a past date. */
export function ClassChooser({ academy, initialDate, onSelect, emptyAction }: ClassChooserProps) {
  const today = useTodayInZone(academy.timeZone);
  const [date, setDate] = useState(initialDate);
  const classes = useAcademyClassesOn(academy.id, date);
  return (
    <>
      <DateField
        label="Dia da aula"
        value={date}
        displayText={formatRelativeDate(date, today)}
        max={today}
        onChange={setDate}
      />
      {classes.length === 0 && (
        <EmptyState
          title="Nenhuma aula nesse dia"
          message="Escolha outro dia ou cadastre a aula em Horários."
          action={emptyAction}
        />
      )}
      <RowGroup>
        {classes.map((academyClass) => (
          <ClassRow
            key={academyClass.id}
            academyClass={academyClass}
            chevron
            onPress={() => onSelect(academyClass)}
          />
        ))}
      </RowGroup>
    </>
  );
}
