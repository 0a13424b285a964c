import { getBeltLadder, JIU_JITSU_CHILD_LADDER, MAX_DEGREE, type BeltPreset } from './belt-ladders';
import { findBeltPreset, listBeltPresets, type Rank } from './belts';

/** A child's belt holds up to ten degrees, but most academies change it after four. */
const USUAL_CHILD_MAX_DEGREE = 4;

function isChildBelt(preset: BeltPreset): boolean {
  return JIU_JITSU_CHILD_LADDER.belts.includes(preset);
}

/** The next degree, or the next belt after the last degree. It is only a proposal. */
export function proposeNextRank(discipline: string, rank: Rank): Rank {
  const nextDegree = { belt: rank.belt, degree: Math.min(rank.degree + 1, MAX_DEGREE) };
  const preset = findBeltPreset(discipline, rank.belt);
  if (!preset) return nextDegree;

  const adultBelts = getBeltLadder(discipline)?.belts ?? [];
  // Both ladders start with white, so only a degree above the adults' maximum identifies a child.
  const isChild =
    isChildBelt(preset) ||
    (discipline === 'Jiu-Jitsu' && preset === adultBelts[0] && rank.degree > preset.maxDegree);
  const isLastDegree = isChild
    ? [USUAL_CHILD_MAX_DEGREE, MAX_DEGREE].includes(rank.degree)
    : rank.degree >= preset.maxDegree;
  if (!isLastDegree) return nextDegree;

  const belts = isChild ? listBeltPresets(discipline) : adultBelts;
  const nextBelt = belts[belts.indexOf(preset) + 1];
  return nextBelt ? { belt: nextBelt.name, degree: nextBelt.minDegree } : rank;
}
