import { ATTIRE_LABELS, type CheckIn } from '@diario/core/api/check-ins';
import { countDaysBetween, getWeekday, type LocalDate } from '@diario/core/rules/dates';
import { formatDuration, formatRelativeDate, formatShortWeekday } from '@diario/core/rules/format';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDiary } from '../../data/use-diary';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import type { RowPosition } from '../../ui/row-frame';
import { Text } from '../../ui/text';
import { sizes } from '../../ui/theme';
import { SyncBadge } from '../sync-status/sync-badge';

interface HistoryRowProps extends RowPosition {
  checkIn: CheckIn;
  today: LocalDate;
}

/** "Hoje", "Ontem", otherwise "Qua". */
function formatDayName(date: LocalDate, today: LocalDate): string {
  return Math.abs(countDaysBetween(date, today)) <= 1
    ? formatRelativeDate(date, today)
    : formatShortWeekday(getWeekday(date));
}

export const HistoryRow = memo(function HistoryRow({
  checkIn,
  today,
  ...position
}: HistoryRowProps) {
  const { id, localDate, attire, note, techniqueIds } = checkIn;
  const techniqueNames = useDiary(({ tables }) =>
    techniqueIds
      .flatMap((techniqueId) => tables.techniques.get(techniqueId)?.name ?? [])
      .join(', '),
  );
  const details = [attire && ATTIRE_LABELS[attire], techniqueNames].filter(Boolean).join(' · ');
  const isOnWall = checkIn.visibility === 'academy';

  return (
    <ListRow
      {...position}
      title={`${checkIn.discipline} · ${formatDuration(checkIn.durationMin)}`}
      leading={
        <Column align="center" style={styles.date}>
          <Text variant="heading">{Number(localDate.slice(8))}</Text>
          <Text variant="caption" tone="muted">
            {formatDayName(localDate, today)}
          </Text>
        </Column>
      }
      subtitle={
        <>
          {!!details && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {details}
            </Text>
          )}
          {!!note && (
            <Text variant="caption" numberOfLines={2}>
              {note}
            </Text>
          )}
          <SyncBadge rowId={id} />
        </>
      }
      trailing={
        <Icon
          icon={isOnWall ? Users : Lock}
          label={isOnWall ? 'No mural' : 'Só eu'}
          size={16}
          tone="muted"
        />
      }
      onPress={() => router.navigate({ pathname: '/check-in', params: { id } })}
    />
  );
});

const styles = StyleSheet.create({ date: { minWidth: sizes.touchTarget } });
