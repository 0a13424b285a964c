import { Column, type LayoutProps } from './layout';
import { createThemedStyles, radii, spacing } from './theme';

interface CardProps extends LayoutProps {
  tinted?: boolean;
}

export function Card({ tinted, gap = 'md', style, ...props }: CardProps) {
  const styles = useStyles();
  return <Column {...props} gap={gap} style={[styles.card, tinted && styles.tinted, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tinted: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
}));
