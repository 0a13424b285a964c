import type { ImportReport } from '@diario/core/api/imports';
import { formatNumber } from '@diario/core/rules/format';
import { useMemo } from 'react';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatCounts, formatDisciplineCounts, formatPeriod } from './import-text';

export function SummaryCard({ report }: { report: ImportReport }) {
  const { checkins, archive } = report;
  const period = useMemo(() => formatPeriod(report), [report]);
  const disciplineCounts = useMemo(() => formatDisciplineCounts(report), [report]);
  const otherAdditions = formatCounts(archive ?? {});

  return (
    <Card gap="xs" aria-live="polite">
      <Row gap="sm" align="baseline" wrap>
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {formatNumber(checkins.length)}
        </Text>
        <Text tone="muted">{checkins.length === 1 ? 'treino novo' : 'treinos novos'}</Text>
      </Row>
      {!!period && <Text variant="captionStrong">{period}</Text>}
      {!!disciplineCounts && <Text variant="caption">{disciplineCounts}</Text>}
      {!!otherAdditions && <Text variant="captionStrong">E também: {otherAdditions}</Text>}
      <Text variant="caption" tone="muted">
        O que você importa fica só para você.
        {!!archive?.gradingCount && ' As graduações voltam sem a confirmação da academia.'}
      </Text>
    </Card>
  );
}
