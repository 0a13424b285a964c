import type { ClassProgress } from '@diario/core/api/class-progress';
import type { Session } from '@diario/core/api/timetable';
import { formatAbsence } from '@diario/core/rules/attendance';
import { formatClassCount, type Standing } from '@diario/core/rules/class-progress';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CheckboxRow } from '../../ui/checkbox-row';
import { List } from '../../ui/list';
import type { RowPosition } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { spacing, useIsWide } from '../../ui/theme';
import { RankCaption } from '../class-progress/rank-caption';
import { useStandings } from '../class-progress/use-students';
import { PersonAvatar } from '../memberships/person-avatar';
import { useNameSearch } from '../memberships/use-members';
import type { NamedStudent } from './use-marks';

const MIN_COLUMN_WIDTH = 380;
const MAX_COLUMN_COUNT = 3;

/** A string is a heading. */
type ListItem = Standing | string;

type PresenceHandler = (student: NamedStudent, isPresent: boolean) => void;

function isStanding(item: ListItem | undefined): item is Standing {
  return typeof item === 'object';
}

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / fontScale / MIN_COLUMN_WIDTH);
  return useIsWide() ? Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT)) : 1;
}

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

/** The class's regulars, then everyone else, each by name. A wide window shows them as a grid. */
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
  const matches = useNameSearch(standings, searchText);
  const items = useMemo((): ListItem[] => {
    const regulars = matches.filter(({ id }) => regularIds.has(id));
    const others = matches.filter(({ id }) => !regularIds.has(id));
    const hasBothGroups = regulars.length > 0 && others.length > 0;
    return hasBothGroups ? [...regulars, 'Demais alunos', ...others] : matches;
  }, [matches, regularIds]);
  const columnCount = useColumnCount();
  const isGrid = columnCount > 1;

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (!isStanding(item)) {
      return (
        <View style={[isGrid && styles.cell, styles.heading]}>
          <Section title={item} />
        </View>
      );
    }
    const rowProps = { standing: item, isPresent: presentUserIds.has(item.userId), onChange };
    return isGrid ? (
      <View style={styles.cell}>
        <StudentRow {...rowProps} />
      </View>
    ) : (
      <StudentRow
        {...rowProps}
        isFirst={!isStanding(items[index - 1])}
        isLast={!isStanding(items[index + 1])}
      />
    );
  }

  return (
    <View style={[styles.list, isGrid && styles.grid]}>
      <List
        // FlashList keeps the grid's row heights when `numColumns` changes.
        key={columnCount}
        data={items}
        extraData={presentUserIds}
        numColumns={columnCount}
        overrideItemLayout={(layout, item) => {
          layout.span = isStanding(item) ? 1 : columnCount;
        }}
        keyExtractor={(item) => (isStanding(item) ? item.id : item)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        empty={empty}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // Cancels the cells' outer padding, so that the cards align with the search field.
  grid: { marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
