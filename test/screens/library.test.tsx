import { noteRoutes } from '@diario/core/api/notes';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { screen, userEvent } from '@testing-library/react-native';
import { buildNoteInput, buildTechniqueInput } from '../support/inputs';
import { fillField, pressControl } from './support/actions';
import { renderApp } from './support/render-app';

const kimura = buildTechniqueInput({ position: 'Guarda fechada', tags: ['básico'] });
const techniques = [
  kimura,
  buildTechniqueInput({ name: 'Triângulo', position: 'Guarda fechada', isFavorite: true }),
  buildTechniqueInput({ name: 'Mata-leão', position: 'Costas', tags: ['básico'] }),
];
const writes = [
  ...techniques.map((input) => [techniqueRoutes.create, input]),
  [noteRoutes.create, buildNoteInput(kimura.id, { text: 'Cotovelo junto ao corpo' })],
];

function listShownNames() {
  return techniques.map(({ name }) => name).filter((name) => screen.queryByText(name));
}

async function selectFilter(label, name) {
  await pressControl(label);
  await pressControl(name, 'radio');
}

test('an empty library invites the first technique', async () => {
  await renderApp({ path: '/biblioteca' });

  expect(await screen.findByText('Registre sua primeira técnica')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Adicionar técnica' })).toBeVisible();
});

test('the library lists the newest technique first', async () => {
  const datedWrites = [2024, 2025, 2023].map((year) => [
    techniqueRoutes.create,
    buildTechniqueInput({ name: `Queda ${year}`, createdAt: `${year}-05-10T12:00:00.000Z` }),
  ]);
  await renderApp({ path: '/biblioteca', writes: datedWrites });

  const names = (await screen.findAllByText(/^Queda \d+$/)).map((text) => text.props.children);
  expect(names).toEqual(['Queda 2025', 'Queda 2024', 'Queda 2023']);
});

describe('the library', () => {
  beforeEach(() => renderApp({ path: '/biblioteca', writes }));

  test('finds a technique by a word in its notes', async () => {
    await fillField('Buscar técnicas e anotações', 'cotovelo');

    expect(listShownNames()).toEqual(['Kimura da guarda']);
  });

  test('combines filters', async () => {
    await selectFilter('Posição', 'Guarda fechada');
    await selectFilter('Tags', 'básico');

    expect(listShownNames()).toEqual(['Kimura da guarda']);
  });

  test('filters by favourite', async () => {
    await pressControl('Favoritas', 'checkbox');

    expect(listShownNames()).toEqual(['Triângulo']);
  });

  test('offers to clear a search with no result', async () => {
    await selectFilter('Posição', 'Costas');
    await fillField('Buscar técnicas e anotações', 'kimura');

    await pressControl('Mostrar todas');

    expect(listShownNames()).toHaveLength(3);
  });
});

describe('the repertoire', () => {
  beforeEach(() => renderApp({ path: '/repertorio', writes }));

  test('lists the techniques of a filled cell', async () => {
    await pressControl('Guarda fechada · Finalização: 2 técnicas');

    expect(listShownNames()).toEqual(['Kimura da guarda', 'Triângulo']);
  });

  test('starts a technique in an empty cell', async () => {
    await pressControl(/^Meia-guarda · Raspagem: nenhuma/);

    expect(await screen.findByLabelText('Posição')).toHaveDisplayValue('Meia-guarda');
    expect(screen.getByRole('radio', { name: 'Raspagem' })).toBeChecked();
  });
});

test('a copy is marked "Nova" until it is opened', async () => {
  const copy = buildTechniqueInput({ receivedFromName: 'Rafael Lima', isUnread: true });
  await renderApp({ path: '/biblioteca', writes: [[techniqueRoutes.create, copy]] });

  await userEvent.press(await screen.findByText('Nova'));
  await screen.findByText('Recebida de Rafael Lima');
  await pressControl('Voltar');

  expect(await screen.findByText('1 técnica')).toBeVisible();
  expect(screen.queryByText('Nova')).toBeNull();
});
