import { addDays, countDaysBetween, type LocalDate } from '@diario/core/rules/dates';
import { formatRelativeDate } from '@diario/core/rules/format';
import { useState } from 'react';
import { useTodayInZone } from '../../data/use-today';
import { DateField } from '../../ui/date-time-field';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import type { Action } from '../../ui/touchable';
import type { MyAcademy } from '../academies/use-my-academies';
import { ClassRow } from '../timetable/class-row';
import { listActiveClassesOn, useSessions, type AcademyClass } from '../timetable/use-classes';

const LISTED_DAY_COUNT = 7;

interface ClassChooserProps {
  academy: MyAcademy;
  /** A date that the first list includes. */
  initialDate: LocalDate;
  onSelect: (academyClass: AcademyClass) => void;
  /** Offered when there is no class to list. */
  emptyAction?: Action;
}

/** Lists the classes of the week that ends today or on a past date, latest day first. */
export function ClassChooser({ academy, initialDate, onSelect, emptyAction }: ClassChooserProps) {
  const today = useTodayInZone(academy.timeZone);
  const isRecent = countDaysBetween(initialDate, today) < LISTED_DAY_COUNT;
  const [lastDate, setLastDate] = useState(isRecent ? today : initialDate);
  const sessions = useSessions().sessions.filter(({ academyId }) => academyId === academy.id);
  const days = Array.from({ length: LISTED_DAY_COUNT }, (_, index) => addDays(lastDate, -index))
    .map((date) => ({ date, classes: listActiveClassesOn(sessions, date) }))
    .filter(({ classes }) => classes.length > 0);

  return (
    <>
      <DateField
        label="Aulas até"
        value={lastDate}
        displayText={formatRelativeDate(lastDate, today)}
        max={today}
        onChange={setLastDate}
      />
      {days.length === 0 && (
        <EmptyState
          title="Nenhuma aula nessa semana"
          message="Escolha outro dia ou cadastre a aula em Horários."
          action={emptyAction}
        />
      )}
      {days.map(({ date, classes }) => (
        <Section key={date} title={formatRelativeDate(date, today)}>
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
        </Section>
      ))}
    </>
  );
}
