import { createForbiddenError } from '@diario/core/api/errors';
import { markRoutes } from '@diario/core/api/marks';
import { syncRoutes } from '@diario/core/api/sync';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAcademyReplies } from './support/academy-replies';
import { pressControl, waitForSentInputs } from './support/actions';
import { buildStudent, renderPanel } from './support/render-panel';

/** Covers Home with the roll call and syncs a mark. The result lists the routes called since. */
async function syncMarkOverHome() {
  const { client } = await renderPanel('/', [buildStudent('Bruno Nunes')], {
    'GET /marks/own': () => ({ items: [], next: null }),
  });
  await pressControl(/^Chamada/);
  await pressControl(/Bruno Nunes/, 'checkbox');
  await waitForSentInputs(client, markRoutes.create);

  function listLaterRouteIds() {
    const routeIds = client.call.mock.calls.map(([route]) => route.id);
    return routeIds.slice(routeIds.indexOf(markRoutes.create.id));
  }
  await waitFor(() => expect(listLaterRouteIds()).toContain(syncRoutes.pull.id));
  return listLaterRouteIds;
}

describe('after a sync', () => {
  test('neither the roll call nor the screen that it covers refetches', async () => {
    const listLaterRouteIds = await syncMarkOverHome();
    expect(listLaterRouteIds()).toEqual([markRoutes.create.id, syncRoutes.pull.id]);
  });

  test('a covered screen refetches when it regains focus', async () => {
    const listLaterRouteIds = await syncMarkOverHome();
    await pressControl('Voltar');
    await waitFor(() => expect(listLaterRouteIds()).toContain(markRoutes.listOwn.id));
  });
});

test('a refused mark closes the roll call of an instructor who was demoted', async () => {
  let role = 'instructor';
  await renderPanel('/painel/chamada', [buildStudent('Bruno Nunes')], {
    'GET /memberships': (input) => buildAcademyReplies({ role })['GET /memberships'](input),
    'POST /marks': () => {
      role = 'student';
      throw createForbiddenError();
    },
  });

  await pressControl(/Bruno Nunes/, 'checkbox');

  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
});
