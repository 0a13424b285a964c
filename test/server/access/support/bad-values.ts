import fc from 'fast-check';

const TEXTS = [
  ...['', ' ', '-', '\0', 'a\0b', '\ud83d', 'a\udc00', '\u202e', '\r\nx: y', '🥋'.repeat(81)],
  ...['\u0301'.repeat(80), 'ﷺ'.repeat(80), 'a'.repeat(20_000), '${path}', '%', '%00', '\\'],
  ...["'; select pg_sleep(0); --", '{a,"b}', '<script>', '../../x', 'javascript:void(0)'],
  ...['__proto__', 'constructor', 'toString', 'null', 'true', 'a@b.c', 'a@b.c\nbcc: d@e.f'],
  ...[
    'data:image/png;base64,',
    'data:image/png;base64,iVBORw0KGgo=',
    'UTC',
    'Etc/GMT-14',
    '-03:00',
  ],
  ...['academy', 'private', 'owner', 'removed', 'praise', 'video', 'Boxe', 'ACDEFGHJ'],
];
const NUMBERS = [
  '0',
  '-0',
  '-1',
  '1',
  '7',
  '1.5',
  '600',
  '32768',
  '2147483648',
  '9'.repeat(30),
  '1e999',
];
const DATES = [
  ...['0000-01-01', '0001-01-01', '1900-01-01', '1913-12-31', '2026-02-29', '2026-13-01'],
  ...['2026-03-11', '2026-03-13', '2999-12-31', '9999-12-31', '+275760-09-13', 'infinity'],
];
const TIMES = [
  'T00:00:00Z',
  'T00:00+14:00',
  'T23:59:60Z',
  'T24:00:00-12:00',
  'T12:00:00+99:99',
  'T12:00',
];
const TIMESTAMPS = DATES.flatMap((date) => TIMES.map((time) => date + time));
const CURSORS = [
  ...NUMBERS.map((number) => `${number}.`),
  ...NUMBERS.map((number) => `2026-03-12_${number}`),
  ...DATES.map((date) => `${date}_1`),
  ...['9'.repeat(15), '__', 'x_NaN_y', '24:00', '00:00'],
];
const HEADER_VALUES = [
  ...['Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.e30.', 'Basic YTpi', 'gzip', '*', ';'],
  ...['text/html', 'application/json; charset=utf-16', 'multipart/form-data', 'video', 'audio'],
  ...['bytes=', 'bytes=-0', 'bytes=5-1', 'bytes=0-1,4-5', `bytes=${'9'.repeat(30)}-`],
  ...['', 'é', 'a'.repeat(20_000), '00000000-0000-0000-0000-000000000000', ...NUMBERS],
];
const JSON_TEXTS = [
  ...['null', 'true', 'false', '{}', '[]', '[null]', '[[]]', '[{}]', '[1,1]', '{"length":1e9}'],
  ...['{"toString":1}', '{"toString":null,"valueOf":null}', '{"toJSON":1}', '{"constructor":1}'],
  ...['[{"constructor":1}]', '[{"toString":1}]', '{"__proto__":{"id":1}}', '{"hasOwnProperty":1}'],
  ...['{"id":1}', '{"userId":8e15,"version":8e15,"confirmed":8e15,"constructor":8e15}'],
  '['.repeat(20_000) + ']'.repeat(20_000),
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  JSON.stringify(Array(100_000).fill(0)),
];

/** `knownIds` name rows of every kind, so that a well-formed id can be of the wrong kind. */
export function defineBadText(knownIds) {
  const lists = [TEXTS, NUMBERS, DATES, TIMESTAMPS, CURSORS, knownIds];
  return fc.oneof(...lists.map((list) => fc.constantFrom(...list)), fc.string({ unit: 'binary' }));
}

/** JSON source text, since `JSON.stringify` cannot write values such as 1e999. */
export function defineBadJson(badText) {
  return fc.oneof(
    { weight: 4, arbitrary: badText.map((text) => JSON.stringify(text)) },
    { weight: 3, arbitrary: fc.constantFrom(...JSON_TEXTS) },
    fc.constantFrom(...NUMBERS),
    fc.array(badText, { maxLength: 3 }).map((texts) => JSON.stringify(texts)),
    fc.json({ maxDepth: 2 }),
  );
}

export const badHeaderValue = fc.oneof(fc.constantFrom(...HEADER_VALUES), fc.string());
