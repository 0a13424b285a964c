import { TECHNIQUE_TYPE_LABELS, type TechniqueType } from '@diario/core/api/techniques';
import type { Repertoire, RepertoireCell } from '@diario/core/rules/repertoire';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/theme';
import { CellChip, GridCell } from './grid-cell';
import { formatPosition } from './labels';

const SHORT_TYPE_LABELS: Record<TechniqueType, string> = {
  ...TECHNIQUE_TYPE_LABELS,
  sweep: 'Rasp.',
  submission: 'Final.',
  pass: 'Pass.',
  combination: 'Comb.',
  defence: 'Def.',
};

const MIN_POSITION_WIDTH = 84;
const MAX_POSITION_WIDTH = 128;
const FULL_LABEL_COLUMN_WIDTH = 84;

/**
 * Positions go beside their cells where there is room, and otherwise above them. Where the
 * columns still do not fit, as with large text, the cells become chips that wrap.
 */
function useGridLayout(columnCount: number) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  const availableWidth = Math.min(width, sizes.contentWidth) - 2 * spacing.xl;
  const remainingWidth = availableWidth - columnCount * sizes.touchTarget * scale;
  const isStacked = remainingWidth < MIN_POSITION_WIDTH * scale;
  const positionWidth = isStacked ? 0 : Math.min(remainingWidth, MAX_POSITION_WIDTH * scale);
  const columnWidth = (availableWidth - positionWidth) / columnCount;
  return {
    hasColumns: remainingWidth >= 0,
    isStacked,
    positionWidth,
    typeLabels:
      columnWidth >= FULL_LABEL_COLUMN_WIDTH * scale ? TECHNIQUE_TYPE_LABELS : SHORT_TYPE_LABELS,
  };
}

interface RepertoireGridProps {
  repertoire: Repertoire;
  onPressCell: (cell: RepertoireCell) => void;
}

export function RepertoireGrid({ repertoire: { types, rows }, onPressCell }: RepertoireGridProps) {
  const { hasColumns, isStacked, positionWidth, typeLabels } = useGridLayout(types.length);
  const Cell = hasColumns ? GridCell : CellChip;
  return (
    <Column fill gap="xs">
      {/* Each cell's label names its type, so screen readers skip this row. */}
      {hasColumns && (
        <Row aria-hidden gap="none" style={{ paddingLeft: positionWidth }}>
          {types.map((type) => (
            <Text key={type} variant="caption" tone="muted" align="center" style={styles.type}>
              {typeLabels[type]}
            </Text>
          ))}
        </Row>
      )}
      <List
        data={rows}
        keyExtractor={(row) => JSON.stringify(row.position)}
        renderItem={({ item: row }) => (
          <View style={!isStacked && styles.inlineRow}>
            <Text
              variant="captionStrong"
              style={isStacked ? styles.stackedPosition : { width: positionWidth }}
            >
              {formatPosition(row.position)}
            </Text>
            <Row gap={hasColumns ? 'none' : 'xs'} wrap={!hasColumns} fill={!isStacked}>
              {row.cells.map((cell) => (
                <Cell key={cell.type} cell={cell} onPress={() => onPressCell(cell)} />
              ))}
            </Row>
          </View>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  type: { flex: 1 },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  stackedPosition: { paddingTop: spacing.sm },
});
