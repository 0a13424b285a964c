import { disciplineRoutes, type UserDiscipline } from '@diario/core/api/disciplines';
import { gradingSchema } from '@diario/core/api/gradings';
import type { Rank } from '@diario/core/rules/belts';
import { FormProvider } from 'react-hook-form';
import { useAccount } from '../../data/contexts';
import { useSchemaForm } from '../../data/use-schema-form';
import { Sheet } from '../../ui/sheet';
import { SubmitButton } from '../../ui/submit-button';
import { useGuardedClose } from '../../ui/use-discard-guard';
import { FormRankPicker } from './form-rank-picker';

const rankSchema = gradingSchema.pick(['belt', 'degree']);

interface BaselineSheetProps {
  userDiscipline: UserDiscipline;
  onClose: () => void;
}

/** Corrects the rank that was declared on adding the discipline. */
export function BaselineSheet({ userDiscipline, onClose }: BaselineSheetProps) {
  const { id, discipline, baselineBelt, baselineDegree, baselineDate } = userDiscipline;
  const { diary } = useAccount();
  const defaultRank = { belt: baselineBelt, degree: baselineDegree };
  const { form, submit, errorMessage } = useSchemaForm(rankSchema, defaultRank, saveBaseline);
  const closeSheet = useGuardedClose(form.formState.isDirty, onClose);

  async function saveBaseline({ belt: currentBelt, degree: currentDegree }: Rank) {
    await diary.saveWrite(disciplineRoutes.update, {
      id,
      currentBelt,
      currentDegree,
      baselineDate,
    });
    onClose();
  }

  return (
    <Sheet
      title={discipline}
      subtitle="A graduação que você tinha ao começar o diário."
      onClose={closeSheet}
      footer={<SubmitButton label="Salvar" errorMessage={errorMessage} onPress={submit} />}
    >
      <FormProvider {...form}>
        <FormRankPicker discipline={discipline} />
      </FormProvider>
    </Sheet>
  );
}
