import type { Rank } from '@diario/core/rules/belts';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { typography } from '../../ui/theme';
import { RankBelt } from '../belts/rank-belt';

interface RankCaptionProps {
  discipline: string;
  rank: Rank | null | undefined;
  text?: string;
}

/** A row's subtitle: a small belt, followed by `text`. */
export function RankCaption({ discipline, rank, text }: RankCaptionProps) {
  if (!rank && !text) return null;
  return (
    <Row wrap style={styles.caption}>
      {rank && (
        <RankBelt discipline={discipline} belt={rank.belt} degree={rank.degree} size="mini" />
      )}
      {!!text && (
        <Text variant="caption" tone="muted">
          {text}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // `minHeight` gives rows the same height with and without `text`.
  caption: {
    flexShrink: 1,
    alignContent: 'center',
    rowGap: 2,
    minHeight: typography.caption.lineHeight,
  },
});
