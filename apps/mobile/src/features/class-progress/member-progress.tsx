import type { Member } from '@diario/core/api/memberships';
import { formatProgressCounts, getStanding } from '@diario/core/rules/class-progress';
import { Text } from '../../ui/text';
import { useStudents } from './use-students';

/** A member's classes and months since their last grading, for staff. */
export function MemberProgress({ member, discipline }: { member: Member; discipline: string }) {
  const { data } = useStudents(member.academyId);
  const student = data?.items.find(({ userId }) => userId === member.userId);
  if (!data || !student) return null;
  const standing = getStanding(student, discipline, data.requirements);
  return (
    <Text variant="caption" tone={standing.isEligible ? 'done' : 'muted'}>
      {formatProgressCounts(standing)}
    </Text>
  );
}
