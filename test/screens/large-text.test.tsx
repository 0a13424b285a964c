import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { setWindow } from './support/window';

test('at 100% the repertoire has column headings', async () => {
  setWindow({ fontScale: 1 });

  await renderApp({ path: '/repertorio' });

  expect(await screen.findByText('Rasp.', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('at 200% each cell of the repertoire names its type', async () => {
  setWindow({ fontScale: 2 });

  await renderApp({ path: '/repertorio' });

  expect(await screen.findByRole('button', { name: /^Em pé · Raspagem/ })).toHaveTextContent(
    '+ Raspagem',
  );
});
