import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, radii, spacing } from './theme';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  icon?: IconComponent;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column align="center" gap="lg" style={styles.container}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={28} tone="accent" />
        </View>
      )}
      <Column gap="xs" style={styles.texts}>
        <Text variant="heading" align="center" headingLevel={2}>
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingVertical: spacing.xxl },
  icon: { padding: spacing.xl, borderRadius: radii.full, backgroundColor: colors.accentTint },
  texts: { width: '100%', maxWidth: 320 },
}));
