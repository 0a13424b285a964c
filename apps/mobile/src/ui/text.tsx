import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Exposes the text as a heading to assistive technology. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[styles.base, styles[variant], { color: colors[tone], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ base: { flexShrink: 1 }, ...typography });
