// First, because it installs the mocks that expo-router needs at import.
import { renderApp } from './support/render-app';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScreenStackItem } from 'react-native-screens';

async function openRoutes(paths) {
  await renderApp();
  for (const path of paths) await act(async () => router.push(path));
}

function getTopPresentation() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackPresentation;
}

test('a screen opened from a tab is pushed', async () => {
  await openRoutes(['/faixas']);
  expect(getTopPresentation()).toBe('push');
});

test('a screen opened from a sheet route fills the window', async () => {
  await openRoutes(['/check-in', '/faixas']);
  expect(getTopPresentation()).toBe('fullScreenModal');
});

test('the screen beneath a sheet route keeps its presentation', async () => {
  await openRoutes(['/faixas', '/graduacao']);
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-2).props.stackPresentation).toBe('push');
});
