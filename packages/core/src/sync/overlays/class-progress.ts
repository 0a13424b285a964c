import type { ClassProgress, Progress, Student } from '../../api/class-progress';
import type { Grading } from '../../api/gradings';
import { rosterRoutes } from '../../api/roster';
import type { InputOf } from '../../api/route';
import { findProgress } from '../../rules/class-progress';
import { countDaysBetween, getWorldDateRange } from '../../rules/dates';
import { isWriteTo, type QueuedWrite } from '../queued-write';
import { listQueuedGradings } from './gradings';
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
  });
}

/** Only the server can tell whether an edited starting rank is still the current one. */
function applyStartingRank(student: Student, input: InputOf<typeof rosterRoutes.saveStartingRank>) {
  const { discipline, belt, degree, gradedOn, classCount } = input;
  if (findProgress(student, discipline)?.hasGrading) return student;
  return setProgress(student, {
    ...NO_COUNTS,
    discipline,
    rank: { belt, degree },
    hasGrading: !!gradedOn,
    classCount: classCount ?? 0,
  });
}

/** Lays a queued write over the students of `academyId`. An unrelated write returns `reply` itself. */
export function applyStudentWrite(
  reply: ClassProgress,
  write: QueuedWrite,
  academyId: string,
): ClassProgress {
  if (isWriteTo(rosterRoutes.create, write) && write.input.academyId === academyId) {
    return addPerson(reply, buildRosterStudent(write.input));
  }
  if (isWriteTo(rosterRoutes.rename, write)) {
    const { id, displayName } = write.input;
    return updatePerson(reply, id, (student) => ({ ...student, displayName }));
  }
  if (isWriteTo(rosterRoutes.saveStartingRank, write)) {
    const { input } = write;
    return updatePerson(reply, input.id, (student) => applyStartingRank(student, input));
  }
  return listQueuedGradings(write, academyId).reduce(
    (result, grading) =>
      updatePerson(result, grading.userId, (student) => applyGrading(student, grading)),
    reply,
  );
}
