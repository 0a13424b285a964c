import { classProgressRoutes } from '@diario/core/api/class-progress';
import { markRoutes } from '@diario/core/api/marks';
import { waitFor } from '@testing-library/react-native';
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
  await waitFor(() => expect(listLaterRouteIds()).toContain(markRoutes.list.id));
  return listLaterRouteIds;
}

describe('after a sync', () => {
  test('a covered screen does not refetch', async () => {
    const listLaterRouteIds = await syncMarkOverHome();
    expect(listLaterRouteIds()).not.toContain(markRoutes.listOwn.id);
  });

  test('a paused query does not refetch', async () => {
    const listLaterRouteIds = await syncMarkOverHome();
    expect(listLaterRouteIds()).not.toContain(classProgressRoutes.list.id);
  });

  test('a covered screen refetches when it regains focus', async () => {
    const listLaterRouteIds = await syncMarkOverHome();
    await pressControl('Voltar');
    await waitFor(() => expect(listLaterRouteIds()).toContain(markRoutes.listOwn.id));
  });
});
