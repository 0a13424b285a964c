import { booleanField } from '@diario/core/api/fields';
import { gradingSchema, rankSchema } from '@diario/core/api/gradings';
import { formatRank, type Rank } from '@diario/core/rules/belts';
import { formatCurrentRank } from '@diario/core/rules/class-progress';
import { assertNotInFuture, type LocalDate } from '@diario/core/rules/dates';
import { formatCount } from '@diario/core/rules/format';
import { groupBy } from '@diario/core/rules/group-by';
import { useSchemaForm } from '../../data/use-schema-form';
import { ActionSheet } from '../../ui/action-sheet';
import { FormSheet } from '../../ui/form-sheet';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { FormRankPicker } from '../belts/form-rank-picker';
import { RankBelt } from '../belts/rank-belt';
import { GradingDateField, PostToWallRow } from './grading-fields';
import type { BatchOptions, LadderChoice, Promotion } from './use-grading-day';

const optionsSchema = gradingSchema.pick(['date']).shape({ postToWall: booleanField });

interface AdjustRankSheetProps extends Promotion {
  onChange: (rank: Rank) => void;
  onClose: () => void;
}

export function AdjustRankSheet({ standing, nextRank, onChange, onClose }: AdjustRankSheetProps) {
  const schemaForm = useSchemaForm(rankSchema, nextRank, (rank) => {
    onChange(rank);
    onClose();
    return Promise.resolve();
  });
  return (
    <FormSheet
      {...schemaForm}
      title={standing.displayName}
      subtitle={`Atual: ${formatCurrentRank(standing)}`}
      submitLabel="Usar esta graduação"
      onClose={onClose}
    >
      <FormRankPicker discipline={standing.discipline} />
    </FormSheet>
  );
}

interface LadderSheetProps extends LadderChoice {
  onChange: (rank: Rank) => void;
  onClose: () => void;
}

export function LadderSheet({ standing, adult, child, onChange, onClose }: LadderSheetProps) {
  const buildAction = (rank: Rank, description: string) => ({
    label: formatRank(standing.discipline, rank),
    description,
    onPress: () => onChange(rank),
  });
  return (
    <ActionSheet
      title={`O que ${standing.displayName} recebe?`}
      actions={[buildAction(child, 'Infantil'), buildAction(adult, 'Adulto')]}
      onClose={onClose}
    />
  );
}

interface ReviewSheetProps {
  discipline: string;
  promotions: Promotion[];
  today: LocalDate;
  initialOptions?: BatchOptions;
  onSave: (options: BatchOptions) => Promise<void>;
  onClose: () => void;
}

/** Groups the students by their new rank, which also tells how many of each belt to bring. */
export function ReviewSheet({
  discipline,
  promotions,
  today,
  initialOptions,
  onSave,
  onClose,
}: ReviewSheetProps) {
  const { date = today, postToWall = false } = initialOptions ?? {};
  const schemaForm = useSchemaForm(optionsSchema, { date, postToWall }, async (options) => {
    assertNotInFuture(options.date, today, 'date');
    await onSave(options);
  });
  const groups = groupBy(promotions, ({ nextRank }) => formatRank(discipline, nextRank));

  return (
    <FormSheet
      {...schemaForm}
      title="Conferir graduações"
      subtitle={discipline}
      submitLabel={`Registrar ${formatCount(promotions.length, 'graduação', 'graduações')}`}
      onClose={onClose}
    >
      <GradingDateField today={today} />
      <PostToWallRow subtitle="Uma publicação só, sem os alunos sem conta." />
      <RowGroup>
        {[...groups].map(([title, group]) => (
          <ListRow
            key={title}
            title={title}
            subtitle={group.map(({ standing }) => standing.displayName).join(', ')}
            trailing={<RankBelt {...group[0].nextRank} discipline={discipline} size="mini" />}
          />
        ))}
      </RowGroup>
    </FormSheet>
  );
}
