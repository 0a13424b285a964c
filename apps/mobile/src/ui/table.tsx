import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { List } from './list';
import { RowFrame } from './row-frame';
import { Text } from './text';
import { spacing } from './theme';

export interface TableColumn<Item> {
  title: string;
  /** The column's share of the width; 1 by default. */
  flex?: number;
  align?: 'left' | 'right';
  renderCell: (item: Item) => ReactNode;
}

interface TableProps<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  empty?: ReactNode;
}

function getCellStyle<Item>({ flex = 1, align }: TableColumn<Item>): ViewStyle {
  return {
    flex,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    justifyContent: align === 'right' ? 'flex-end' : 'flex-start',
  };
}

/** A virtualized table with a pinned header, for a wide `Screen` whose `scroll` is false. */
export function Table<Item>({ label, columns, data, keyExtractor, empty }: TableProps<Item>) {
  if (data.length === 0) return empty;
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <RowFrame isFirst isLast={false}>
        <View role="row" style={styles.row}>
          {columns.map((column) => (
            <View key={column.title} role="columnheader" style={getCellStyle(column)}>
              <Text variant="captionStrong" tone="muted">
                {column.title}
              </Text>
            </View>
          ))}
        </View>
      </RowFrame>
      <List
        role="rowgroup"
        data={data}
        keyExtractor={keyExtractor}
        renderItem={({ item, index }) => (
          <RowFrame isFirst={false} isLast={index === data.length - 1}>
            <View role="row" style={styles.row}>
              {columns.map((column) => (
                <Cell key={column.title} column={column} item={item} />
              ))}
            </View>
          </RowFrame>
        )}
      />
    </View>
  );
}

function Cell<Item>({ column, item }: { column: TableColumn<Item>; item: Item }) {
  const content = column.renderCell(item);
  const isText = typeof content === 'string' || typeof content === 'number';
  return (
    <View role="cell" style={getCellStyle(column)}>
      {isText ? <Text>{content}</Text> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    minHeight: 52,
    paddingVertical: spacing.xs,
  },
});
