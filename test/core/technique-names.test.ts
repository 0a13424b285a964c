import {
  appendTags,
  listKnownPositions,
  listUsedTags,
  suggestNames,
} from '@diario/core/rules/technique-names';
import { formatTechniqueSubtitle } from '@diario/core/rules/technique-text';
import { expect, test } from 'vitest';
import { buildTechniqueRow } from '../support/diary-rows';

test('spellings of a tag are listed once, in the most used spelling', () => {
  const techniques = ['No Gi', 'no-gi', 'no-gi'].map((tag) => buildTechniqueRow({ tags: [tag] }));
  expect(listUsedTags(techniques)).toEqual(['no-gi']);
});

test('a typed tag takes the spelling already in use', () => {
  expect(appendTags(['treino'], [' BASICO '], ['básico'])).toEqual(['treino', 'básico']);
});

test('blank and repeated tags are not appended', () => {
  expect(appendTags(['básico'], ['', ' ', 'Basico'], [])).toEqual(['básico']);
});

test("the user's own positions come before the art's", () => {
  const techniques = [buildTechniqueRow({ position: 'Guarda X' })];
  expect(listKnownPositions(techniques, 'Jiu-Jitsu').slice(0, 2)).toEqual(['Guarda X', 'Em pé']);
});

test('positions of another art are not suggested', () => {
  const techniques = [buildTechniqueRow({ position: 'Guarda X' })];
  expect(suggestNames(listKnownPositions(techniques, 'Boxe'), 'guarda')).toEqual([]);
});

test('an art outside the fixed list gets generic positions', () => {
  expect(listKnownPositions([], 'Sambo')).toEqual(['Em pé', 'Clinch', 'No chão']);
});

test('suggestions follow the rules of search', () => {
  expect(suggestNames(listKnownPositions([], 'Jiu-Jitsu'), 'meia g')).toEqual(['Meia-guarda']);
});

test('a technique with only a name shows its discipline as the subtitle', () => {
  expect(formatTechniqueSubtitle(buildTechniqueRow({ type: 'other' }))).toBe('Jiu-Jitsu');
});
