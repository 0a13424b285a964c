import { compareGradings } from '@diario/core/rules/belts';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useRows } from '../../data/use-diary';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { getRowPosition } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useCheckInsWhileFocused } from '../check-ins/use-check-ins-while-focused';
import { DisciplineCard } from './discipline-card';
import { GradingRow } from './grading-row';
import { useMyDisciplines } from './use-my-disciplines';

export function BeltsScreen() {
  const disciplines = useMyDisciplines();
  const gradings = useRows('gradings');
  const checkIns = useCheckInsWhileFocused();

  return (
    <Screen
      title="Faixas"
      back
      scroll={false}
      footer={
        <Button
          label="Registrar graduação"
          icon={Plus}
          onPress={() => router.navigate('/graduacao')}
        />
      }
    >
      <List
        data={[...gradings].sort(compareGradings).reverse()}
        keyExtractor={(grading) => grading.id}
        renderItem={({ item, index }) => (
          <GradingRow grading={item} {...getRowPosition(index, gradings.length)} />
        )}
        header={
          <>
            {disciplines.map((row) => (
              <DisciplineCard
                key={row.id}
                userDiscipline={row}
                gradings={gradings}
                checkIns={checkIns}
              />
            ))}
            <Section title="Graduações" />
          </>
        }
        empty={
          <Text tone="muted">
            Registre cada faixa e grau, inclusive os antigos, para guardar sua trajetória.
          </Text>
        }
      />
    </Screen>
  );
}
