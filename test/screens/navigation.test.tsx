import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './support/render-app';

test('a tab opens its screen', async () => {
  await renderApp();

  await userEvent.press(await screen.findByRole('tab', { name: 'Biblioteca' }));

  expect(await screen.findByRole('heading', { name: 'Biblioteca' })).toBeVisible();
});

test('a link opens its screen', async () => {
  await renderApp({ path: '/biblioteca' });

  expect(await screen.findByRole('tab', { name: 'Biblioteca' })).toBeSelected();
});
