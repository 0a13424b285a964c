import {
  rosterNameSchema,
  rosterRoutes,
  startingRankSchema,
  type RosterEntry,
} from '@diario/core/api/roster';
import { getBeltLadder } from '@diario/core/rules/belt-ladders';
import { getInitialRank } from '@diario/core/rules/belts';
import { assertNotInFuture } from '@diario/core/rules/dates';
import { filterByDiscipline } from '@diario/core/rules/disciplines';
import { useAccount } from '../../data/contexts';
import { useLiveDefaults } from '../../data/use-live-defaults';
import { useSchemaForm } from '../../data/use-schema-form';
import { useTodayInZone } from '../../data/use-today';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/date-time-field';
import { FormSheet } from '../../ui/form-sheet';
import { FormTextField } from '../../ui/form-text-field';
import { Row } from '../../ui/layout';
import type { MyAcademy } from '../academies/use-my-academies';
import { FormRankPicker } from '../belts/form-rank-picker';
import { DisciplineChips } from '../class-progress/discipline-chips';
import { useInitialDiscipline } from '../class-progress/use-initial-discipline';
import { MemberPicker } from '../memberships/member-picker';
import { useMergeEntry } from './use-merge-entry';

export interface EntrySheetProps {
  academy: MyAcademy;
  entry: RosterEntry;
  onClose: () => void;
  /** Called once the entry is no longer an active student. */
  onRemove?: () => void;
}

export function RenameSheet({ entry: { id, academyId, displayName }, onClose }: EntrySheetProps) {
  const { diary } = useAccount();
  const schemaForm = useSchemaForm(rosterNameSchema, { displayName }, async (values) => {
    await diary.saveWrite(rosterRoutes.rename, { ...values, id, academyId });
    onClose();
  });
  return (
    <FormSheet {...schemaForm} title="Renomear aluno" onClose={onClose}>
      <FormTextField
        control={schemaForm.form.control}
        name="displayName"
        label="Nome"
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}

function getStartingRank({ startingRanks }: RosterEntry, discipline: string) {
  const blankRank = { ...getInitialRank(discipline), gradedOn: null, classCount: null };
  return { ...blankRank, ...filterByDiscipline(startingRanks, discipline)[0], discipline };
}

export function StartingRankSheet({ academy, entry, onClose }: EntrySheetProps) {
  const { diary } = useAccount();
  const today = useTodayInZone(academy.timeZone);
  const defaultDiscipline = useInitialDiscipline(academy);
  const defaultValues = getStartingRank(
    entry,
    entry.startingRanks[0]?.discipline ?? defaultDiscipline,
  );
  const schemaForm = useSchemaForm(startingRankSchema, defaultValues, async (values) => {
    if (values.gradedOn) assertNotInFuture(values.gradedOn, today, 'gradedOn');
    await diary.saveWrite(rosterRoutes.saveStartingRank, {
      ...values,
      id: entry.id,
      academyId: academy.id,
    });
    onClose();
  });
  const { form } = schemaForm;
  const { discipline, gradedOn } = form.watch();
  useLiveDefaults(form, getStartingRank(entry, discipline));
  const setGradedOn = (date: string | null) =>
    form.setValue('gradedOn', date, { shouldDirty: true });

  return (
    <FormSheet
      {...schemaForm}
      title={entry.displayName}
      subtitle="Faixa e aulas de antes do aplicativo"
      onClose={onClose}
    >
      <DisciplineChips
        disciplines={academy.disciplines}
        value={discipline}
        onChange={(name) => form.reset(getStartingRank(entry, name))}
      />
      {getBeltLadder(discipline) && (
        <>
          <FormRankPicker discipline={discipline} />
          <Row wrap align="flex-end" gap="lg">
            <DateField
              label="Última graduação (opcional)"
              value={gradedOn}
              onChange={setGradedOn}
              max={today}
            />
            {!!gradedOn && (
              <Button variant="plain" label="Limpar data" onPress={() => setGradedOn(null)} />
            )}
          </Row>
        </>
      )}
      <FormTextField
        control={form.control}
        name="classCount"
        label="Aulas já feitas (opcional)"
        hint="Desde a última graduação. As chamadas somam a partir daqui."
        inputMode="numeric"
      />
    </FormSheet>
  );
}

export function MergeSheet({ entry, onClose, onRemove }: EntrySheetProps) {
  const { userId } = useAccount();
  const mergeEntry = useMergeEntry();
  return (
    <MemberPicker
      title={`Qual é a conta de ${entry.displayName}?`}
      academyId={entry.academyId}
      isEligible={(member) => !member.isRoster && member.userId !== userId}
      onSelect={async (member) => {
        if (await mergeEntry(entry, member)) onRemove?.();
      }}
      onClose={onClose}
    />
  );
}
