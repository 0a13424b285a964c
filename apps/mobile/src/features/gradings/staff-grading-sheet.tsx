import { booleanField } from '@diario/core/api/fields';
import { gradingRoutes, gradingSchema, type Grading } from '@diario/core/api/gradings';
import type { Member } from '@diario/core/api/memberships';
import { getBeltLadder } from '@diario/core/rules/belt-ladders';
import { assertNotInFuture } from '@diario/core/rules/dates';
import { filterByDiscipline } from '@diario/core/rules/disciplines';
import { findAmbiguousProposals, proposeNextRank } from '@diario/core/rules/next-rank';
import type { InferType } from 'yup';
import { pickChangedFields } from '../../data/changed-fields';
import { useAccount, useServices } from '../../data/contexts';
import { useSchemaForm } from '../../data/use-schema-form';
import { useTodayInZone } from '../../data/use-today';
import { FormSheet } from '../../ui/form-sheet';
import type { MyAcademy } from '../academies/use-my-academies';
import { FormRankPicker } from '../belts/form-rank-picker';
import { DisciplineChips } from '../class-progress/discipline-chips';
import { useInitialDiscipline } from '../class-progress/use-initial-discipline';
import { GradingDateField, PostToWallRow } from './grading-fields';

const formSchema = gradingSchema.shape({ postToWall: booleanField });

interface StaffGradingSheetProps {
  academy: MyAcademy;
  member: Member;
  /** The grading to correct. */
  original?: Grading;
  onClose: () => void;
}

function buildCandidate({ belts, isRoster }: Member, discipline: string) {
  const [rank = null] = filterByDiscipline(belts, discipline);
  return { discipline, rank, isRoster };
}

function proposeGrading(member: Member, discipline: string) {
  return { discipline, ...proposeNextRank(buildCandidate(member, discipline)) };
}

export function StaffGradingSheet({ academy, member, original, onClose }: StaffGradingSheetProps) {
  const { diary } = useAccount();
  const { clock, createId } = useServices();
  const today = useTodayInZone(academy.timeZone);
  const defaultDiscipline = useInitialDiscipline(academy);
  const memberDiscipline = academy.disciplines.find(
    (name) => getBeltLadder(name) && filterByDiscipline(member.belts, name).length > 0,
  );
  const { discipline, belt, degree } =
    original ?? proposeGrading(member, memberDiscipline ?? defaultDiscipline);
  const defaultValues = {
    discipline,
    belt,
    degree,
    date: original?.date ?? today,
    postToWall: false,
  };
  const schemaForm = useSchemaForm(formSchema, defaultValues, saveGrading);
  const { form } = schemaForm;
  const selectedDiscipline = form.watch('discipline');

  async function saveGrading({ postToWall, ...values }: InferType<typeof formSchema>) {
    assertNotInFuture(values.date, today, 'date');
    const subject = member.displayName;
    if (original) {
      const changes = pickChangedFields(original, values);
      await diary.saveWrite(gradingRoutes.update, { ...changes, id: original.id }, { subject });
    } else {
      const input = {
        ...values,
        postToWall,
        id: createId(),
        createdAt: clock.now().toISOString(),
        academyId: academy.id,
        userId: member.userId,
      };
      await diary.saveWrite(gradingRoutes.create, input, { subject });
    }
    onClose();
  }

  function changeDiscipline(name: string) {
    form.reset(
      { ...form.getValues(), ...proposeGrading(member, name) },
      { keepDefaultValues: true },
    );
  }

  return (
    <FormSheet
      {...schemaForm}
      title={original ? 'Corrigir graduação' : 'Registrar graduação'}
      subtitle={member.displayName}
      onClose={onClose}
    >
      <DisciplineChips
        disciplines={academy.disciplines}
        value={selectedDiscipline}
        onChange={changeDiscipline}
      />
      <FormRankPicker
        discipline={selectedDiscipline}
        proposals={
          original ? undefined : findAmbiguousProposals(buildCandidate(member, selectedDiscipline))
        }
      />
      <GradingDateField today={today} />
      {!original && !member.isRoster && <PostToWallRow />}
    </FormSheet>
  );
}
