import { View } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import type { OptionValue, SingleChoiceProps } from './option';
import { Text } from './text';
import { createThemedStyles, radii, spacing } from './theme';
import { Touchable } from './touchable';

const TRACK_PADDING = 2;

export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              label={option.label}
              role="radio"
              aria-checked={isSelected}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              {option.icon && <Icon icon={option.icon} size={16} />}
              <Text variant="control" align="center" style={!isSelected && styles.unselectedLabel}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.md,
    backgroundColor: colors.line,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md - TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.card },
  unselectedLabel: { fontWeight: '400' },
}));
