import type { BeltRequirement, Progress, Student } from '../api/class-progress';
import { formatCount, formatNumber } from './format';
import { isSameName } from './search';

/** A student's progress in one discipline, measured against the academy's requirement. */
export interface Standing {
  student: Student;
  /** Undefined for a student who neither holds a belt in the discipline nor attends it. */
  progress?: Progress;
  requirement?: BeltRequirement;
  isEligible: boolean;
}

export function findRequirement(
  requirements: readonly BeltRequirement[],
  discipline: string,
  belt: string,
): BeltRequirement | undefined {
  return requirements.find(
    (requirement) =>
      isSameName(requirement.discipline, discipline) && isSameName(requirement.belt, belt),
  );
}

export function getStanding(
  student: Student,
  discipline: string,
  requirements: readonly BeltRequirement[],
): Standing {
  const progress = student.progress.find((entry) => isSameName(entry.discipline, discipline));
  if (!progress?.rank) return { student, progress, isEligible: false };
  const requirement = findRequirement(requirements, discipline, progress.rank.belt);
  const isEligible =
    requirement !== undefined &&
    progress.classCount >= (requirement.classCount ?? 0) &&
    progress.monthCount >= (requirement.monthCount ?? 0);
  return { student, progress, requirement, isEligible };
}

function formatRatio(
  count: number,
  expectedCount: number | null | undefined,
  singular: string,
  plural?: string,
): string {
  return expectedCount
    ? `${formatNumber(count)} de ${formatCount(expectedCount, singular, plural)}`
    : formatCount(count, singular, plural);
}

/** "31 aulas", or "31 de 40 aulas" against a requirement. */
export function formatClassCount({ progress, requirement }: Partial<Standing>): string {
  return formatRatio(progress?.classCount ?? 0, requirement?.classCount, 'aula');
}

/** "4 meses", or "4 de 6 meses" against a requirement. */
export function formatMonthCount({ progress, requirement }: Partial<Standing>): string {
  return formatRatio(progress?.monthCount ?? 0, requirement?.monthCount, 'mês', 'meses');
}
