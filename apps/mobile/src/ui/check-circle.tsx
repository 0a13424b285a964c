import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { createThemedStyles, radii } from './theme';

interface CheckCircleProps {
  checked: boolean;
  /** Draws an accent outline, as for today in the week strip. */
  highlighted?: boolean;
  size?: number;
}

/** Decorative: the parent carries the role and the state. */
export function CheckCircle({ checked, highlighted, size = 30 }: CheckCircleProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size },
        highlighted && styles.highlighted,
        checked && styles.checked,
      ]}
    >
      {checked && <Icon icon={Check} size={size * 0.6} tone="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  highlighted: { borderWidth: 2, borderColor: colors.accent },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
