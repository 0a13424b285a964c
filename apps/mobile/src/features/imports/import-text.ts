import type { ArchiveAdditions, ImportReport } from '@diario/core/api/imports';
import { formatCount, formatDate } from '@diario/core/rules/format';
import { formatTotalDuration } from '@diario/core/rules/totals';

/** "120 treinos · 8 técnicas", without the counts that are zero. */
export function formatCounts(
  counts: Partial<ArchiveAdditions> & { checkInCount?: number },
): string {
  return [
    counts.checkInCount && formatCount(counts.checkInCount, 'treino'),
    counts.techniqueCount && formatCount(counts.techniqueCount, 'técnica'),
    counts.noteCount && formatCount(counts.noteCount, 'anotação', 'anotações'),
    counts.mediaCount && formatCount(counts.mediaCount, 'mídia'),
    counts.gradingCount && formatCount(counts.gradingCount, 'graduação', 'graduações'),
    counts.disciplineCount && formatCount(counts.disciplineCount, 'modalidade'),
    counts.restoresProfile && 'seu perfil',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "5h45 · de 05/01/2026 a 13/02/2026", or empty when the import adds no check-in. */
export function formatPeriod({ checkins }: ImportReport): string {
  const dates = checkins.map((checkIn) => checkIn.localDate).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return '';
  const durationMin = checkins.reduce((sum, checkIn) => sum + checkIn.durationMin, 0);
  const period = from === to ? formatDate(from) : `de ${formatDate(from)} a ${formatDate(to)}`;
  return `${formatTotalDuration(durationMin)} · ${period}`;
}
