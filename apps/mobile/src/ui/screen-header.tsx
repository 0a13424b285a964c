import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { spacing } from './theme';

export interface ScreenHeaderProps {
  title: string;
  /** For a screen that draws its own level 1 heading. */
  hideTitle?: boolean;
  /** For a title that the user typed, which could otherwise fill a small screen. */
  maxTitleLines?: number;
  overline?: string;
  subtitle?: string;
  /** Shows the back button. A function replaces the default navigation. */
  back?: boolean | (() => void);
  /** Content before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  hideTitle,
  maxTitleLines,
  overline,
  subtitle,
  back,
  leading,
  actions,
}: ScreenHeaderProps) {
  return (
    <Row gap="md" style={styles.header}>
      {back && (
        <View style={styles.back}>
          <IconButton label="Voltar" icon={ArrowLeft} onPress={back === true ? goBack : back} />
        </View>
      )}
      {leading}
      <Column fill>
        {!!overline && (
          <Text variant="caption" tone="muted">
            {overline}
          </Text>
        )}
        {!hideTitle && (
          <Text
            variant={back || leading ? 'title' : 'largeTitle'}
            headingLevel={1}
            numberOfLines={maxTitleLines}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {!!actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  // Aligns the arrow, rather than its touch target, with the content below.
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
