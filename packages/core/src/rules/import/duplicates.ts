import type { ImportedCheckIn } from '../../api/imports';
import { MAX_CHECK_INS_PER_DAY } from '../limits';
import { normalizeForSearch } from '../search';

export interface DayPartition<Candidate> {
  added: Candidate[];
  overLimit: Candidate[];
}

/**
 * Splits the `candidates` of one date, leaving out duplicates. Each `stored` check-in makes one
 * candidate of its discipline a duplicate, preferring the candidate that resembles it most.
 */
export function partitionDay<Candidate extends ImportedCheckIn>(
  candidates: readonly Candidate[],
  stored: readonly ImportedCheckIn[],
  dayCheckInCount: number,
): DayPartition<Candidate> {
  const unmatched = new Set(stored);
  const remaining = new Map(candidates.map((row) => [row, normalizeForSearch(row.discipline)]));

  for (const fields of [['durationMin', 'note'], ['durationMin'], []] as const) {
    for (const checkIn of unmatched) {
      const storedKey = normalizeForSearch(checkIn.discipline);
      const match = [...remaining].find(
        ([row, key]) => key === storedKey && fields.every((field) => row[field] === checkIn[field]),
      );
      if (!match) continue;
      remaining.delete(match[0]);
      unmatched.delete(checkIn);
    }
  }

  const newRows = [...remaining.keys()];
  const freeCount = Math.max(MAX_CHECK_INS_PER_DAY - dayCheckInCount, 0);
  return {
    added: newRows.slice(0, freeCount),
    overLimit: newRows.slice(freeCount),
  };
}
