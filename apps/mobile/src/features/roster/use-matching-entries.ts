import type { Member } from '@diario/core/api/memberships';
import { hasSameFirstName } from '@diario/core/rules/people';
import { useMemberQuery } from '../memberships/use-members';

/** Returns a function that lists the roster entries, archived ones included, that an applicant may be. */
export function useMatchingEntries(academyId: string) {
  const members = useMemberQuery(academyId).data?.items ?? [];
  return function listMatchingEntries({ displayName }: Member): Member[] {
    return members.filter(
      (entry) => entry.isRoster && hasSameFirstName(entry.displayName, displayName),
    );
  };
}
