import { rosterRoutes, type RosterEntry } from '@diario/core/api/roster';
import type { Page } from '@diario/core/api/route';
import { sortByDisplayName } from '@diario/core/rules/people';
import { applyRosterWrite } from '@diario/core/sync/overlays/roster';
import type { QueuedWrite } from '@diario/core/sync/queued-write';
import { useCallback, useMemo } from 'react';
import { useQuery } from '../../data/use-query';

/** The academy's students with no account, by name, archived ones included. */
export function useRoster(academyId: string) {
  const applyWrite = useCallback(
    (page: Page<RosterEntry>, write: QueuedWrite) => applyRosterWrite(page, write, academyId),
    [academyId],
  );
  const query = useQuery(rosterRoutes.list, { academyId }, { applyWrite });
  const entries = useMemo(() => sortByDisplayName(query.data?.items ?? []), [query.data]);
  return { entries, query };
}
