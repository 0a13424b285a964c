import { View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createThemedStyles, spacing } from './theme';
import { Touchable } from './touchable';

interface BannerProps {
  message: string;
  icon?: IconComponent;
  tone?: 'accent' | 'error';
  onPress?: () => unknown;
}

/** A full-width strip for app-wide status, such as being offline. */
export function Banner({ message, icon, tone = 'accent', onPress }: BannerProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {message}
      </Text>
    </>
  );
  return (
    <View role="status" aria-live="polite">
      {onPress ? (
        <Touchable label={message} onPress={onPress} style={styles.banner}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.banner}>{content}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.accentTint,
  },
}));
