import type { ClassProgress } from '@diario/core/api/class-progress';
import type { Session } from '@diario/core/api/timetable';
import { formatAbsence } from '@diario/core/rules/attendance';
import { formatClassCount, type Standing } from '@diario/core/rules/class-progress';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { CheckboxRow } from '../../ui/checkbox-row';
import { List } from '../../ui/list';
import { getRowPosition, type RowPosition } from '../../ui/row-frame';
import { RankCaption } from '../class-progress/rank-caption';
import { useStandings } from '../class-progress/use-students';
import { PersonAvatar } from '../memberships/person-avatar';
import { useNameSearch } from '../memberships/use-members';
import type { NamedStudent } from './use-marks';

type PresenceHandler = (student: NamedStudent, isPresent: boolean) => void;

function formatStudentCaption(standing: Standing): string | undefined {
  if (standing.absent) return formatAbsence(standing);
  if (standing.isEligible) return formatClassCount(standing);
  return standing.isRoster ? 'sem conta' : undefined;
}

interface StudentRowProps extends RowPosition {
  standing: Standing;
  isPresent: boolean;
  onChange: PresenceHandler;
}

const StudentRow = memo(function StudentRow({
  standing,
  isPresent,
  onChange,
  ...position
}: StudentRowProps) {
  const { displayName, discipline, rank } = standing;
  return (
    <CheckboxRow
      {...position}
      label={displayName}
      picture={<PersonAvatar person={standing} />}
      subtitle={
        <RankCaption discipline={discipline} rank={rank} text={formatStudentCaption(standing)} />
      }
      checked={isPresent}
      onChange={(isChecked) => onChange(standing, isChecked)}
    />
  );
});

interface RollCallListProps {
  session: Session;
  students: ClassProgress;
  searchText: string;
  presentUserIds: ReadonlySet<string>;
  onChange: PresenceHandler;
  empty: ReactNode;
}

/** The class's regulars, then everyone else, each by name. */
export function RollCallList({
  session,
  students,
  searchText,
  presentUserIds,
  onChange,
  empty,
}: RollCallListProps) {
  const standings = useStandings(students, session.discipline);
  // A mark makes its student a regular, so the set is read once to keep the order stable.
  const [regularIds] = useState(() => {
    const regulars = standings.filter((standing) =>
      standing.regularSessionIds.includes(session.id),
    );
    return new Set(regulars.map(({ id }) => id));
  });
  const orderedStandings = useMemo(
    () => [
      ...standings.filter(({ id }) => regularIds.has(id)),
      ...standings.filter(({ id }) => !regularIds.has(id)),
    ],
    [standings, regularIds],
  );
  const matches = useNameSearch(orderedStandings, searchText);

  return (
    <List
      data={matches}
      extraData={presentUserIds}
      keyExtractor={(standing) => standing.id}
      renderItem={({ item, index }) => (
        <StudentRow
          {...getRowPosition(index, matches.length)}
          standing={item}
          isPresent={presentUserIds.has(item.userId)}
          onChange={onChange}
        />
      )}
      empty={empty}
    />
  );
}
