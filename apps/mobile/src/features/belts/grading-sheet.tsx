import type { UserDiscipline } from '@diario/core/api/disciplines';
import { idField } from '@diario/core/api/fields';
import { gradingRoutes, gradingSchema, type Grading } from '@diario/core/api/gradings';
import { getBeltLadder } from '@diario/core/rules/belt-ladders';
import type { Rank } from '@diario/core/rules/belts';
import { assertNotInFuture } from '@diario/core/rules/dates';
import { filterByDiscipline } from '@diario/core/rules/disciplines';
import { proposeNextRank } from '@diario/core/rules/next-rank';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import type { InferType } from 'yup';
import { pickChangedFields } from '../../data/changed-fields';
import { useAccount, useServices } from '../../data/contexts';
import { useRow } from '../../data/use-diary';
import { useSchemaForm } from '../../data/use-schema-form';
import { useToday } from '../../data/use-today';
import { DateField } from '../../ui/date-time-field';
import { goBack } from '../../ui/go-back';
import { RouteSheet } from '../../ui/route-sheet';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { DisciplinePicker } from './discipline-picker';
import { FormRankPicker } from './form-rank-picker';
import { PostToWallField } from './post-to-wall-field';
import { useMyDisciplines } from './use-my-disciplines';

const formSchema = gradingSchema.shape({ wallAcademyId: idField.nullable() });

function getSuggestedRank(discipline: string, disciplines: readonly UserDiscipline[]): Rank {
  const [row] = filterByDiscipline(disciplines, discipline);
  const rank = row ? { belt: row.currentBelt, degree: row.currentDegree } : null;
  return proposeNextRank({ discipline, rank });
}

/** Records one of the user's own gradings, or edits the one named by the `id` parameter. */
export function GradingSheet() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [grading] = useState(useRow('gradings', id));
  if (!id || (grading && !grading.confirmed)) return <GradingForm original={grading} />;
  return (
    <RouteSheet title="Graduação">
      <Text tone="muted">
        {grading
          ? 'Só a academia pode corrigir uma graduação confirmada.'
          : 'Essa graduação foi excluída.'}
      </Text>
    </RouteSheet>
  );
}

function GradingForm({ original }: { original?: Grading }) {
  const { diary } = useAccount();
  const { clock, createId } = useServices();
  const today = useToday();
  const disciplines = useMyDisciplines();
  const names = disciplines.map(({ discipline }) => discipline);
  const defaultName = original?.discipline ?? names.find(getBeltLadder) ?? names[0] ?? '';
  const { belt, degree } = original ?? getSuggestedRank(defaultName, disciplines);
  const { form, submit, errorMessage } = useSchemaForm(
    formSchema,
    { discipline: defaultName, belt, degree, date: original?.date ?? today, wallAcademyId: null },
    saveGrading,
  );
  const { control, formState } = form;
  const { field: discipline } = useController({ control, name: 'discipline' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: wall } = useController({ control, name: 'wallAcademyId' });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  async function saveGrading({ wallAcademyId, ...values }: InferType<typeof formSchema>) {
    assertNotInFuture(values.date, today, 'date');
    if (original) {
      const changes = pickChangedFields(original, values);
      await diary.saveWrite(gradingRoutes.update, { ...changes, id: original.id });
    } else {
      await diary.saveWrite(gradingRoutes.create, {
        ...values,
        ...(wallAcademyId && { postToWall: true, academyId: wallAcademyId }),
        id: createId(),
        createdAt: clock.now().toISOString(),
      });
    }
    allowLeave();
    goBack();
  }

  function changeDiscipline(name: string) {
    if (name === discipline.value) return;
    const rank = getSuggestedRank(name, disciplines);
    form.setValue('belt', rank.belt);
    form.setValue('degree', rank.degree);
    discipline.onChange(name);
  }

  return (
    <RouteSheet
      title={original ? 'Editar graduação' : 'Nova graduação'}
      footer={<SubmitButton label="Salvar" errorMessage={errorMessage} onPress={submit} />}
    >
      <FormProvider {...form}>
        <DisciplinePicker
          value={discipline.value}
          onChange={changeDiscipline}
          suggestions={names}
          error={formState.errors.discipline?.message}
        />
        <FormRankPicker discipline={discipline.value} />
        <DateField label="Data" value={date.value} onChange={date.onChange} max={today} />
        {!original && <PostToWallField academyId={wall.value} onChange={wall.onChange} />}
      </FormProvider>
    </RouteSheet>
  );
}
