import { disciplineRoutes, type UserDiscipline } from '@diario/core/api/disciplines';
import { rankSchema } from '@diario/core/api/gradings';
import type { Rank } from '@diario/core/rules/belts';
import { useAccount } from '../../data/contexts';
import { useSchemaForm } from '../../data/use-schema-form';
import { FormSheet } from '../../ui/form-sheet';
import { FormRankPicker } from './form-rank-picker';

interface BaselineSheetProps {
  userDiscipline: UserDiscipline;
  onClose: () => void;
}

/** Corrects the rank that was declared on adding the discipline. */
export function BaselineSheet({ userDiscipline, onClose }: BaselineSheetProps) {
  const { id, discipline, baselineBelt, baselineDegree, baselineDate } = userDiscipline;
  const { diary } = useAccount();
  const defaultRank = { belt: baselineBelt, degree: baselineDegree };
  const schemaForm = useSchemaForm(rankSchema, defaultRank, saveBaseline);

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
    <FormSheet
      {...schemaForm}
      title={discipline}
      subtitle="A graduação que você tinha ao começar o diário."
      onClose={onClose}
    >
      <FormRankPicker discipline={discipline} />
    </FormSheet>
  );
}
