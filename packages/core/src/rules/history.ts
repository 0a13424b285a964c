import { ATTIRE_LABELS, type CheckIn } from '../api/check-ins';
import type { LocalDate } from './dates';
import { groupBy } from './group-by';
import { memoizeByIdentity } from './memoize';
import { buildSearchText, normalizeForSearch, parseSearchTerms } from './search';
import { sumCheckIns, type Totals } from './totals';

export interface HistoryMonth {
  /** `YYYY-MM` */
  month: string;
  checkIns: readonly CheckIn[];
}

export type HistoryItem =
  | { type: 'month'; key: string; firstDate: LocalDate; totals: Totals }
  | { type: 'checkIn'; key: string; checkIn: CheckIn; isFirst: boolean; isLast: boolean };

/** Newest first. Dates and timestamps sort as text, so no locale comparison is needed. */
export function compareCheckIns(first: CheckIn, second: CheckIn): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? 1 : -1;
  if (first.occurredAt !== second.occurredAt) return first.occurredAt < second.occurredAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

/** Newest month first. The check-ins of each month keep their order. */
export function groupByMonth(checkIns: readonly CheckIn[]): HistoryMonth[] {
  return [...groupBy(checkIns, ({ localDate }) => localDate.slice(0, 7))]
    .map(([month, group]) => ({ month, checkIns: group }))
    .sort((first, second) => (first.month < second.month ? 1 : -1));
}

/** Memoized, so that each search filters sorted rows and its matches sort in linear time. */
const listSortedCheckIns = memoizeByIdentity((checkIns: readonly CheckIn[]) =>
  [...checkIns].sort(compareCheckIns),
);

/** A flat list for virtualization: each month's heading, then its check-ins, newest first. */
export function buildHistoryItems(months: readonly HistoryMonth[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const { month, checkIns } of months) {
    const totals = sumCheckIns(checkIns);
    items.push({ type: 'month', key: month, firstDate: `${month}-01`, totals });
    listSortedCheckIns(checkIns).forEach((checkIn, index) => {
      const isLast = index === checkIns.length - 1;
      items.push({ type: 'checkIn', key: checkIn.id, checkIn, isFirst: index === 0, isLast });
    });
  }
  return items;
}

/** Call it ahead of a search to take the cost of normalization off the first keystroke. */
export const getCheckInSearchText = memoizeByIdentity(({ discipline, attire, note }: CheckIn) =>
  buildSearchText([discipline, attire && ATTIRE_LABELS[attire], note]),
);

const getNormalizedName = memoizeByIdentity(({ name }: { name: string }) =>
  normalizeForSearch(name),
);

/**
 * Searches the discipline, the attire, the note and the names of the techniques trained. A month
 * without a match is omitted.
 */
export function searchHistory(
  months: readonly HistoryMonth[],
  techniques: ReadonlyMap<string, { name: string }>,
  query: string,
): readonly HistoryMonth[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return months;

  function matchesTerm(checkIn: CheckIn, term: string): boolean {
    if (getCheckInSearchText(checkIn).includes(term)) return true;
    return checkIn.techniqueIds.some((id) => {
      const technique = techniques.get(id);
      return technique && getNormalizedName(technique).includes(term);
    });
  }

  const isMatch = (checkIn: CheckIn) => terms.every((term) => matchesTerm(checkIn, term));
  return months
    .map(({ month, checkIns }) => ({
      month,
      checkIns: listSortedCheckIns(checkIns).filter(isMatch),
    }))
    .filter(({ checkIns }) => checkIns.length > 0);
}
