import type { CheckIn } from '../api/check-ins';
import type { UserDiscipline } from '../api/disciplines';
import type { Grading } from '../api/gradings';
import { getBeltLadder } from './belt-ladders';
import { compareGradings, findBeltPreset, findCurrentGrading, getInitialRank } from './belts';
import { addDays, type LocalDate } from './dates';
import { filterByDiscipline } from './disciplines';
import { formatCount, formatTimeSpan } from './format';
import { isSameName } from './search';

export interface BeltPeriod {
  belt: string;
  from: LocalDate;
  to: LocalDate;
  classCount: number;
  /** The belt was received before `from`, on an unknown date. */
  isLowerBound: boolean;
}

export interface BeltHistory {
  userDiscipline: UserDiscipline;
  gradings: readonly Grading[];
  checkIns: readonly CheckIn[];
}

interface RankEvent {
  belt: string;
  date: LocalDate;
  /** False for the baseline and for a degree, which only show that the belt was already held. */
  isPromotion: boolean;
}

function listRankEvents({ userDiscipline, gradings, checkIns }: BeltHistory): RankEvent[] {
  const { discipline, baselineBelt, baselineDate } = userDiscipline;
  const sorted = filterByDiscipline(gradings, discipline).sort(compareGradings);
  const events = sorted.map(({ belt, date, degree }) => {
    const isPromotion = degree <= (findBeltPreset(discipline, belt)?.minDegree ?? 0);
    return { belt, date, isPromotion };
  });
  const earlierGradings = sorted.filter(({ date }) => date < baselineDate);
  if (findCurrentGrading(userDiscipline, earlierGradings)) return events;

  // No belt precedes the first one, so older classes also belong to it.
  const isFirstBelt = baselineBelt === getInitialRank(discipline).belt;
  const date = (isFirstBelt ? checkIns : []).reduce(
    (earliest, { localDate }) => (localDate < earliest ? localDate : earliest),
    baselineDate,
  );
  events.splice(earlierGradings.length, 0, { belt: baselineBelt, date, isPromotion: false });
  return events;
}

/**
 * The time and classes on each belt, oldest first. A class on the day of a promotion counts for
 * the previous belt. A belt whose last day is unknown is omitted.
 */
export function listBeltPeriods(history: BeltHistory, today: LocalDate): BeltPeriod[] {
  const checkIns = filterByDiscipline(history.checkIns, history.userDiscipline.discipline);
  const starts = listRankEvents({ ...history, checkIns }).filter(
    ({ belt }, index, events) => !isSameName(belt, events[index - 1]?.belt ?? ''),
  );
  return starts.flatMap(({ belt, date: from, isPromotion }, index) => {
    const next = starts[index + 1];
    if (next && !next.isPromotion) return [];
    const to = next?.date ?? today;
    const firstDate = isPromotion ? addDays(from, 1) : from;
    const classes = checkIns.filter(({ localDate }) => localDate >= firstDate && localDate <= to);
    return { belt, from, to, classCount: classes.length, isLowerBound: !isPromotion };
  });
}

/** The discipline's check-ins after the date of its current grading; with no grading, all of them. */
export function listCheckInsSinceGrading({ userDiscipline, gradings, checkIns }: BeltHistory) {
  const grading = findCurrentGrading(userDiscipline, gradings);
  return filterByDiscipline(checkIns, userDiscipline.discipline).filter(
    ({ localDate }) => !grading || localDate > grading.date,
  );
}

/** "31 treinos em 4 meses desde o último grau", or the total while no grading sets the belt. */
export function formatProgressSinceGrading(
  history: BeltHistory,
  today: LocalDate,
  classCount = listCheckInsSinceGrading(history).length,
): string {
  const { discipline } = history.userDiscipline;
  const grading = findCurrentGrading(history.userDiscipline, history.gradings);
  if (!grading) return formatCount(classCount, 'treino registrado', 'treinos registrados');
  if (grading.date >= today) return 'Graduação recebida hoje';

  const degreeNoun = getBeltLadder(discipline)?.degreeNoun ?? 'grau';
  const reference = grading.degree > 0 ? `o último ${degreeNoun}` : 'a última graduação';
  return `${formatCount(classCount, 'treino')} em ${formatTimeSpan(grading.date, today)} desde ${reference}`;
}
