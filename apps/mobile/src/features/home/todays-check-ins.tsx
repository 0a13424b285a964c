import { compareCheckIns } from '@diario/core/rules/history';
import { useRows } from '../../data/use-diary';
import { useToday } from '../../data/use-today';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { HistoryRow } from '../check-ins/history-row';
import { useClassesOn } from '../timetable/use-classes';

/** Today's check-ins that no class row opens, so that their notes can be written later. */
export function TodaysCheckIns() {
  const today = useToday();
  const classes = useClassesOn(today);
  const checkIns = useRows('checkins').filter(
    ({ localDate, sessionId }) =>
      localDate === today && !classes.some(({ id }) => id === sessionId),
  );
  if (checkIns.length === 0) return null;
  return (
    <Section title="Registrado hoje">
      <RowGroup>
        {checkIns.sort(compareCheckIns).map((checkIn) => (
          <HistoryRow key={checkIn.id} checkIn={checkIn} today={today} />
        ))}
      </RowGroup>
    </Section>
  );
}
