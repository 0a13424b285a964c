import { formatMonth } from '@diario/core/rules/format';
import { buildHistoryItems, type HistoryItem, type HistoryMonth } from '@diario/core/rules/history';
import { formatTotals } from '@diario/core/rules/totals';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequestSync } from '../../data/use-sync';
import { useToday } from '../../data/use-today';
import { List, type ListProps } from '../../ui/list';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/theme';
import { useIsFirstFrame } from '../../ui/use-is-first-frame';
import { HistoryRow } from './history-row';

interface HistoryListProps extends Pick<ListProps<HistoryItem>, 'header' | 'empty'> {
  months: readonly HistoryMonth[];
}

/** Fills a screen even with one check-in a month. Older months are sorted after the first frame. */
const FIRST_FRAME_MONTH_COUNT = 8;

/** Check-ins by month, newest first. */
export function HistoryList({ months, ...listProps }: HistoryListProps) {
  const today = useToday();
  const requestSync = useRequestSync();
  const isTruncated = useIsFirstFrame(months.length > FIRST_FRAME_MONTH_COUNT);
  const items = useMemo(
    () => buildHistoryItems(isTruncated ? months.slice(0, FIRST_FRAME_MONTH_COUNT) : months),
    [months, isTruncated],
  );

  const renderItem = useCallback(
    ({ item, index }: { item: HistoryItem; index: number }) =>
      item.type === 'month' ? (
        <View style={[styles.month, index === 0 && styles.firstMonth]}>
          <Section title={formatMonth(item.firstDate)} detail={formatTotals(item.totals)} />
        </View>
      ) : (
        <HistoryRow
          checkIn={item.checkIn}
          isFirst={item.isFirst}
          isLast={item.isLast}
          today={today}
        />
      ),
    [today],
  );

  return (
    <List
      {...listProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onRefresh={requestSync}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  firstMonth: { paddingTop: spacing.xs },
});
