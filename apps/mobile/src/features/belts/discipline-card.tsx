import { getBeltLadder, NO_BELT } from '@diario/core/rules/belt-ladders';
import {
  listBeltPeriods,
  type BeltHistory,
  type BeltPeriod,
} from '@diario/core/rules/belt-periods';
import { findCurrentGrading } from '@diario/core/rules/belts';
import { formatCount, formatTimeSpan } from '@diario/core/rules/format';
import { useState } from 'react';
import { useToday } from '../../data/use-today';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useHasLargeText } from '../../ui/large-text';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BaselineSheet } from './baseline-sheet';
import { CurrentBelt } from './current-belt';
import { RankBelt } from './rank-belt';

function formatPeriodLength({ from, to, isLowerBound }: BeltPeriod): string {
  return `${isLowerBound ? 'Pelo menos ' : ''}${formatTimeSpan(from, to)}`;
}

/** The current belt, then the time and classes on each belt, latest first. */
export function DisciplineCard(history: BeltHistory) {
  const { userDiscipline, gradings } = history;
  const { discipline } = userDiscipline;
  const [isEditing, setIsEditing] = useState(false);
  const periods = listBeltPeriods(history, useToday())
    .filter(({ belt, from, to }) => belt !== NO_BELT && from < to)
    .reverse();
  const hasLargeText = useHasLargeText();
  const beltNoun = getBeltLadder(discipline)?.beltNoun;

  return (
    <Card>
      <CurrentBelt {...history} />
      {periods.length > 0 && <Divider />}
      {periods.map((period) => (
        <Row key={period.from} gap="md">
          <Column fill>
            <Text variant="control">{`${period.belt} · ${formatCount(period.classCount, 'treino')}`}</Text>
            <Text variant="caption" tone="muted">
              {formatPeriodLength(period)}
            </Text>
          </Column>
          {!hasLargeText && (
            <Column aria-hidden>
              <RankBelt discipline={discipline} belt={period.belt} degree={0} size="mini" />
            </Column>
          )}
        </Row>
      ))}
      {beltNoun && !findCurrentGrading(userDiscipline, gradings) && (
        <Button
          variant="tinted"
          compact
          label={`Corrigir ${beltNoun}`}
          accessibilityLabel={`Corrigir ${beltNoun} de ${discipline}`}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <BaselineSheet userDiscipline={userDiscipline} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
