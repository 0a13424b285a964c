import { disciplineRoutes } from '@diario/core/api/disciplines';
import { membershipRoutes, type Role } from '@diario/core/api/memberships';
import { rosterRoutes } from '@diario/core/api/roster';
import type { Rank } from '@diario/core/rules/belts';
import {
  JIU_JITSU,
  MUAY_THAI,
  type GroupName,
  type SampleContext,
  type SamplePeople,
  type Student,
} from './context';
import { APPLICANT_NAMES, CLASSMATE_NAMES, INSTRUCTOR_NAME, NAMES_BY_GROUP } from './names';
import type { SampleUser } from './sample-server';
import { GROUP_CLASSES } from './timetable';

const WHITE_BELT = { belt: 'Branca', degree: 0 };
const OWNER_RANK = { belt: 'Branca', degree: 3 };

/** A belt that is listed more often is more common. */
const ADULT_BELTS = ['Branca', 'Branca', 'Branca', 'Branca', 'Azul', 'Azul', 'Roxa', 'Marrom'];
const BELTS_BY_GROUP: Record<GroupName, string[]> = {
  morning: ADULT_BELTS,
  evening: ADULT_BELTS,
  muayThai: ['Branca', 'Branca', 'Branca ponta vermelha', 'Vermelha', 'Azul-clara'],
  children: ['Branca', 'Branca', 'Cinza e branca', 'Cinza', 'Amarela e branca', 'Amarela'],
};

async function addDiscipline(user: SampleUser, discipline: string, rank: Rank): Promise<void> {
  const fields = { discipline, currentBelt: rank.belt, currentDegree: rank.degree };
  await user.createItem(disciplineRoutes.create, fields);
}

interface NewPerson {
  displayName: string;
  discipline: string;
  rank: Rank;
}

async function addApplicant({ server, academyId }: SampleContext, person: NewPerson) {
  const user = await server.createUser(person.displayName);
  await addDiscipline(user, person.discipline, person.rank);
  const membership = await user.createItem(membershipRoutes.request, { academyId });
  return { user, membershipId: membership.id };
}

async function addMember(context: SampleContext, person: NewPerson, role?: Role) {
  const { user, membershipId: id } = await addApplicant(context, person);
  await context.owner.callRoute(membershipRoutes.update, { id, status: 'active' });
  if (role) await context.owner.callRoute(membershipRoutes.update, { id, role });
  return { id: user.id, user };
}

async function addRosterEntry({ owner, academyId }: SampleContext, person: NewPerson) {
  const { displayName, discipline, rank } = person;
  const { id } = await owner.createItem(rosterRoutes.create, { academyId, displayName });
  await owner.callRoute(rosterRoutes.saveStartingRank, { id, academyId, discipline, ...rank });
  return { id };
}

function pickRank({ random }: SampleContext, groupName: GroupName): Rank {
  const degree = groupName === 'muayThai' ? 0 : random.nextInteger(0, 4);
  return { belt: random.pickItem(BELTS_BY_GROUP[groupName]), degree };
}

/** Every fourth student joins during the period as a beginner, and every seventh stops coming. */
function scheduleGroup(context: SampleContext, groupName: GroupName, students: Student[]): void {
  const { timeline, random } = context;
  const addPerson = groupName === 'children' ? addRosterEntry : addMember;
  const { discipline } = GROUP_CLASSES[groupName];

  NAMES_BY_GROUP[groupName].forEach((displayName, index) => {
    const isBeginner = index % 4 === 3;
    const attributes = {
      groupName,
      rank: isBeginner ? WHITE_BELT : pickRank(context, groupName),
      attendancePercent: random.nextInteger(35, 85),
      absentDayCount: index % 7 === 6 ? random.nextInteger(18, 70) : 0,
    };
    const joinedDaysAgo = isBeginner ? random.nextInteger(3, timeline.dayCount) : timeline.dayCount;
    timeline.scheduleOnDay(joinedDaysAgo, async () => {
      const person = await addPerson(context, { displayName, discipline, rank: attributes.rank });
      students.push({ ...attributes, ...person });
    });
  });
}

/** Adds the instructor and the classmates now, and schedules everyone else. */
export async function addPeople(context: SampleContext): Promise<SamplePeople> {
  const { owner, timeline } = context;
  const regularAttributes = {
    groupName: 'evening',
    attendancePercent: 88,
    absentDayCount: 0,
  } as const;
  await addDiscipline(owner, JIU_JITSU, OWNER_RANK);
  await addDiscipline(owner, MUAY_THAI, WHITE_BELT);
  const students: Student[] = [
    { ...regularAttributes, id: owner.id, user: owner, rank: OWNER_RANK },
  ];

  const { user: instructor } = await addMember(
    context,
    { displayName: INSTRUCTOR_NAME, discipline: JIU_JITSU, rank: { belt: 'Preta', degree: 2 } },
    'instructor',
  );
  const classmates: SampleUser[] = [];
  for (const displayName of CLASSMATE_NAMES) {
    const rank = pickRank(context, 'evening');
    const member = await addMember(context, { displayName, discipline: JIU_JITSU, rank });
    classmates.push(member.user);
    students.push({ ...regularAttributes, ...member, rank });
  }

  for (const groupName of Object.keys(NAMES_BY_GROUP) as GroupName[]) {
    scheduleGroup(context, groupName, students);
  }
  APPLICANT_NAMES.forEach((displayName, index) => {
    const person = { displayName, discipline: JIU_JITSU, rank: WHITE_BELT };
    timeline.scheduleOnDay(index + 1, () => addApplicant(context, person));
  });
  return { instructor, classmates, students };
}
