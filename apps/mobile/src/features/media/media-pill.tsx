import { Icon, type IconComponent } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, radii, spacing } from '../../ui/theme';

interface MediaPillProps {
  label: string;
  icon?: IconComponent;
  selected?: boolean;
}

/** A short label that stays readable over any photo or video. */
export function MediaPill({ label, icon, selected }: MediaPillProps) {
  const styles = useStyles();
  const tone = selected ? 'media' : 'onMedia';
  return (
    <Row gap="xs" style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    justifyContent: 'center',
    minHeight: 28,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  selected: { backgroundColor: colors.onMedia },
}));
