import { getBeltLadder, JIU_JITSU_CHILD_LADDER, NO_BELT, type BeltPreset } from './belt-ladders';
import type { LocalDate, Timestamp } from './dates';
import { formatCount } from './format';
import { isSameName } from './search';

export interface Rank {
  belt: string;
  degree: number;
}

interface DatedRank extends Rank {
  discipline: string;
  date: LocalDate;
  confirmed: boolean;
  createdAt: Timestamp;
}

interface Baseline {
  discipline: string;
  baselineBelt: string;
  baselineDegree: number;
  baselineDate: LocalDate;
}

/** Every preset of `discipline`, lowest first. Children's belts rank between white and blue. */
export function listBeltPresets(discipline: string): BeltPreset[] {
  const belts = getBeltLadder(discipline)?.belts ?? [];
  if (discipline !== 'Jiu-Jitsu') return belts;
  return [...belts.slice(0, 1), ...JIU_JITSU_CHILD_LADDER.belts.slice(1), ...belts.slice(1)];
}

export function findBeltPreset(discipline: string, belt: string): BeltPreset | undefined {
  return listBeltPresets(discipline).find((preset) => isSameName(preset.name, belt));
}

/** False when either belt is free text, since its position on the ladder is unknown. */
export function isLowerRank(discipline: string, rank: Rank, reference: Rank): boolean {
  if (isSameName(rank.belt, reference.belt)) return rank.degree < reference.degree;
  const presets = listBeltPresets(discipline);
  const findIndex = ({ belt }: Rank) => presets.findIndex(({ name }) => isSameName(name, belt));
  return findIndex(rank) !== -1 && findIndex(rank) < findIndex(reference);
}

/** Oldest first. On one date, confirmed gradings come last, in the order recorded. */
export function compareGradings(first: DatedRank, second: DatedRank): number {
  return (
    first.date.localeCompare(second.date) ||
    Number(first.confirmed) - Number(second.confirmed) ||
    first.createdAt.localeCompare(second.createdAt)
  );
}

/** The grading that sets the current belt, or undefined while the baseline sets it. */
export function findCurrentGrading<Grading extends DatedRank>(
  baseline: Baseline,
  gradings: Iterable<Grading>,
): Grading | undefined {
  const latest = [...gradings]
    .filter((grading) => isSameName(grading.discipline, baseline.discipline))
    .sort(compareGradings)
    .at(-1);
  if (!latest || latest.date >= baseline.baselineDate) return latest;
  const baselineRank = { belt: baseline.baselineBelt, degree: baseline.baselineDegree };
  return isLowerRank(baseline.discipline, latest, baselineRank) ? undefined : latest;
}

export function deriveCurrentBelt(baseline: Baseline, gradings: Iterable<DatedRank>) {
  const grading = findCurrentGrading(baseline, gradings);
  return {
    currentBelt: grading?.belt ?? baseline.baselineBelt,
    currentDegree: grading?.degree ?? baseline.baselineDegree,
  };
}

/** "Azul", "Azul · 2 graus", "Preta · 3º dan" */
export function formatRank(discipline: string, { belt, degree }: Rank): string {
  if (degree === 0) return belt;
  const isDan = getBeltLadder(discipline)?.degreeNoun === 'dan';
  return `${belt} · ${isDan ? `${degree}º dan` : formatCount(degree, 'grau')}`;
}

/** The rank of a beginner in `discipline`. */
export function getInitialRank(discipline: string): Rank {
  return { belt: getBeltLadder(discipline)?.belts[0]?.name ?? NO_BELT, degree: 0 };
}
