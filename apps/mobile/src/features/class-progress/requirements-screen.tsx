import { formatRequirement, listBeltRequirements } from '@diario/core/rules/class-progress';
import { useState } from 'react';
import { QueryFallback } from '../../data/query-fallback';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { MyAcademy } from '../academies/use-my-academies';
import { RankBelt } from '../belts/rank-belt';
import { StaffGuard } from '../panel/staff-guard';
import { DisciplineChips } from './discipline-chips';
import { RequirementSheet } from './requirement-sheet';
import { useInitialDiscipline } from './use-initial-discipline';
import { useStudents } from './use-students';

const TITLE = 'Aulas e meses esperados';

function Requirements({ academy }: { academy: MyAcademy }) {
  const [discipline, setDiscipline] = useState(useInitialDiscipline(academy));
  const [editedBelt, setEditedBelt] = useState<string>();
  const query = useStudents(academy.id);
  const requirements = query.data && listBeltRequirements(query.data, discipline);
  const edited = requirements?.find(({ belt }) => belt === editedBelt);

  return (
    <Screen title={TITLE} back>
      <Text tone="muted">
        O que a academia espera, em cada faixa, entre uma graduação e a seguinte. Os alunos não veem
        esses números, e eles não impedem nenhuma graduação.
      </Text>
      <DisciplineChips
        hideLabel
        disciplines={academy.disciplines}
        value={discipline}
        onChange={setDiscipline}
      />
      {requirements ? (
        <RowGroup>
          {requirements.map((requirement) => (
            <ListRow
              key={requirement.belt}
              title={requirement.belt}
              subtitle={formatRequirement(requirement)}
              trailing={
                <RankBelt discipline={discipline} belt={requirement.belt} degree={0} size="mini" />
              }
              chevron
              onPress={() => setEditedBelt(requirement.belt)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={query} />
      )}
      {edited && (
        <RequirementSheet
          academyId={academy.id}
          requirement={edited}
          onClose={() => setEditedBelt(undefined)}
        />
      )}
    </Screen>
  );
}

export function RequirementsScreen() {
  return <StaffGuard title={TITLE}>{(academy) => <Requirements academy={academy} />}</StaffGuard>;
}
