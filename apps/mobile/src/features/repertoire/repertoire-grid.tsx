import { TECHNIQUE_TYPE_LABELS, type TechniqueType } from '@diario/core/api/techniques';
import type { Repertoire, RepertoireCell } from '@diario/core/rules/repertoire';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/theme';
import { GridCell } from './grid-cell';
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
const FULL_LABEL_COLUMN_WIDTH = 84;

/**
 * Positions go beside their cells where there is room, and otherwise above them. Columns that
 * still do not fit scroll sideways, so that no cell is smaller than a touch target.
 */
function useGridLayout(columnCount: number) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  const availableWidth = Math.min(width, sizes.contentWidth) - 2 * spacing.xl;
  const remainingWidth = availableWidth - columnCount * sizes.touchTarget * scale;
  const isStacked = remainingWidth < MIN_POSITION_WIDTH * scale;
  const positionWidth = isStacked ? 0 : Math.min(remainingWidth, availableWidth * 0.3);
  const columnWidth = (availableWidth - positionWidth) / columnCount;
  return {
    isStacked,
    positionWidth,
    gridWidth: availableWidth - Math.min(0, remainingWidth),
    typeLabels:
      columnWidth >= FULL_LABEL_COLUMN_WIDTH * scale ? TECHNIQUE_TYPE_LABELS : SHORT_TYPE_LABELS,
  };
}

interface RepertoireGridProps {
  repertoire: Repertoire;
  onPressCell: (cell: RepertoireCell) => void;
}

export function RepertoireGrid({ repertoire: { types, rows }, onPressCell }: RepertoireGridProps) {
  const { isStacked, positionWidth, gridWidth, typeLabels } = useGridLayout(types.length);
  return (
    <ScrollView horizontal bounces={false} style={styles.scroller}>
      <View style={[styles.grid, { width: gridWidth + 2 * spacing.xl }]}>
        {/* Each cell's label names its type, so screen readers skip this row. */}
        <Row aria-hidden gap="none" style={{ paddingLeft: positionWidth }}>
          {types.map((type) => (
            <Text key={type} variant="caption" tone="muted" align="center" style={styles.type}>
              {typeLabels[type]}
            </Text>
          ))}
        </Row>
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
              <Row gap="none" fill={!isStacked}>
                {row.cells.map((cell) => (
                  <GridCell key={cell.type} cell={cell} onPress={() => onPressCell(cell)} />
                ))}
              </Row>
            </View>
          )}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, marginHorizontal: -spacing.xl },
  grid: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  type: { flex: 1 },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  stackedPosition: { paddingTop: spacing.sm },
});
