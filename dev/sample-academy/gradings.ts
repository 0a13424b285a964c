import { classProgressRoutes } from '@diario/core/api/class-progress';
import { gradingRoutes } from '@diario/core/api/gradings';
import { proposeNextRank } from '@diario/core/rules/next-rank';
import {
  JIU_JITSU,
  MUAY_THAI,
  type SampleContext,
  type SamplePeople,
  type Student,
} from './context';
import { GROUP_CLASSES } from './timetable';

const LATEST_GRADING_DAYS_AGO = 9;
const GRADING_INTERVAL_DAYS = 105;

const REQUIREMENTS = [
  { discipline: JIU_JITSU, belt: 'Branca', classCount: 30, monthCount: 3 },
  { discipline: JIU_JITSU, belt: 'Azul', classCount: 50, monthCount: 6 },
  { discipline: JIU_JITSU, belt: 'Roxa', classCount: 60, monthCount: 6 },
  { discipline: JIU_JITSU, belt: 'Marrom', classCount: 70, monthCount: 6 },
  { discipline: JIU_JITSU, belt: 'Cinza', classCount: 24, monthCount: null },
  { discipline: MUAY_THAI, belt: 'Branca', classCount: 36, monthCount: 6 },
];

async function promoteStudents(
  { instructor, academyId, timeline }: SampleContext & SamplePeople,
  students: Student[],
  daysAgo: number,
): Promise<void> {
  for (const discipline of [MUAY_THAI, JIU_JITSU]) {
    const items = [];
    for (const student of students) {
      if (GROUP_CLASSES[student.groupName].discipline !== discipline) continue;
      const isChild = student.groupName === 'children';
      student.rank = proposeNextRank({ discipline, rank: student.rank }, { isChild });
      items.push({ id: crypto.randomUUID(), userId: student.id, ...student.rank });
    }
    if (items.length === 0) continue;
    const date = timeline.getDate(daysAgo);
    const input = { academyId, discipline, date, items, postToWall: true };
    await instructor.callRoute(gradingRoutes.createBatch, input);
  }
}

export async function addBeltRequirements({ owner, academyId }: SampleContext): Promise<void> {
  for (const requirement of REQUIREMENTS) {
    await owner.callRoute(classProgressRoutes.saveRequirement, { ...requirement, academyId });
  }
}

/** Each grading day promotes the owner, and about a third of the students who are training. */
export function scheduleGradings(context: SampleContext & SamplePeople): void {
  const { timeline, random, owner, students } = context;
  const { dayCount } = timeline;
  for (
    let daysAgo = LATEST_GRADING_DAYS_AGO;
    daysAgo < dayCount;
    daysAgo += GRADING_INTERVAL_DAYS
  ) {
    const isPromoted = ({ id, absentDayCount }: Student) =>
      id === owner.id || (daysAgo >= absentDayCount && random.nextInteger(1, 3) === 1);
    timeline.scheduleOnDay(daysAgo, () =>
      promoteStudents(context, students.filter(isPromoted), daysAgo),
    );
  }
}
