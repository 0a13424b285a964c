import {
  compareNewestFirst,
  createSearchTextReader,
  matchesFilters,
  searchTechniques,
} from '@diario/core/rules/technique-search';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildNoteRow, buildTechniqueRow } from '../support/diary-rows';

const choke = buildTechniqueRow({
  name: 'Mata-leão',
  position: 'Costas',
  tags: ['sem kimono'],
  description: 'Esconda a mão atrás da nuca.',
  createdAt: '2026-01-01T12:00:00.000Z',
});
const sweep = buildTechniqueRow({ name: 'Raspagem tesoura', position: 'Guarda fechada' });

function searchNames(query, techniques = [choke, sweep], notes = []) {
  const sorted = techniques.toSorted(compareNewestFirst);
  return searchTechniques(sorted, createSearchTextReader(notes), query).map(({ name }) => name);
}

describe('search', () => {
  test.each(['mata leao', 'mataleão', 'MATA-LEÃO', 'leao mata', 'mata-lea\u0303o'])(
    'finds "Mata-leão" by %j',
    (query) => {
      expect(searchNames(query)).toEqual(['Mata-leão']);
    },
  );

  test.each([
    ['position', 'costas'],
    ['tags', 'semkimono'],
    ['description', 'atras da nuca'],
  ])('covers the %s', (_field, query) => {
    expect(searchNames(query)).toEqual(['Mata-leão']);
  });

  test('combines a word of the name with a word of a note', () => {
    const notes = [choke, sweep].map(({ id }) => buildNoteRow(id, { text: 'Cotovelo fechado' }));
    expect(searchNames('tesoura cotovelo', [choke, sweep], notes)).toEqual(['Raspagem tesoura']);
  });

  test('does not match one word across two fields', () => {
    expect(searchNames('leaocostas')).toEqual([]);
  });

  test('reads pattern characters literally', () => {
    expect(searchNames('.*')).toEqual([]);
  });

  test('lists everything, newest first, for a blank query', () => {
    expect(searchNames(' - ')).toEqual(['Raspagem tesoura', 'Mata-leão']);
  });

  test('orders techniques created together the same on every device', () => {
    const guardPass = buildTechniqueRow({ name: 'Toureando', createdAt: sweep.createdAt });
    expect(searchNames('', [sweep, guardPass])).toEqual(searchNames('', [guardPass, sweep]));
  });

  test('ranks a match by name above a newer match by note', () => {
    const note = buildNoteRow(sweep.id, { text: 'Termina no mata-leão' });
    expect(searchNames('mata', [choke, sweep], [note])).toEqual(['Mata-leão', 'Raspagem tesoura']);
  });

  test('ranks the exact name above a newer, longer one', () => {
    const variation = buildTechniqueRow({ name: 'Mata-leão no pé' });
    expect(searchNames('mata leao', [choke, variation])).toEqual(['Mata-leão', 'Mata-leão no pé']);
  });

  test('stops matching the old text of an edited technique', () => {
    searchNames('tesoura');
    expect(searchNames('tesoura', [{ ...sweep, name: 'Pêndulo' }])).toEqual([]);
  });

  test.each([
    ['edited', (note) => [{ ...note, text: 'Joelho' }]],
    ['deleted', () => []],
  ])('stops matching the text of a note that was %s', (_change, listChangedNotes) => {
    const note = buildNoteRow(sweep.id, { text: 'Cotovelo' });
    searchNames('cotovelo', [sweep], [note]);
    expect(searchNames('cotovelo', [sweep], listChangedNotes(note))).toEqual([]);
  });

  test('reuses the texts of a technique when another one gains a note', () => {
    const previousTexts = createSearchTextReader([])(sweep);
    expect(createSearchTextReader([buildNoteRow(choke.id)])(sweep)).toBe(previousTexts);
  });

  test('finds a note by any excerpt of it, in upper case', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aãcçeémo -\n'), minLength: 1 });
    const property = fc.property(text, fc.nat(10), fc.nat(10), (noteText, start, length) => {
      const query = noteText.slice(start, start + length).toUpperCase();
      const note = buildNoteRow(sweep.id, { text: noteText });
      expect(searchNames(query, [sweep], [note])).toEqual(['Raspagem tesoura']);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('filters', () => {
  const filters = { discipline: 'Jiu-Jitsu', position: 'costas', tag: 'Sem-Kimono' };

  test('match other spellings of a position and a tag', () => {
    expect(matchesFilters(choke, filters)).toBe(true);
  });

  test.each([
    { discipline: 'Judô' },
    { position: 'Montada' },
    { tag: 'kimono' },
    { isFavorite: true },
  ])('exclude a technique that fails only %o', (failingFilter) => {
    expect(matchesFilters(choke, { ...filters, ...failingFilter })).toBe(false);
  });
});
