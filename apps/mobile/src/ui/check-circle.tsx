import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { createThemedStyles, radii } from './theme';

interface CheckCircleProps {
  checked: boolean;
  /** Draws an accent outline, as for today in the week strip. */
  highlighted?: boolean;
}

/** Decorative: the parent carries the role and the state. */
export function CheckCircle({ checked, highlighted }: CheckCircleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, highlighted && styles.highlighted, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={18} tone="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  highlighted: { borderWidth: 2, borderColor: colors.accent },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
