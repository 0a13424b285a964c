import { getBeltLadder, JIU_JITSU_CHILD_LADDER, MAX_DEGREE, NO_BELT } from './belt-ladders';
import { findBeltPreset, getInitialRank, listBeltPresets, type Rank } from './belts';

/** A child's belt holds up to ten degrees, but a change of belt is first proposed after four. */
const DEFAULT_CHILD_MAX_DEGREE = 4;

interface Candidate {
  discipline: string;
  rank: Rank | null;
}

/**
 * The next degree, or the next belt after the last degree. `belt` is blank with nothing to propose.
 * `isChild` matters only on Jiu-Jitsu's white belt, with which both ladders start.
 */
export function proposeNextRank({ discipline, rank }: Candidate, { isChild = false } = {}): Rank {
  const { belt, degree } = rank ?? getInitialRank(discipline);
  const adultBelts = getBeltLadder(discipline)?.belts ?? [];
  if (belt === NO_BELT) return { belt: adultBelts[0]?.name ?? '', degree: 0 };

  const nextDegree = { belt, degree: Math.min(degree + 1, MAX_DEGREE) };
  const preset = findBeltPreset(discipline, belt);
  if (!preset) return nextDegree;

  const isSharedBelt = discipline === 'Jiu-Jitsu' && preset === adultBelts[0];
  // Only a child's white belt holds more degrees than the adult preset.
  const isChildLadder = isSharedBelt
    ? isChild || degree > preset.maxDegree
    : JIU_JITSU_CHILD_LADDER.belts.includes(preset);
  const isLastDegree = isChildLadder
    ? [DEFAULT_CHILD_MAX_DEGREE, MAX_DEGREE].includes(degree)
    : degree >= preset.maxDegree;
  if (!isLastDegree) return nextDegree;

  const belts = isChildLadder ? listBeltPresets(discipline) : adultBelts;
  const nextBelt = belts[belts.indexOf(preset) + 1];
  return nextBelt ? { belt: nextBelt.name, degree: nextBelt.minDegree } : { belt, degree };
}

/** The next rank on each of Jiu-Jitsu's ladders. */
export interface LadderProposals {
  adult: Rank;
  child: Rank;
}

/** Both proposals for a roster entry, whose age is unknown. Undefined when there is no ambiguity. */
export function findAmbiguousProposals(
  candidate: Candidate & { isRoster: boolean },
): LadderProposals | undefined {
  if (!candidate.isRoster) return undefined;
  const adult = proposeNextRank(candidate);
  const child = proposeNextRank(candidate, { isChild: true });
  return adult.belt === child.belt ? undefined : { adult, child };
}
