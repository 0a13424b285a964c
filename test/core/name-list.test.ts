import { assertValidNameList, parseNameList } from '@diario/core/rules/name-list';
import { expect, test } from 'vitest';

test.each([
  ['plain lines', 'Ana Costa\nJoão Melo'],
  ['Windows line ends and blank lines', '\r\n Ana  Costa \r\n\r\nJoão Melo\r\n'],
  ['numbered lines', '1. Ana Costa\n02 - João Melo\n3)'],
  ['ordinals', '1º Ana Costa\n2ª - João Melo'],
  ['lettered lines', 'a) Ana Costa;\nb) João Melo.'],
  ['bullets', '• Ana Costa\n- João Melo'],
  ['a chat message', '*Turma kids:*\n1.\u2060 \u2060Ana Costa ✅\n2️⃣ João Melo 🥋'],
  ['spreadsheet rows', '1\tAna Costa\tCinza\n2\tJoão Melo\tBranca'],
  ['one line with commas', 'Ana Costa, João Melo'],
  ['repeats in another spelling', 'Ana Costa\nJoão Melo\njoao melo\nANA COSTA'],
  ['decomposed accents', 'Ana Costa\nJoa\u0303o Melo'],
])('parses %s', (_format, text) => {
  expect(parseNameList(text)).toEqual(['Ana Costa', 'João Melo']);
});

test.each([
  "Maria-Eduarda D'Ávila",
  'Pedro 2',
  'Pedro (irmão da Bia)',
  'J. Carlos',
  'Silva, Ana',
  'Mª Clara',
])('keeps %s whole', (name) => expect(parseNameList(`1. ${name}\n2. Lia`)).toEqual([name, 'Lia']));

test('refuses a line that is too long to be a name', () => {
  expect(() => assertValidNameList(['a'.repeat(81)])).toThrow('passa de 80 caracteres');
});

test('refuses more than 500 names at once', () => {
  expect(() => assertValidNameList(Array(501).fill('Ana'))).toThrow('no máximo 500');
});
