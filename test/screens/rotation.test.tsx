import { techniqueRoutes } from '@diario/core/api/techniques';
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildTechniqueInput } from '../support/inputs';
import { fillField, pressControl } from './support/actions';
import { renderApp } from './support/render-app';
import { setWindow } from './support/window';

const LANDSCAPE = { width: 932, height: 430 };
const technique = buildTechniqueInput();

test.each([
  ['/editar-perfil', 'Nome'],
  ['/check-in', 'Anotação'],
])('%s keeps its text when a rotation shows the side rail', async (path, label) => {
  setWindow();
  await renderApp({ path });
  await fillField(label, 'Texto digitado');

  setWindow(LANDSCAPE);

  expect(await screen.findByLabelText(label)).toHaveDisplayValue('Texto digitado');
});

describe('the side rail', () => {
  beforeEach(() => setWindow(LANDSCAPE));

  test.each([
    ['Biblioteca', `/tecnica/${technique.id}`],
    ['Perfil', '/faixas'],
    ['Treino', '/nao-enviados'],
  ])('selects %s when a link opens one of its screens', async (tabLabel, path) => {
    await renderApp({ path, writes: [[techniqueRoutes.create, technique]] });

    expect(await screen.findByRole('tab', { name: tabLabel })).toBeSelected();
  });

  test('takes the left inset in place of the screen', async () => {
    await renderApp();
    const insets = { top: 0, right: 59, bottom: 21, left: 59 };
    const getLeftPadding = (role) =>
      StyleSheet.flatten(screen.UNSAFE_getByProps({ role }).props.style).paddingLeft;

    fireEvent(screen.root, 'insetsChange', { nativeEvent: { insets } });

    expect([getLeftPadding('navigation'), getLeftPadding('main')]).toEqual([59, 0]);
  });

  test('opens a tab from a screen above the tabs', async () => {
    await renderApp({ path: '/faixas' });

    await pressControl('Biblioteca', 'tab');

    expect(await screen.findByRole('heading', { name: 'Biblioteca' })).toBeVisible();
  });
});
