import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List, type ListProps } from './list';
import { getRowPosition, type RowPosition } from './row-frame';
import { Section } from './section';
import { spacing } from './theme';

interface ListSection<Item> {
  title: string;
  detail?: string;
  items: readonly Item[];
}

type Entry<Item> =
  | { type: 'heading'; key: string; title: string; detail?: string }
  | { type: 'row'; key: string; item: Item; position: RowPosition };

interface SectionListProps<Item> extends Pick<ListProps<Item>, 'header' | 'empty' | 'onRefresh'> {
  sections: readonly ListSection<Item>[];
  renderRow: (item: Item, position: RowPosition) => ReactElement;
}

function listEntries<Item extends { id: string }>({
  items,
  ...heading
}: ListSection<Item>): Entry<Item>[] {
  if (items.length === 0) return [];
  const rows = items.map((item, index): Entry<Item> => {
    return { type: 'row', key: item.id, item, position: getRowPosition(index, items.length) };
  });
  return [{ type: 'heading', key: heading.title, ...heading }, ...rows];
}

/** A virtualized list of titled cards. Empty sections are omitted, and ids must be unique. */
export function SectionList<Item extends { id: string }>({
  sections,
  renderRow,
  ...listProps
}: SectionListProps<Item>) {
  return (
    <List
      {...listProps}
      data={sections.flatMap(listEntries)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry, index }) =>
        entry.type === 'row' ? (
          renderRow(entry.item, entry.position)
        ) : (
          <View style={{ paddingTop: index === 0 ? 0 : spacing.lg, paddingBottom: spacing.sm }}>
            <Section title={entry.title} detail={entry.detail} />
          </View>
        )
      }
    />
  );
}
