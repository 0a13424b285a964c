import { rosterRoutes, type RosterEntry } from '../../api/roster';
import type { Page } from '../../api/route';
import { isSameName } from '../../rules/search';
import { getTargetId, isWriteTo, type QueuedWrite } from '../queued-write';

function applyEdit(entry: RosterEntry, write: QueuedWrite): RosterEntry {
  if (isWriteTo(rosterRoutes.rename, write)) return { ...entry, ...write.input };
  if (!isWriteTo(rosterRoutes.saveStartingRank, write)) return entry;
  const { discipline, belt, degree, gradedOn = null, classCount } = write.input;
  const otherRanks = entry.startingRanks.filter((rank) => !isSameName(rank.discipline, discipline));
  const rank = { discipline, belt, degree, gradedOn, classCount: classCount ?? 0 };
  return { ...entry, startingRanks: [...otherRanks, rank] };
}

/** Lays a queued write over the roster of `academyId`. */
export function applyRosterWrite(
  page: Page<RosterEntry>,
  write: QueuedWrite,
  academyId: string,
): Page<RosterEntry> {
  const target = page.items.find(({ id }) => id === getTargetId(write));
  if (target) {
    const items = page.items.map((entry) => (entry === target ? applyEdit(entry, write) : entry));
    return { ...page, items };
  }
  if (!isWriteTo(rosterRoutes.create, write) || write.input.academyId !== academyId) return page;
  const entry = { ...write.input, isArchived: false, startingRanks: [] };
  return { ...page, items: [...page.items, entry] };
}
