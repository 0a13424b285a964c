import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { List } from './list';
import { getRowPosition, type RowPosition } from './row-frame';
import { Sheet } from './sheet';
import type { SheetPanelProps } from './sheet-panel';

/** A virtualized list makes the sheet fill the screen, which a few rows should not. */
const MAX_STATIC_ROW_COUNT = 10;

interface ListSheetProps<Item> extends Omit<SheetPanelProps, 'scroll' | 'children'> {
  items: readonly Item[];
  renderRow: (item: Item, position: RowPosition) => ReactElement;
  empty?: ReactNode;
}

export function ListSheet<Item extends { id: string }>({
  items,
  renderRow,
  empty,
  ...sheetProps
}: ListSheetProps<Item>) {
  const renderItem = (item: Item, index: number) =>
    renderRow(item, getRowPosition(index, items.length));

  if (items.length > MAX_STATIC_ROW_COUNT) {
    return (
      <Sheet {...sheetProps} scroll={false}>
        <List
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => renderItem(item, index)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.length === 0 && empty}
        {items.map((item, index) => (
          <Fragment key={item.id}>{renderItem(item, index)}</Fragment>
        ))}
      </View>
    </Sheet>
  );
}
