import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radii, spacing, useTheme } from './theme';

interface BadgeProps {
  label: string;
  tone?: 'accent' | 'muted' | 'done' | 'streak' | 'error';
  icon?: IconComponent;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const { colors } = useTheme();
  const surface =
    tone === 'accent'
      ? { backgroundColor: colors.accentTint, borderColor: colors.accentTint }
      : { backgroundColor: colors.card, borderColor: colors[tone] };
  return (
    <Row gap="xs" style={[styles.badge, surface]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
