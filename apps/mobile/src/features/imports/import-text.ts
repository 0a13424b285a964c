import type { ArchiveAdditions, ImportReport } from '@diario/core/api/imports';
import { formatCount, formatDate, formatNumber } from '@diario/core/rules/format';
import { formatTotalDuration, sumByDiscipline, sumCheckIns } from '@diario/core/rules/totals';

const MAX_LISTED_DISCIPLINES = 6;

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
  const { durationMin } = sumCheckIns(checkins);
  const period = from === to ? formatDate(from) : `de ${formatDate(from)} a ${formatDate(to)}`;
  return `${formatTotalDuration(durationMin)} · ${period}`;
}

/** "Jiu-Jitsu: 120 · Corrida: 8", which exposes rows that a filter should leave out. */
export function formatDisciplineCounts({ checkins }: ImportReport): string {
  const labels = sumByDiscipline(checkins).map(
    ({ name, classCount }) => `${name}: ${formatNumber(classCount)}`,
  );
  const listed = labels.slice(0, MAX_LISTED_DISCIPLINES).join(' · ');
  const omittedCount = labels.length - MAX_LISTED_DISCIPLINES;
  return omittedCount > 0
    ? `${listed} · e mais ${formatCount(omittedCount, 'modalidade')}`
    : listed;
}
