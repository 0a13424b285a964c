import type { ImportedCheckIn, ImportProblem } from '@diario/core/api/imports';
import { formatDate, formatDuration, formatNumber } from '@diario/core/rules/format';
import { List, type ListProps } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { getRowPosition } from '../../ui/row-frame';
import { Text } from '../../ui/text';

type ReportItem = ImportedCheckIn | ImportProblem;

interface ReportListProps extends Pick<ListProps<ReportItem>, 'header' | 'empty'> {
  items: readonly ReportItem[];
  isArchive: boolean;
}

export function ReportList({ items, isArchive, ...listProps }: ReportListProps) {
  function renderItem({ item, index }: { item: ReportItem; index: number }) {
    const position = getRowPosition(index, items.length);
    if ('message' in item) {
      const line = `${isArchive ? 'Registro' : 'Linha'} ${formatNumber(item.line)}`;
      const title = item.section ? `${item.section} · ${line}` : line;
      return <ListRow {...position} title={title} tone="error" subtitle={item.message} />;
    }
    const note = item.note && (
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {item.note}
      </Text>
    );
    return (
      <ListRow
        {...position}
        title={`${item.discipline} · ${formatDuration(item.durationMin)}`}
        subtitle={note}
        trailing={formatDate(item.localDate)}
      />
    );
  }

  return <List {...listProps} data={items} renderItem={renderItem} />;
}
