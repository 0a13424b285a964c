import { ATTIRE_LABELS, type CheckIn } from '../api/check-ins';
import type { LocalDate } from './dates';
import { groupBy } from './group-by';
import { matchesSearchTerms, normalizeForSearch, parseSearchTerms } from './search';
import { sumCheckIns, type Totals } from './totals';

export type HistoryItem =
  | { type: 'month'; key: string; firstDate: LocalDate; totals: Totals }
  | { type: 'checkIn'; key: string; checkIn: CheckIn; isFirst: boolean; isLast: boolean };

/** Newest first. Dates and timestamps sort as text, so no locale comparison is needed. */
export function compareCheckIns(first: CheckIn, second: CheckIn): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? 1 : -1;
  if (first.occurredAt !== second.occurredAt) return first.occurredAt < second.occurredAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

/** A flat list for virtualization: each month's heading, then its check-ins, newest first. */
export function buildHistoryItems(checkIns: readonly CheckIn[]): HistoryItem[] {
  const sorted = [...checkIns].sort(compareCheckIns);
  const items: HistoryItem[] = [];
  for (const [month, group] of groupBy(sorted, ({ localDate }) => localDate.slice(0, 7))) {
    items.push({ type: 'month', key: month, firstDate: `${month}-01`, totals: sumCheckIns(group) });
    group.forEach((checkIn, index) => {
      const isLast = index === group.length - 1;
      items.push({ type: 'checkIn', key: checkIn.id, checkIn, isFirst: index === 0, isLast });
    });
  }
  return items;
}

// Rows are immutable, so each is normalized once.
const searchTextsByRow = new WeakMap<object, string>();

function getSearchText<Row extends object>(row: Row, readText: (row: Row) => string): string {
  let text = searchTextsByRow.get(row);
  if (text === undefined) {
    text = normalizeForSearch(readText(row));
    searchTextsByRow.set(row, text);
  }
  return text;
}

// NUL separates fields: stored text never contains it, so no term matches across two of them.
function readCheckInText({ discipline, attire, note }: CheckIn): string {
  return `${discipline}\0${attire ? ATTIRE_LABELS[attire] : ''}\0${note ?? ''}`;
}

/** Call it ahead of a search to take the cost of normalization off the first keystroke. */
export function getCheckInSearchText(checkIn: CheckIn): string {
  return getSearchText(checkIn, readCheckInText);
}

/** Searches the discipline, the attire, the note and the names of the techniques trained. */
export function searchCheckIns(
  checkIns: readonly CheckIn[],
  techniques: ReadonlyMap<string, { name: string }>,
  query: string,
): readonly CheckIn[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return checkIns;
  return checkIns.filter((checkIn) => {
    let text = getCheckInSearchText(checkIn);
    for (const id of checkIn.techniqueIds) {
      const technique = techniques.get(id);
      if (technique) text += `\0${getSearchText(technique, ({ name }) => name)}`;
    }
    return matchesSearchTerms(text, terms);
  });
}
