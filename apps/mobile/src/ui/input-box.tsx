import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, radii, spacing, typography, useTheme } from './theme';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** Starts a `multiline` input at the height of its text, for a field pinned over the keyboard. */
  compact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outlined input shared by `TextField` and `SearchField`. */
export function InputBox({
  label,
  invalid,
  compact,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = invalid ? colors.error : colors.accent;
  return (
    <View
      style={[
        styles.box,
        inputProps.readOnly && styles.readOnly,
        (isFocused || invalid) && { borderColor: activeColor },
        isFocused && { boxShadow: `0 0 0 1px ${activeColor}` },
      ]}
    >
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        {...inputProps}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, compact && styles.compact]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.line, backgroundColor: colors.background },
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, maxHeight: 200, textAlignVertical: 'top' },
  compact: { minHeight: 46, maxHeight: 120 },
}));
