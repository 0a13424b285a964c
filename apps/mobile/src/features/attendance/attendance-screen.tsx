import { attendanceRoutes, type AttendanceRow } from '@diario/core/api/attendance';
import { ABSENCE_DAY_COUNT, formatRange } from '@diario/core/rules/attendance';
import { sortByDisplayName } from '@diario/core/rules/people';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useQuery, useRefreshQueries } from '../../data/use-query';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { SearchQueryContext } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing, useIsWide } from '../../ui/theme';
import type { MyAcademy } from '../academies/use-my-academies';
import { NoStudentsState } from '../class-progress/no-students-state';
import { OpenMemberButton } from '../memberships/open-member-button';
import { useNameSearch } from '../memberships/use-members';
import { StaffGuard } from '../panel/staff-guard';
import { AttendanceList, AttendanceTable } from './attendance-lists';
import { EntriesSheet } from './entries-sheet';
import { RangePicker, useRangeSelection } from './range-picker';
import { SpreadsheetButton } from './spreadsheet-button';
import { WeekdayChart } from './weekday-chart';

const TITLE = 'Presença';

const NO_ABSENCE_STATE = (
  <EmptyState
    title="Ninguém ausente"
    message={`Aparece aqui quem está há ${ABSENCE_DAY_COUNT} dias ou mais sem treinar.`}
  />
);

function Attendance({ academy }: { academy: MyAcademy }) {
  const isWide = useIsWide();
  const refreshQueries = useRefreshQueries();
  const selection = useRangeSelection(academy.timeZone);
  const [isAbsentOnly, setIsAbsentOnly] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [openRow, setOpenRow] = useState<AttendanceRow>();
  const closeSheet = () => setOpenRow(undefined);

  const input = { academyId: academy.id, ...selection.range };
  const query = useQuery(attendanceRoutes.list, input);
  const allRows = useMemo(() => sortByDisplayName(query.data?.items ?? []), [query.data]);
  const absentRows = useMemo(() => allRows.filter((row) => row.absent), [allRows]);
  const listProps = {
    rows: useNameSearch(isAbsentOnly ? absentRows : allRows, searchText),
    maxCount: allRows.reduce((maxCount, row) => Math.max(maxCount, row.count), 1),
    empty:
      allRows.length > 0 && !searchText ? (
        NO_ABSENCE_STATE
      ) : (
        <NoStudentsState query={query} searchText={searchText} />
      ),
    onOpen: setOpenRow,
  };

  const controls = (
    <>
      <RangePicker {...selection} />
      <WeekdayChart input={input} />
      <SegmentedControl
        label="Alunos"
        hideLabel
        options={[
          { value: false, label: 'Todos' },
          { value: true, label: query.data ? `Ausentes (${absentRows.length})` : 'Ausentes' },
        ]}
        value={isAbsentOnly}
        onChange={setIsAbsentOnly}
      />
    </>
  );
  const searchField = (
    <SearchField label="Buscar aluno" value={searchText} onChangeText={setSearchText} />
  );

  return (
    <Screen
      title={TITLE}
      subtitle={formatRange(input)}
      back
      wide
      scroll={false}
      actions={<SpreadsheetButton input={input} />}
    >
      {isWide ? (
        <Row fill gap="xl" align="stretch">
          <ScrollView
            style={styles.sideColumn}
            contentContainerStyle={styles.controls}
            keyboardShouldPersistTaps="handled"
          >
            {controls}
          </ScrollView>
          <Column fill gap="md">
            {searchField}
            <SearchQueryContext value={searchText}>
              <AttendanceTable {...listProps} />
            </SearchQueryContext>
          </Column>
        </Row>
      ) : (
        <AttendanceList
          {...listProps}
          header={
            <>
              {controls}
              {searchField}
            </>
          }
          onRefresh={refreshQueries}
        />
      )}
      {openRow && (
        <EntriesSheet
          student={openRow}
          input={input}
          footer={
            <OpenMemberButton academyId={academy.id} userId={openRow.userId} onOpen={closeSheet} />
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function AttendanceScreen() {
  return <StaffGuard title={TITLE}>{(academy) => <Attendance academy={academy} />}</StaffGuard>;
}

const styles = StyleSheet.create({
  sideColumn: { flexGrow: 0, width: 288 },
  controls: { gap: spacing.md, paddingBottom: spacing.xl },
});
