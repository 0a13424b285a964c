import { act } from '@testing-library/react-native';
import { buildAcademyReplies, buildMember, buildSession } from './academy-replies';
import { renderApp } from './render-app';

export const TODAYS_SESSION = buildSession();

export function buildProgress(overrides = {}) {
  return {
    discipline: 'Jiu-Jitsu',
    rank: { belt: 'Branca', degree: 0 },
    hasGrading: false,
    classCount: 0,
    markCount: 0,
    monthCount: 0,
    ...overrides,
  };
}

/** Serves as an item of both `GET /memberships` and `GET /class-progress`. */
export function buildStudent(displayName, overrides = {}) {
  const member = buildMember(displayName);
  return {
    ...member,
    membershipId: member.id,
    absent: false,
    absentDayCount: null,
    regularSessionIds: [],
    progress: [buildProgress()],
    ...overrides,
  };
}

/** Renders `path` for an instructor of `students`. */
export async function renderPanel(path, students, replies = {}) {
  const app = await renderApp({
    path,
    replies: {
      ...buildAcademyReplies({ role: 'instructor', sessions: [TODAYS_SESSION], members: students }),
      'GET /class-progress': () => ({ items: students, requirements: [], next: null }),
      'GET /marks': () => ({ items: [], next: null }),
      'GET /gradings': () => ({ items: [], next: null }),
      ...replies,
    },
  });
  return { ...app, goOffline: () => act(async () => app.services.network.setValue('offline')) };
}
