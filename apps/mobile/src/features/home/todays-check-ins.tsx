import { compareCheckIns } from '@diario/core/rules/history';
import { useRows } from '../../data/use-diary';
import { useToday } from '../../data/use-today';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { HistoryRow } from '../check-ins/history-row';

/** Keeps a two-tap check-in within reach, so that its note can be written later. */
export function TodaysCheckIns() {
  const today = useToday();
  const checkIns = useRows('checkins').filter(({ localDate }) => localDate === today);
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
