import { membershipRoutes, type Member } from '@diario/core/api/memberships';
import type { Page } from '@diario/core/api/route';
import { sortByDisplayName } from '@diario/core/rules/people';
import {
  matchesSearchTerms,
  normalizeForSearch,
  parseSearchTerms,
} from '@diario/core/rules/search';
import { applyMemberWrite } from '@diario/core/sync/overlays/members';
import type { QueuedWrite } from '@diario/core/sync/queued-write';
import { useCallback, useMemo } from 'react';
import { useQuery } from '../../data/use-query';

/** How often the panel looks for new join requests while it is on screen. */
export const REQUEST_POLL_INTERVAL_MS = 10_000;

function listByStatus(members: Member[], status: Member['status']): Member[] {
  return sortByDisplayName(members.filter((member) => member.status === status));
}

/** The members, unsorted. Only staff get join requests and roster entries, archived ones included. */
export function useMemberQuery(academyId: string, refreshIntervalMs?: number) {
  const applyWrite = useCallback(
    (page: Page<Member>, write: QueuedWrite) => applyMemberWrite(page, write, academyId),
    [academyId],
  );
  return useQuery(membershipRoutes.listMembers, { academyId }, { applyWrite, refreshIntervalMs });
}

/** The active members and the join requests, each sorted by name. */
export function useMembers(academyId: string, refreshIntervalMs?: number) {
  const query = useMemberQuery(academyId, refreshIntervalMs);
  const items = query.data?.items;
  const lists = useMemo(
    () => ({
      members: listByStatus(items ?? [], 'active'),
      requests: listByStatus(items ?? [], 'pending'),
    }),
    [items],
  );
  return { ...lists, query };
}

/** Finds one active member, without sorting the others. */
export function useMember(academyId: string, isMatch: (member: Member) => boolean) {
  const query = useMemberQuery(academyId);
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
