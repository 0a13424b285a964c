import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { useHasLargeText } from './large-text';
import { Row } from './layout';
import { RowFrame, type RowPosition } from './row-frame';
import { Text } from './text';
import { spacing, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps
  extends
    RowPosition,
    Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded' | 'disabled'> {
  title: string;
  subtitle?: ReactNode;
  tone?: ColorName;
  icon?: IconComponent;
  /** An avatar or a thumbnail. Like `icon`, it is omitted with large text. */
  picture?: ReactNode;
  /** Essential content, such as a time. With large text it moves above the title. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside its pressable area. */
  actions?: ReactNode;
  chevron?: boolean;
  onPress?: () => unknown;
  /** The accessible name; by default, the row's text. */
  label?: string;
}

export function ListRow({
  title,
  subtitle,
  tone,
  icon,
  picture,
  leading,
  trailing,
  actions,
  chevron,
  onPress,
  label,
  isFirst,
  isLast,
  ...touchableProps
}: ListRowProps) {
  const isStacked = useHasLargeText();
  const hasCheckMark = touchableProps.role === 'checkbox' || touchableProps.role === 'radio';
  const isTrailingStacked = isStacked && !hasCheckMark;
  const content = (
    <>
      {!isStacked && (
        <>
          {icon && <Icon icon={icon} tone={tone ?? 'accent'} />}
          {picture}
          {leading}
        </>
      )}
      <View style={styles.texts}>
        {isStacked && !!leading && <Row>{leading}</Row>}
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        <Detail>{subtitle}</Detail>
        {isTrailingStacked && !!trailing && (
          <Row>
            <Detail>{trailing}</Detail>
          </Row>
        )}
      </View>
      {!isTrailingStacked && <Detail>{trailing}</Detail>}
      {chevron && !isStacked && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );
  const rowStyle = [styles.row, isStacked && styles.stackedRow];
  return (
    <RowFrame isFirst={isFirst} isLast={isLast} wrap={isStacked}>
      {onPress ? (
        <Touchable {...touchableProps} label={label} onPress={onPress} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {actions}
    </RowFrame>
  );
}

function Detail({ children }: { children: ReactNode }) {
  if (children === '') return null;
  if (typeof children !== 'string' && typeof children !== 'number') return children;
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.md,
  },
  // Leaves room for one icon button; wider `actions` wrap.
  stackedRow: { minWidth: '75%' },
  texts: { flex: 1, minWidth: '35%', gap: 2 },
});
