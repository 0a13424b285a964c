import { TECHNIQUE_TYPE_LABELS } from '@diario/core/api/techniques';
import { formatCount } from '@diario/core/rules/format';
import type { RepertoireCell } from '@diario/core/rules/repertoire';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { createThemedStyles, radii } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatCellTitle } from './labels';

/** A cell with this many techniques is drawn in the full accent colour. */
const SOLID_COUNT = 3;

interface CellProps {
  cell: RepertoireCell;
  onPress: () => void;
}

function formatCellLabel(cell: RepertoireCell): string {
  const count = cell.techniques.length;
  const contents = count === 0 ? 'nenhuma técnica, adicionar' : formatCount(count, 'técnica');
  return `${formatCellTitle(cell)}: ${contents}`;
}

/** A cell that names its own type, for a layout with no column headings. */
export function CellChip({ cell, onPress }: CellProps) {
  const count = cell.techniques.length;
  const typeLabel = TECHNIQUE_TYPE_LABELS[cell.type];
  return (
    <Chip
      label={count === 0 ? `+ ${typeLabel}` : `${typeLabel} · ${count}`}
      accessibilityLabel={formatCellLabel(cell)}
      selected={count > 0}
      onPress={onPress}
    />
  );
}

export function GridCell({ cell, onPress }: CellProps) {
  const styles = useStyles();
  const count = cell.techniques.length;
  const isSolid = count >= SOLID_COUNT;
  return (
    <Touchable label={formatCellLabel(cell)} onPress={onPress} style={styles.target}>
      {count === 0 ? (
        <View style={[styles.surface, styles.empty]}>
          <Text tone="muted">+</Text>
        </View>
      ) : (
        <View style={[styles.surface, isSolid ? styles.solid : styles.tinted]}>
          <Text variant="bodyStrong" tone={isSolid ? 'onAccent' : 'accent'}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, padding: 2 },
  surface: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
  },
  empty: { borderColor: colors.line },
  tinted: { borderColor: colors.accentMuted, backgroundColor: colors.accentTint },
  solid: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
