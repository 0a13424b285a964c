import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipSurface } from './chip';
import { MODE_ICONS, type DateTimeInputProps } from './date-time-props';
import { radii, sizes, spacing, typography, useTheme } from './theme';
import { useToast } from './use-toast';

/** Partly typed years, such as 0002, fall outside these bounds and are not reported. */
const DEFAULT_BOUNDS = {
  date: { min: '1900-01-01', max: '2999-12-31' },
  time: { min: '00:00', max: '23:59' },
};

/** The browser's input lies transparent over a chip, and becomes visible for keyboard entry. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  displayText,
  min = DEFAULT_BOUNDS[mode].min,
  max = DEFAULT_BOUNDS[mode].max,
}: DateTimeInputProps) {
  const { colors, scheme } = useTheme();
  const showToast = useToast();
  const [isTyping, setIsTyping] = useState(false);
  const [draft, setDraft] = useState<string | null>(null);

  return (
    <View style={[styles.target, isTyping && styles.typing]}>
      <View aria-hidden>
        <ChipSurface label={displayText} icon={MODE_ICONS[mode]} />
      </View>
      <input
        type={mode}
        aria-label={label}
        required
        min={min}
        max={max}
        value={draft ?? value ?? ''}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setIsTyping(true)}
        onChange={({ currentTarget }) => {
          setDraft(currentTarget.value);
          if (currentTarget.validity.valid) onChange(currentTarget.value);
        }}
        onBlur={({ currentTarget: { validity } }) => {
          if (draft && (validity.rangeUnderflow || validity.rangeOverflow)) {
            showToast(`${label}: fora do período permitido. Escolha de novo.`);
          }
          setDraft(null);
          setIsTyping(false);
        }}
        style={{
          ...inputStyle,
          opacity: isTyping ? 1 : 0,
          colorScheme: scheme,
          color: colors.text,
          background: colors.card,
        }}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  paddingInline: spacing.md,
  border: 0,
  borderRadius: radii.sheet,
  fontFamily: 'system-ui',
  fontSize: typography.body.fontSize,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  typing: { minWidth: 164 },
});
