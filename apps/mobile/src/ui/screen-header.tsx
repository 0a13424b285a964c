import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { useHasLargeText } from './large-text';
import { Column, Row } from './layout';
import { Text } from './text';
import { spacing } from './theme';

// The header is pinned, so it must leave most of a small screen to the content.
const MAX_TITLE_SCALE = 1.25;
const MAX_CAPTION_SCALE = 1.5;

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
  const canWrap = useHasLargeText() && !hideTitle;
  return (
    <Row gap="md" wrap={canWrap} style={styles.header}>
      {back && (
        <View style={styles.back}>
          <IconButton label="Voltar" icon={ArrowLeft} onPress={back === true ? goBack : back} />
        </View>
      )}
      {leading}
      <Column fill style={canWrap && styles.largeTitles}>
        {!!overline && <Caption text={overline} />}
        {!hideTitle && (
          <Text
            variant={back || leading ? 'title' : 'largeTitle'}
            headingLevel={1}
            numberOfLines={maxTitleLines}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
        )}
        {!!subtitle && <Caption text={subtitle} />}
      </Column>
      {!!actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_CAPTION_SCALE}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  largeTitles: { minWidth: '50%' },
  // Aligns the arrow, rather than its touch target, with the content below.
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
