import { Children, createContext, isValidElement, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from './theme';

export interface RowPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

const RowPositionContext = createContext<RowPosition>({ isFirst: true, isLast: true });

/** Spread the result on a virtualized row, so that the rows together look like one card. */
export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** Joins its direct children, each of which renders one row, into one card. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowPositionContext key={row.key} value={getRowPosition(index, rows.length)}>
          {row}
        </RowPositionContext>
      ))}
    </View>
  );
}

interface RowFrameProps extends RowPosition {
  wrap?: boolean;
  children: ReactNode;
}

/** One row's slice of a card. With no position and no `RowGroup`, it is a whole card. */
export function RowFrame({ wrap, children, ...position }: RowFrameProps) {
  const styles = useStyles();
  const groupPosition = use(RowPositionContext);
  const { isFirst = groupPosition.isFirst, isLast = groupPosition.isLast } = position;
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      <View
        style={[
          styles.content,
          wrap && styles.wrapped,
          !isFirst && styles.separator,
          isLast && styles.lastContent,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap', rowGap: 0, paddingVertical: spacing.xs },
  separator: { borderTopWidth: 1, borderColor: colors.line },
  // Keeps every row the same height: FlashList leaves a seam where heights differ by one point.
  lastContent: { marginBottom: -1 },
}));
