import { formatCount } from '@diario/core/rules/format';
import { buildRepertoire, type RepertoireCell } from '@diario/core/rules/repertoire';
import { deduplicateNames } from '@diario/core/rules/search';
import { listUsedDisciplines } from '@diario/core/rules/technique-names';
import { useMemo, useState } from 'react';
import { useRows } from '../../data/use-diary';
import { Row } from '../../ui/layout';
import { listNameOptions } from '../../ui/option';
import { Screen } from '../../ui/screen';
import { SelectChip } from '../../ui/select-chip';
import { Text } from '../../ui/text';
import { useMyDisciplines } from '../belts/use-my-disciplines';
import { openNewTechnique } from '../techniques/navigation';
import { useDefaultDiscipline } from '../techniques/use-default-discipline';
import { CellSheet } from './cell-sheet';
import { RepertoireGrid } from './repertoire-grid';

export function RepertoireScreen() {
  const techniques = useRows('techniques');
  const defaultDiscipline = useDefaultDiscipline();
  const disciplines = deduplicateNames([
    ...listUsedDisciplines(techniques),
    ...useMyDisciplines().map((row) => row.discipline),
    defaultDiscipline,
  ]);
  const [discipline, setDiscipline] = useState(disciplines[0] ?? defaultDiscipline);
  const repertoire = useMemo(
    () => buildRepertoire(techniques, discipline),
    [techniques, discipline],
  );
  const [openCell, setOpenCell] = useState<RepertoireCell | null>(null);

  function addTechnique({ position, type }: RepertoireCell) {
    setOpenCell(null);
    openNewTechnique({ discipline, type, position: position ?? '' });
  }

  return (
    <Screen title="Repertório" subtitle="Toque em uma lacuna para preenchê-la" back scroll={false}>
      <Row justify="space-between" wrap>
        <SelectChip
          label="Modalidade"
          options={listNameOptions(disciplines)}
          value={discipline}
          onChange={setDiscipline}
        />
        <Text variant="caption" tone="muted">
          {formatCount(repertoire.techniqueCount, 'técnica')}
        </Text>
      </Row>
      <RepertoireGrid
        key={discipline}
        repertoire={repertoire}
        onPressCell={(cell) =>
          cell.techniques.length > 0 ? setOpenCell(cell) : addTechnique(cell)
        }
      />
      {openCell && (
        <CellSheet
          cell={openCell}
          onAdd={() => addTechnique(openCell)}
          onClose={() => setOpenCell(null)}
        />
      )}
    </Screen>
  );
}
