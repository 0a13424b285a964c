import { getBeltLadder, JIU_JITSU_CHILD_LADDER, MAX_DEGREE, NO_BELT } from './belt-ladders';
import { findBeltPreset, getInitialRank, listBeltPresets, type Rank } from './belts';

/** A child's belt holds up to ten degrees, but a change of belt is first proposed after four. */
const USUAL_CHILD_MAX_DEGREE = 4;

interface Candidate {
  discipline: string;
  rank: Rank | null;
  isRoster: boolean;
}

/** The next degree, or the next belt after the last degree. `belt` is blank with nothing to propose. */
export function proposeNextRank({ discipline, rank, isRoster }: Candidate): Rank {
  const { belt, degree } = rank ?? getInitialRank(discipline);
  const adultBelts = getBeltLadder(discipline)?.belts ?? [];
  if (belt === NO_BELT) return { belt: adultBelts[0]?.name ?? '', degree: 0 };

  const nextDegree = { belt, degree: Math.min(degree + 1, MAX_DEGREE) };
  const preset = findBeltPreset(discipline, belt);
  if (!preset) return nextDegree;

  // Both Jiu-Jitsu ladders start with white, where having no account suggests a child.
  const isSharedBelt = discipline === 'Jiu-Jitsu' && preset === adultBelts[0];
  const isChild = isSharedBelt ? isRoster : JIU_JITSU_CHILD_LADDER.belts.includes(preset);
  const isLastDegree = isChild
    ? [USUAL_CHILD_MAX_DEGREE, MAX_DEGREE].includes(degree)
    : degree >= preset.maxDegree;
  if (!isLastDegree) return nextDegree;

  const belts = isChild ? listBeltPresets(discipline) : adultBelts;
  const nextBelt = belts[belts.indexOf(preset) + 1];
  return nextBelt ? { belt: nextBelt.name, degree: nextBelt.minDegree } : { belt, degree };
}
