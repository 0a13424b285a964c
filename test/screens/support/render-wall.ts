import { act } from '@testing-library/react-native';
import { ACADEMY_ID, buildPage } from '../../support/wall-replies';
import { renderApp, USER_ID } from './render-app';

const ACADEMY = {
  id: ACADEMY_ID,
  name: 'Academia Exemplo',
  city: 'São Paulo',
  disciplines: ['Jiu-Jitsu'],
  timeZone: 'America/Sao_Paulo',
};

/** Renders the app for a member of one academy whose wall holds `entries`. */
export async function renderWall({
  role = 'student',
  entries = [],
  replies = {},
  ...options
} = {}) {
  const membership = {
    id: crypto.randomUUID(),
    userId: USER_ID,
    academyId: ACADEMY_ID,
    role,
    status: 'active',
    academy: ACADEMY,
  };
  const app = await renderApp({
    path: '/mural',
    ...options,
    replies: {
      'GET /memberships': ({ academyId }) => buildPage(academyId ? [] : [membership]),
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
