import type { Rank } from '@diario/core/rules/belts';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RankBelt } from '../belts/rank-belt';

interface RankCaptionProps {
  discipline: string;
  rank: Rank | null | undefined;
  text?: string;
}

/** A row's subtitle: a small belt, followed by `text`. */
export function RankCaption({ discipline, rank, text }: RankCaptionProps) {
  return (
    <Row wrap style={{ flexShrink: 1, rowGap: 2 }}>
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
