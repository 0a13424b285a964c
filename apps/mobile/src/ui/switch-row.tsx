import { View } from 'react-native';
import type { ToggleRowProps } from './checkbox-row';
import { ListRow } from './list-row';
import { createThemedStyles, radii, spacing } from './theme';

/** The whole row is the control, so the track is only drawn: a `Switch` would nest a second one. */
export function SwitchRow({ label, checked, onChange, ...rowProps }: ToggleRowProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, checked && styles.checkedTrack]}>
      <View style={[styles.thumb, checked && styles.checkedThumb]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      title={label}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={track}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.outline },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
}));
