import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fillField, pressControl } from './support/actions';
import { renderApp } from './support/render-app';

let timeStamp = 0;

/** `userEvent.press` sends no touch event, so this sends one first. */
async function tapButton(name, { delayMs = 1000, pageX = 200 } = {}) {
  const button = await screen.findByRole('button', { name });
  timeStamp += delayMs;
  fireEvent(button, 'touchStart', {
    timeStamp,
    nativeEvent: { changedTouches: [{ pageX, pageY: 800 }] },
  });
  await userEvent.press(button);
}

beforeEach(async () => {
  await renderApp({ profile: null });
  await fillField('Nome', 'Ana Costa');
  await pressControl('Jiu-Jitsu', 'checkbox');
});

test('a double tap does not press the button that replaces the first', async () => {
  await tapButton('Continuar');

  await tapButton('Começar', { delayMs: 200 });

  expect(screen.getByRole('heading', { name: 'Sua graduação hoje' })).toBeVisible();
});

test.each([
  ['later', { delayMs: 400 }],
  ['elsewhere', { delayMs: 200, pageX: 300 }],
])('a second tap %s presses the new button', async (_description, options) => {
  await tapButton('Continuar');

  await tapButton('Começar', options);

  expect(screen.getByRole('tab', { name: 'Treino' })).toBeVisible();
});

test('a double tap on one button presses it twice', async () => {
  await tapButton('Aumentar');

  await tapButton('Aumentar', { delayMs: 200 });

  expect(screen.getByText('5 dias por semana')).toBeVisible();
});
