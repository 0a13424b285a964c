import type { ClassProgress, Progress, Student } from '../../api/class-progress';
import type { Grading } from '../../api/gradings';
import { rosterRoutes } from '../../api/roster';
import type { InputOf } from '../../api/route';
import { findProgress } from '../../rules/class-progress';
import {
  countDaysBetween,
  countMonthsBetween,
  getWorldDateRange,
  toLocalDate,
} from '../../rules/dates';
import { isWriteTo, type QueuedWrite } from '../queued-write';
import { applyGradingEdit, listQueuedGradings } from './gradings';
import { addPerson, updatePerson } from './people';

const MIN_DAYS_PER_MONTH = 28;

const NO_COUNTS = { classCount: 0, markCount: 0, monthCount: 0 };

function buildRosterStudent({ id, displayName }: InputOf<typeof rosterRoutes.create>): Student {
  return {
    userId: id,
    membershipId: id,
    displayName,
    avatarHash: null,
    isRoster: true,
    absent: false,
    absentDayCount: null,
    regularSessionIds: [],
    progress: [],
  };
}

function setProgress(student: Student, progress: Progress): Student {
  const previous = findProgress(student, progress.discipline);
  const others = student.progress.filter((entry) => entry !== previous);
  return { ...student, progress: [...others, progress] };
}

/** The reply dates no grading, so a backdated one is applied only when it is surely the latest. */
function applyGrading(student: Student, { discipline, belt, degree, date, createdAt }: Grading) {
  const previous = findProgress(student, discipline);
  const ageInDays = countDaysBetween(date, getWorldDateRange(new Date(createdAt)).from);
  if (previous?.rank && ageInDays > previous.monthCount * MIN_DAYS_PER_MONTH) return student;
  return setProgress(student, {
    ...NO_COUNTS,
    discipline,
    rank: { belt, degree },
    hasGrading: true,
    monthCount: countMonthsBetween(date, toLocalDate(new Date(createdAt))),
  });
}

/** A starting rank sets the belt only until the entry has another grading. */
function applyStartingRank(
  student: Student,
  { input, savedAt }: QueuedWrite<InputOf<typeof rosterRoutes.saveStartingRank>>,
) {
  const { discipline, belt, degree, gradedOn, classCount } = input;
  const previous = findProgress(student, discipline);
  if (previous?.hasGrading) return student;
  const { markCount, monthCount } = previous ?? NO_COUNTS;
  return setProgress(student, {
    discipline,
    rank: { belt, degree },
    hasGrading: false,
    classCount: markCount + (classCount ?? 0),
    markCount,
    monthCount: gradedOn
      ? countMonthsBetween(gradedOn, toLocalDate(new Date(savedAt)))
      : monthCount,
  });
}

/**
 * Lays a queued write over the students of `academyId`. An unrelated write returns `reply` itself.
 * A grading takes its corrections and its undo from `queuedWrites`, since they name no student.
 */
export function applyStudentWrite(
  reply: ClassProgress,
  write: QueuedWrite,
  { academyId, queuedWrites }: { academyId: string; queuedWrites: readonly QueuedWrite[] },
): ClassProgress {
  if (isWriteTo(rosterRoutes.create, write) && write.input.academyId === academyId) {
    return addPerson(reply, buildRosterStudent(write.input));
  }
  if (isWriteTo(rosterRoutes.rename, write)) {
    const { id, displayName } = write.input;
    return updatePerson(reply, id, (student) => ({ ...student, displayName }));
  }
  if (isWriteTo(rosterRoutes.saveStartingRank, write)) {
    return updatePerson(reply, write.input.id, (student) => applyStartingRank(student, write));
  }
  const gradings = listQueuedGradings(write, academyId).flatMap((grading) =>
    queuedWrites.reduce(applyGradingEdit, [grading]),
  );
  return gradings.reduce(
    (result, grading) =>
      updatePerson(result, grading.userId, (student) => applyGrading(student, grading)),
    reply,
  );
}
