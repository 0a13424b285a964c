import type { CheckIn } from '@diario/core/api/check-ins';
import { router } from 'expo-router';
import { memo } from 'react';
import { useRows } from '../../data/use-diary';
import { Card } from '../../ui/card';
import { Touchable } from '../../ui/touchable';
import { CurrentBelt } from '../belts/current-belt';
import { useMyDisciplines } from '../belts/use-my-disciplines';

export const BeltsCard = memo(function BeltsCard({ checkIns }: { checkIns: readonly CheckIn[] }) {
  const disciplines = useMyDisciplines();
  const gradings = useRows('gradings');
  if (disciplines.length === 0) return null;
  return (
    <Touchable
      label={undefined}
      accessibilityHint="Abre as faixas e graduações"
      onPress={() => router.navigate('/faixas')}
    >
      <Card gap="lg">
        {disciplines.map((row) => (
          <CurrentBelt key={row.id} userDiscipline={row} gradings={gradings} checkIns={checkIns} />
        ))}
      </Card>
    </Touchable>
  );
});
