import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl } from './support/actions';
import { renderApp } from './support/render-app';

const FOOTER_RECT = { left: 20, right: 370, top: 774, bottom: 828 };

const hostInstancesByName = {};
let timeStamp = 0;

/** Jest has no layout, so `rect` gives the button's bounds. */
async function touchButton(name, { delayMs = 1000, pageY = 780, rect = FOOTER_RECT } = {}) {
  timeStamp += delayMs;
  const currentTarget = (hostInstancesByName[name] ??= {});
  currentTarget.getBoundingClientRect = () => rect;
  fireEvent(await screen.findByRole('button', { name }), 'touchStart', {
    currentTarget,
    timeStamp,
    nativeEvent: { changedTouches: [{ pageX: 200, pageY }] },
  });
}

/** `pressControl` sends no touch event, so this sends one first. */
async function tapButton(name, options?) {
  await touchButton(name, options);
  await pressControl(name);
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
  ['elsewhere', { delayMs: 200, pageY: 820 }],
  ['on an adjacent row', { delayMs: 200, pageY: 790, rect: { ...FOOTER_RECT, top: 785 } }],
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

test('a touch that bubbled from another button does not block a keyboard press', async () => {
  await tapButton('Aumentar');
  await touchButton('Continuar', { delayMs: 0 });

  await pressControl('Continuar');

  expect(screen.getByRole('heading', { name: 'Sua graduação hoje' })).toBeVisible();
});
