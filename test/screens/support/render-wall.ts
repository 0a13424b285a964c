import { act } from '@testing-library/react-native';
import { ACADEMY_ID, buildPage } from '../../support/wall-replies';
import { ACADEMY, buildAcademyReplies } from './academy-replies';
import { renderApp } from './render-app';

/** Renders the app for a member of one academy whose wall holds `entries`. */
export async function renderWall({
  role = 'student',
  entries = [],
  replies = {},
  ...options
} = {}) {
  const app = await renderApp({
    path: '/mural',
    ...options,
    replies: {
      ...buildAcademyReplies({ role, academies: [{ ...ACADEMY, id: ACADEMY_ID }] }),
      'GET /wall': () => ({ ...buildPage([...entries]), pinned: [] }),
      'GET /posts/:id': ({ id }) => entries.find((entry) => entry.id === id),
      'GET /comments': () => buildPage([]),
      ...replies,
    },
  });
  const getSocket = () => app.services.createSocket.mock.results.at(-1).value;
  return {
    ...app,
    getSocket,
    receiveMessage: (message) =>
      act(async () => getSocket().onmessage({ data: JSON.stringify(message) })),
    goOffline: () => act(async () => app.services.network.setValue('offline')),
  };
}
