import { checkInRoutes } from '@diario/core/api/check-ins';
import { markRoutes } from '@diario/core/api/marks';
import type { Technique } from '@diario/core/api/techniques';
import type { Session } from '@diario/core/api/timetable';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { listClassesOn, type ScheduledClass } from '@diario/core/rules/timetable';
import { JIU_JITSU, type SampleContext, type SamplePeople, type Student } from './context';
import type { SampleUser } from './sample-server';
import { toInstant } from './timeline';
import { GROUP_CLASSES, NO_GI_CLASS } from './timetable';

/** Before this many days ago, only the children's classes had a roll call. */
const ADULT_ROLL_CALL_DAY_COUNT = 35;

const CHECK_IN_NOTES = [
  'Treino puxado, mas saí melhor do que entrei.',
  'Muita repetição hoje. O movimento começou a sair sem pensar.',
  'Faltou gás no último round.',
  'Preciso lembrar de respirar quando estou em desvantagem.',
  'Treinei leve para poupar o ombro.',
  'Cinco rounds seguidos, sem descansar nenhum.',
];

type TrainingContext = SampleContext & SamplePeople & { ownTechniques: Technique[] };

function drawBoolean({ random }: SampleContext, truePercent: number): boolean {
  return random.nextInteger(1, 100) <= truePercent;
}

function getAttendancePercent(
  { owner }: SampleContext,
  student: Student,
  session: Session,
): number {
  if (session.level === GROUP_CLASSES[student.groupName].level) return student.attendancePercent;
  if (session.level === NO_GI_CLASS.level && student.groupName === 'evening') {
    return student.attendancePercent / 3;
  }
  return student.id === owner.id && session.discipline !== JIU_JITSU ? 25 : 0;
}

function pickTechniqueIds(
  { ownTechniques, random }: TrainingContext,
  discipline: string,
): string[] {
  const candidates = ownTechniques.filter((technique) => technique.discipline === discipline);
  if (candidates.length === 0) return [];
  const techniques = [random.pickItem(candidates.slice(-3)), random.pickItem(candidates)];
  return [...new Set(techniques.map((technique) => technique.id))];
}

function addCheckIn(context: TrainingContext, user: SampleUser, scheduledClass: ScheduledClass) {
  const { id, academyId, discipline, durationMin, localDate, startTime, level } = scheduledClass;
  const attire = level === NO_GI_CLASS.level ? 'nogi' : 'gi';
  return user.createItem(checkInRoutes.create, {
    academyId,
    sessionId: id,
    discipline,
    durationMin,
    localDate,
    occurredAt: toInstant(localDate, startTime).toISOString(),
    attire: discipline === JIU_JITSU ? attire : null,
    visibility: drawBoolean(context, 40) ? 'academy' : 'private',
    note: drawBoolean(context, 25) ? context.random.pickItem(CHECK_IN_NOTES) : null,
    techniqueIds: user === context.owner ? pickTechniqueIds(context, discipline) : [],
  });
}

async function recordClass(
  context: TrainingContext,
  scheduledClass: ScheduledClass,
  daysAgo: number,
) {
  const { id: sessionId, academyId, localDate } = scheduledClass;
  const attendees = context.students.filter(
    (student) =>
      daysAgo >= student.absentDayCount &&
      drawBoolean(context, getAttendancePercent(context, student, scheduledClass)),
  );

  async function recordAttendee({ id: userId, user }: Student): Promise<void> {
    if (user && (user === context.owner || drawBoolean(context, 75))) {
      await addCheckIn(context, user, scheduledClass);
    }
    if (!user || daysAgo <= ADULT_ROLL_CALL_DAY_COUNT) {
      const mark = { academyId, sessionId, localDate, userId };
      await context.instructor.createItem(markRoutes.create, mark);
    }
  }
  await Promise.all(attendees.map(recordAttendee));
}

/** Schedules the check-ins and the roll call of every class, at its end. */
export function scheduleTraining(context: TrainingContext, sessions: Session[]): void {
  const { timeline } = context;
  for (let daysAgo = timeline.dayCount - 1; daysAgo >= 0; daysAgo--) {
    for (const scheduledClass of listClassesOn(sessions, timeline.getDate(daysAgo))) {
      const { localDate, startTime, durationMin } = scheduledClass;
      const endTime = new Date(toInstant(localDate, startTime).getTime() + durationMin * MINUTE_MS);
      timeline.scheduleAtTime(endTime, () => recordClass(context, scheduledClass, daysAgo));
    }
  }
}
