import { attendanceRoutes } from '@diario/core/api/attendance';
import type { Member } from '@diario/core/api/memberships';
import {
  formatAbsence,
  formatAttendanceCount,
  getPresetRange,
} from '@diario/core/rules/attendance';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useQuery } from '../../data/use-query';
import { useTodayInZone } from '../../data/use-today';
import { ListRow } from '../../ui/list-row';
import type { MyAcademy } from '../academies/use-my-academies';
import { EntriesSheet } from './entries-sheet';

/** One member's row of the attendance screen's default range, whose cached reply it shares. */
export function MemberAttendance({ academy, member }: { academy: MyAcademy; member: Member }) {
  const [isOpen, setIsOpen] = useState(false);
  const today = useTodayInZone(academy.timeZone);
  const input = { academyId: academy.id, ...getPresetRange('last30', today) };
  const { data } = useQuery(attendanceRoutes.list, input);
  const row = data?.items.find(({ userId }) => userId === member.userId);
  // Staff who did not attend have no row.
  const count = row?.count ?? 0;
  const details = [`${formatAttendanceCount(count)} em 30 dias`, row && formatAbsence(row)];
  return (
    <>
      <ListRow
        title="Presença"
        subtitle={data ? details.filter(Boolean).join(' · ') : 'Últimos 30 dias'}
        icon={ChartColumn}
        chevron
        disabled={!data}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EntriesSheet
          student={{ ...member, count }}
          input={input}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
