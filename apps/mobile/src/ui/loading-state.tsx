import { ActivityIndicator } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { spacing, useTheme } from './theme';

/** For data fetched from the server. The diary is local and never shows this. */
export function LoadingState({ label = 'Carregando…' }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <Column role="status" align="center" gap="md" style={{ padding: spacing.xxl }}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}
