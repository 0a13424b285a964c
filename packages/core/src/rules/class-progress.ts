import type { BeltRequirement, ClassProgress, Progress, Student } from '../api/class-progress';
import { getBeltLadder, NO_BELT } from './belt-ladders';
import { formatRank, listBeltPresets } from './belts';
import { filterByDiscipline } from './disciplines';
import { formatCount, formatNumber } from './format';
import { deduplicateNames, isSameName } from './search';

/** A student's progress in one discipline, measured against the academy's requirement. */
export interface Standing extends Omit<Student, 'progress'>, Progress {
  /** The student's user id. */
  id: string;
  /** False for someone who practises only the academy's other disciplines. */
  isInDiscipline: boolean;
  requirement?: BeltRequirement;
  isEligible: boolean;
}

const NO_PROGRESS = { rank: null, hasGrading: false, classCount: 0, markCount: 0, monthCount: 0 };

export function findProgress(student: Student, discipline: string): Progress | undefined {
  return student.progress.find((progress) => isSameName(progress.discipline, discipline));
}

export function findRequirement(
  requirements: readonly BeltRequirement[],
  discipline: string,
  belt: string,
): BeltRequirement | undefined {
  return filterByDiscipline(requirements, discipline).find((row) => isSameName(row.belt, belt));
}

export function getStanding(
  student: Student,
  discipline: string,
  requirements: readonly BeltRequirement[],
): Standing {
  const storedProgress = findProgress(student, discipline);
  const progress = storedProgress ?? { ...NO_PROGRESS, discipline };
  const { rank, classCount, monthCount } = progress;
  const requirement = rank ? findRequirement(requirements, discipline, rank.belt) : undefined;
  return {
    ...student,
    ...progress,
    id: student.userId,
    isInDiscipline: storedProgress !== undefined || student.progress.length === 0,
    requirement,
    isEligible:
      requirement !== undefined &&
      classCount >= (requirement.classCount ?? 0) &&
      monthCount >= (requirement.monthCount ?? 0),
  };
}

/** A requirement, possibly blank, for each preset belt (adults' first) and each belt in use. */
export function listBeltRequirements(
  { items, requirements }: ClassProgress,
  discipline: string,
): BeltRequirement[] {
  const presets = [...(getBeltLadder(discipline)?.belts ?? []), ...listBeltPresets(discipline)];
  const heldBelts = items.flatMap((student) => findProgress(student, discipline)?.rank?.belt ?? []);
  return deduplicateNames([...presets.map(({ name }) => name), ...heldBelts]).map((belt) => ({
    classCount: null,
    monthCount: null,
    ...findRequirement(requirements, discipline, belt),
    discipline,
    belt,
  }));
}

/** "40 aulas e 6 meses" */
export function formatRequirement({ classCount, monthCount }: BeltRequirement): string {
  const parts = [
    classCount && formatCount(classCount, 'aula'),
    monthCount && formatCount(monthCount, 'mês', 'meses'),
  ];
  return parts.filter(Boolean).join(' e ') || 'Não definido';
}

export function formatCurrentRank({ discipline, rank }: Progress): string {
  return rank ? formatRank(discipline, rank) : NO_BELT;
}

function formatRatio(count: number, expectedCount: number, singular: string, plural?: string) {
  return expectedCount > 0 && count <= expectedCount
    ? `${formatNumber(count)} de ${formatCount(expectedCount, singular, plural)}`
    : formatCount(count, singular, plural);
}

/** "31 aulas", or "31 de 40 aulas" up to a requirement. */
export function formatClassCount({ classCount, requirement }: Standing): string {
  return formatRatio(classCount, requirement?.classCount ?? 0, 'aula');
}

/** "4 meses", or "4 de 6 meses" up to a requirement. */
export function formatMonthCount({ monthCount, requirement }: Standing): string {
  return formatRatio(monthCount, requirement?.monthCount ?? 0, 'mês', 'meses');
}

/** "31 de 40 aulas (28 na chamada) · 4 meses" */
export function formatProgressCounts(standing: Standing): string {
  const confirmation =
    standing.classCount > 0 ? ` (${formatNumber(standing.markCount)} na chamada)` : '';
  return `${formatClassCount(standing)}${confirmation} · ${formatMonthCount(standing)}`;
}
