import { addDays, getWorldDateRange, type LocalDate } from '../rules/dates';
import { MAX_BACKDATE_DAYS } from '../rules/limits';
import type { DiarySummary } from './diary-summary';
import type { DiaryView } from './diary-view';
import type { RowLists } from './tables';

/** Increment it when `DiaryPreview` changes. Startup ignores a preview of another version. */
export const PREVIEW_VERSION = 1;

/** The part of a diary that Home shows, with the queue applied. Startup reads it before any table. */
export interface DiaryPreview {
  version: number;
  summary: Omit<DiarySummary, 'trainedDates'> & { trainedDates: LocalDate[] };
  rows: Partial<RowLists>;
}

/** Null before the first pull and after sign-out, when there are no stored rows to wait for. */
export function buildDiaryPreview(
  { replica, tables, summary }: DiaryView,
  now: Date,
): DiaryPreview | null {
  if (replica.cursor === null) return null;

  // Home offers a check-in for a roll-call mark on any date that can still take one.
  const firstDate = addDays(getWorldDateRange(now).from, -MAX_BACKDATE_DAYS);
  const checkins = [...tables.checkins.values()].filter(({ localDate }) => localDate >= firstDate);
  const { trained, untrained } = summary.reviewCandidates;
  const candidateIds = [trained?.technique, untrained].flatMap((technique) => technique?.id ?? []);
  const techniqueIds = new Set([...candidateIds, ...checkins.flatMap((row) => row.techniqueIds)]);
  return {
    version: PREVIEW_VERSION,
    summary: { ...summary, trainedDates: [...summary.trainedDates] },
    rows: {
      profiles: [...tables.profiles.values()],
      disciplines: [...tables.disciplines.values()],
      checkins,
      techniques: [...techniqueIds].flatMap((id) => tables.techniques.get(id) ?? []),
      media: [...tables.media.values()].filter((row) => candidateIds.includes(row.techniqueId)),
    },
  };
}
