import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, mapToStyles, typography, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Exposes the text as a heading to assistive technology. */
  headingLevel?: 1 | 2 | 3;
}

// Titles start large, so at full scale a long word would not fit the width of a phone.
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  largeTitle: 1.3,
  title: 1.5,
};

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const toneStyles = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[styles.base, styles[variant], toneStyles[tone], align && styles[align], style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  ...typography,
});

const useToneStyles = createThemedStyles(({ colors }) =>
  mapToStyles(colors, (color) => ({ color })),
);
