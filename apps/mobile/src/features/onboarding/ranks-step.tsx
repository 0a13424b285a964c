import { disciplineSchema } from '@diario/core/api/disciplines';
import { getBeltLadder } from '@diario/core/rules/belt-ladders';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { array, object, type InferType } from 'yup';
import { useSchemaForm } from '../../data/use-schema-form';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { RankPicker } from '../belts/rank-picker';

const ranksSchema = object({ ranks: array(disciplineSchema).required() });

export type DisciplineAnswer = InferType<typeof disciplineSchema>;

interface RanksStepProps {
  defaultRanks: DisciplineAnswer[];
  onBack: (ranks: DisciplineAnswer[]) => void;
  onSubmit: (ranks: DisciplineAnswer[]) => Promise<void>;
}

export function RanksStep({ defaultRanks, onBack, onSubmit }: RanksStepProps) {
  const { form, submit, errorMessage } = useSchemaForm(
    ranksSchema,
    { ranks: defaultRanks },
    (values) => onSubmit(values.ranks),
  );
  const ranks = form.watch('ranks');

  // This step is not a route, so Android's back button would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack(ranks);
      return true;
    });
    return () => subscription.remove();
  }, [onBack, ranks]);

  return (
    <Screen
      title="Sua graduação hoje"
      back={() => onBack(ranks)}
      footer={<SubmitButton label="Começar" errorMessage={errorMessage} onPress={submit} />}
    >
      {ranks.map(
        ({ discipline, currentBelt, currentDegree }, index) =>
          getBeltLadder(discipline) && (
            <Card key={discipline} role="group" aria-label={discipline}>
              <Text variant="heading" headingLevel={2}>
                {discipline}
              </Text>
              <RankPicker
                discipline={discipline}
                value={{ belt: currentBelt, degree: currentDegree }}
                error={form.formState.errors.ranks?.[index]?.currentBelt?.message}
                onChange={({ belt, degree }) => {
                  form.setValue(`ranks.${index}.currentBelt`, belt);
                  form.setValue(`ranks.${index}.currentDegree`, degree);
                  form.clearErrors(`ranks.${index}`);
                }}
              />
            </Card>
          ),
      )}
    </Screen>
  );
}
