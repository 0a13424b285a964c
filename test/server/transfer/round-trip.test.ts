import { NOTE_KINDS } from '@diario/core/api/notes';
import { TECHNIQUE_TYPES } from '@diario/core/api/techniques';
import { addDays } from '@diario/core/rules/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pullRows, requireSuccess } from '../../support/api-client';
import { buildPastCheckInInput, TODAY } from '../../support/inputs';
import { uploadMedia } from '../../support/media-api';
import { readFixture } from '../../support/media-files';
import { setUpServer } from '../../support/server-fixture';
import { downloadExport, sendImport } from '../../support/transfer';

const server = await setUpServer();

const TECHNIQUE_COUNT = 3;
const ACCOUNT_COLUMNS = [
  'userId',
  'ownerId',
  'recordedBy',
  'version',
  'updatedAt',
  'editTimes',
  'storagePath',
];

const text = fc.string({ unit: 'grapheme', maxLength: 12 }).map((suffix) => `=Ação\n"${suffix}`);
const discipline = fc.constantFrom('Jiu-Jitsu', 'Judô', 'Aikidô', 'BJJ');
const belt = fc.constantFrom('Branca', 'Azul', 'Preta');
const degree = fc.nat(4);
const date = fc.nat(4_000).map((dayCount) => addDays(TODAY, -dayCount));
const createdAt = date.map((localDate) => `${localDate}T10:00:00.123Z`);
const techniqueIndex = fc.nat(TECHNIQUE_COUNT - 1);
const techniqueIndexes = fc.uniqueArray(techniqueIndex);
const defineList = (fields) => fc.array(fc.record(fields), { maxLength: 5 });

const diaryArbitrary = fc.record({
  profile: fc.record({
    displayName: text,
    weeklyGoal: fc.integer({ min: 1, max: 7 }),
    theme: fc.constantFrom('system', 'dark'),
  }),
  disciplines: defineList({
    discipline,
    currentBelt: belt,
    currentDegree: degree,
    baselineDate: date,
  }),
  gradings: defineList({ discipline, belt, degree, date, createdAt }),
  techniques: fc.array(
    fc.record({
      name: text,
      discipline,
      type: fc.constantFrom(...TECHNIQUE_TYPES),
      position: fc.option(text),
      tags: fc.array(text, { maxLength: 3 }),
      description: fc.option(text),
      isFavorite: fc.boolean(),
      followUpIndexes: techniqueIndexes,
      counterIndexes: techniqueIndexes,
      createdAt,
    }),
    { minLength: TECHNIQUE_COUNT, maxLength: TECHNIQUE_COUNT },
  ),
  notes: defineList({
    techniqueIndex,
    kind: fc.constantFrom(...NOTE_KINDS),
    text,
    url: fc.option(fc.constant('https://example.com/a?b=1&c')),
    createdAt,
  }),
  checkins: defineList({
    localDate: fc.oneof(date, fc.constant(TODAY)),
    discipline,
    durationMin: fc.integer({ min: 5, max: 600 }),
    note: fc.option(text),
    attire: fc.constantFrom('gi', 'nogi', null),
    techniqueIndexes,
  }),
  audioIndexes: fc.array(techniqueIndex, { maxLength: 2 }),
});

async function createUserWithDiary(diary) {
  const user = await server.createUser(null);
  const createRow = (path, fields) =>
    requireSuccess(user.post(path, { id: crypto.randomUUID(), ...fields }));
  const techniqueIds = diary.techniques.map(() => crypto.randomUUID());
  const listIds = (indexes) => indexes.map((index) => techniqueIds[index]);

  await requireSuccess(user.put('/profile', diary.profile));
  for (const row of diary.disciplines) await createRow('/disciplines', row);
  for (const row of diary.gradings) await createRow('/gradings', row);
  for (const [index, row] of diary.techniques.entries()) {
    const links = {
      followUpIds: listIds(row.followUpIndexes),
      counterIds: listIds(row.counterIndexes),
    };
    await createRow('/techniques', { ...row, ...links, id: techniqueIds[index] });
  }
  for (const row of diary.notes) {
    await createRow('/notes', { ...row, techniqueId: techniqueIds[row.techniqueIndex] });
  }
  for (const row of diary.checkins) {
    const input = buildPastCheckInInput(row.localDate, row);
    await createRow('/checkins', { ...input, techniqueIds: listIds(row.techniqueIndexes) });
  }
  for (const techniqueId of listIds(diary.audioIndexes)) {
    await requireSuccess(
      uploadMedia(server.url, user, techniqueId, 'audio', readFixture('audio.m4a')),
    );
  }
  return user;
}

/** Each row as JSON, without ids of the account, and with each technique id replaced by an index. */
async function readComparableRows(user) {
  const rows = await pullRows(user);
  const techniques = rows.techniques.toSorted((first, second) => first.version - second.version);
  const indexesById = new Map(techniques.map(({ id }, index) => [id, index]));
  function replaceIds(key, value) {
    if (indexesById.has(value)) return indexesById.get(value);
    return key === 'id' || ACCOUNT_COLUMNS.includes(key) ? undefined : value;
  }
  return Object.values(rows)
    .flat()
    .map((row) => JSON.stringify(row, replaceIds))
    .sort();
}

test(
  'an export imported into a new account gives an equal diary',
  { timeout: 120_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(diaryArbitrary, async (diary) => {
        const sourceUser = await createUserWithDiary(diary);
        const targetUser = await server.createUser(null);

        await requireSuccess(
          sendImport(server.url, targetUser, await downloadExport(server.url, sourceUser)),
        );

        expect(await readComparableRows(targetUser)).toEqual(await readComparableRows(sourceUser));
      }),
      { seed: 2026, numRuns: 15, endOnFailure: true },
    );
  },
);
