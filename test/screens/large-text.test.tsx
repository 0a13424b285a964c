import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from './support/render-app';

function setFontScale(fontScale) {
  const dimensions = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

test('at 100% the repertoire has column headings', async () => {
  setFontScale(1);

  await renderApp({ path: '/repertorio' });

  expect(await screen.findByText('Rasp.', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('at 200% each cell of the repertoire names its type', async () => {
  setFontScale(2);

  await renderApp({ path: '/repertorio' });

  expect(await screen.findByRole('button', { name: /^Em pé · Raspagem/ })).toHaveTextContent(
    '+ Raspagem',
  );
});
