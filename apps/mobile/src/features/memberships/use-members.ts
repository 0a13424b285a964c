import { membershipRoutes, type Member } from '@diario/core/api/memberships';
import { sortByDisplayName } from '@diario/core/rules/people';
import {
  matchesSearchTerms,
  normalizeForSearch,
  parseSearchTerms,
} from '@diario/core/rules/search';
import { useMemo } from 'react';
import { useQuery } from '../../data/use-query';

/** How often the panel looks for new join requests while it is on screen. */
export const REQUEST_POLL_INTERVAL_MS = 10_000;

function listByStatus(members: Member[], status: Member['status']): Member[] {
  return sortByDisplayName(members.filter((member) => member.status === status));
}

/** Each list is sorted by name. Only staff get `requests`, `archived` and roster entries. */
export function useMembers(academyId: string | undefined, refreshIntervalMs?: number) {
  const query = useQuery(membershipRoutes.listMembers, academyId ? { academyId } : null, {
    refreshIntervalMs,
  });
  const items = query.data?.items;
  const lists = useMemo(
    () => ({
      members: listByStatus(items ?? [], 'active'),
      requests: listByStatus(items ?? [], 'pending'),
      archived: listByStatus(items ?? [], 'removed'),
    }),
    [items],
  );
  return { ...lists, query };
}

/** Finds one active member, without sorting the others. */
export function useMember(academyId: string, isMatch: (member: Member) => boolean) {
  const query = useQuery(membershipRoutes.listMembers, { academyId });
  const member = query.data?.items.find((item) => item.status === 'active' && isMatch(item));
  return { member, query };
}

/** Filters `people` by the library's search rules. */
export function useNameSearch<Item extends { displayName: string }>(
  people: readonly Item[],
  searchText: string,
): Item[] {
  return useMemo(() => {
    const terms = parseSearchTerms(searchText);
    return people.filter(({ displayName }) =>
      matchesSearchTerms(normalizeForSearch(displayName), terms),
    );
  }, [people, searchText]);
}
