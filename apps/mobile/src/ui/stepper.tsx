import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, Platform } from 'react-native';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, radii, spacing } from './theme';

interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => unknown;
}

export function Stepper({ value, min, max, formatValue, onChange, ...field }: StepperProps) {
  const styles = useStyles();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} justify="space-between" style={styles.box}>
        <IconButton
          label="Diminuir"
          icon={Minus}
          variant="tinted"
          disabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite">
          {formatValue(value)}
        </Text>
        <IconButton
          label="Aumentar"
          icon={Plus}
          variant="tinted"
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
