import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createAcademy } from '../../support/academies';
import { pullRows, requireSuccess } from '../../support/api-client';
import { buildDisciplineInput, buildPastCheckInInput } from '../../support/inputs';
import { createPortraitPhoto, listFiles } from '../../support/media-files';
import { setUpServer } from '../../support/server-fixture';
import { packZip, sendImport, unpackZip } from '../../support/transfer';
import { listItems, listPosts } from '../../support/wall';

const server = await setUpServer();

const HEADER = 'Data;Modalidade;Duração\n';
const ROW = '06/01/2016;Boxe;60\n';
const FILE = `${HEADER}${ROW}07/01/2016;Boxe;90`;

const importFile = (user, file, query?) =>
  requireSuccess(sendImport(server.url, user, file, query));
const listCheckIns = async (user) => (await pullRows(user)).checkins;

function addCheckIn(user, overrides = {}) {
  const input = buildPastCheckInInput('2016-01-06', { discipline: 'Boxe', ...overrides });
  return requireSuccess(user.post('/checkins', input));
}

describe('saving', () => {
  test('old check-ins are saved private and without an academy, whatever the content type', async () => {
    const user = await server.createUser();

    const { status } = await sendImport(
      server.url,
      user,
      HEADER + ROW,
      {},
      { 'content-type': 'application/json' },
    );

    expect(status).toBe(201);
    expect(await listCheckIns(user)).toMatchObject([
      {
        localDate: '2016-01-06',
        occurredAt: '2016-01-06T14:00:00.000Z',
        visibility: 'private',
        academyId: null,
      },
    ]);
  });

  test('a dry run saves nothing', async () => {
    const user = await server.createUser();

    await importFile(user, FILE, { dryRun: true });

    expect(await listCheckIns(user)).toEqual([]);
  });

  test('the same file twice adds nothing the second time', async () => {
    const user = await server.createUser();
    await importFile(user, FILE);

    expect(await importFile(user, FILE)).toMatchObject({ id: null, checkins: [], duplicates: 2 });
  });

  test('the same file in parallel is added once', async () => {
    const user = await server.createUser();

    await Promise.all([importFile(user, FILE), importFile(user, FILE), importFile(user, FILE)]);

    expect(await listCheckIns(user)).toHaveLength(2);
  });

  test('two identical rows are two check-ins', async () => {
    const { checkins } = await importFile(await server.createUser(), HEADER + ROW + ROW);

    expect(checkins).toHaveLength(2);
  });

  test('a stored check-in makes only the row most like it a duplicate', async () => {
    const user = await server.createUser();
    await addCheckIn(user, { durationMin: 90 });

    const result = await importFile(user, `${HEADER}${ROW}06/01/2016;boxe;90`);

    expect(result).toMatchObject({ checkins: [{ durationMin: 60 }], duplicates: 1 });
  });

  test('a sixth check-in on a day is a problem on its line', async () => {
    const user = await server.createUser();
    await addCheckIn(user, { discipline: 'Judô' });

    const { checkins, problems } = await importFile(user, HEADER + ROW.repeat(5));

    expect(checkins).toHaveLength(4);
    expect(problems).toEqual([
      { line: 6, message: expect.stringContaining('06/01/2016 já tem 5') },
    ]);
  });

  test("disciplines take the user's own spelling", async () => {
    const user = await server.createUser();
    await requireSuccess(user.post('/disciplines', buildDisciplineInput({ discipline: 'Aikidô' })));

    const { checkins } = await importFile(user, `${HEADER}06/01/2016;AIKIDO;60`);

    expect(checkins[0].discipline).toBe('Aikidô');
  });
});

describe('the upload of a dry run', () => {
  async function uploadFile() {
    const user = await server.createUser();
    const { uploadId } = await importFile(user, FILE, { dryRun: true });
    return { user, uploadId };
  }

  test('is imported without sending the file again', async () => {
    const { user, uploadId } = await uploadFile();

    await importFile(user, undefined, { uploadId });

    expect(await listCheckIns(user)).toHaveLength(2);
  });

  test('is out of reach of another user', async () => {
    const { uploadId } = await uploadFile();

    const { status } = await sendImport(server.url, await server.createUser(), undefined, {
      uploadId,
    });

    expect(status).toBe(410);
  });

  test('is deleted with the account', async () => {
    const { user, uploadId } = await uploadFile();

    await requireSuccess(user.delete('/account'));

    expect(listFiles(server.services.settings.MEDIA_DIR).join()).not.toContain(uploadId);
  });
});

describe('undoing', () => {
  test('past imports are listed with what they added', async () => {
    const user = await server.createUser();
    const { id } = await importFile(user, FILE, { fileName: 'treinos.csv' });

    expect(await listItems(user, '/imports')).toMatchObject([
      { id, fileName: 'treinos.csv', checkInCount: 2 },
    ]);
  });

  test('deletes only the imported check-ins, and tells other devices', async () => {
    const user = await server.createUser();
    const stored = await addCheckIn(user);
    const { id } = await importFile(user, FILE);

    await requireSuccess(user.delete(`/imports/${id}`));

    const { rows, deleted } = await requireSuccess(user.get('/sync'));
    expect(rows.checkins).toMatchObject([{ id: stored.id }]);
    expect(deleted.checkins).toHaveLength(1);
  });

  test('takes a check-in that was shared since off the wall', async () => {
    const academy = await createAcademy(server);
    const { owner } = academy;
    const { id } = await importFile(owner, HEADER + ROW);
    const [checkIn] = await listCheckIns(owner);
    await requireSuccess(
      owner.patch(`/checkins/${checkIn.id}`, { visibility: 'academy', academyId: academy.id }),
    );
    expect(await listPosts(owner, academy)).toHaveLength(1);

    await requireSuccess(owner.delete(`/imports/${id}`));

    expect(await listPosts(owner, academy)).toEqual([]);
  });

  test("another user's import is not found", async () => {
    const { id } = await importFile(await server.createUser(), FILE);
    const otherUser = await server.createUser();

    expect((await otherUser.delete(`/imports/${id}`)).status).toBe(404);
  });
});

describe('refusals', () => {
  const OVER_LIMIT_BYTES = 20 * 1024 * 1024 + 1;

  async function buildWorkbook(sheetXml) {
    const files = await unpackZip(await writeExcelFile([['Data']]).toBuffer());
    return packZip({
      ...files,
      'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${sheetXml}</sheetData></worksheet>`,
    });
  }

  test.each([
    ['a file over 20 MB', () => Buffer.alloc(OVER_LIMIT_BYTES, 'a'), 413, '20 MB'],
    [
      'a workbook that unpacks to over 20 MB',
      () => buildWorkbook(' '.repeat(OVER_LIMIT_BYTES)),
      413,
      '20 MB',
    ],
    [
      'a workbook with one distant cell',
      () => buildWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
      413,
      'colunas demais',
    ],
    ['50,001 rows', () => HEADER + ROW.repeat(50_001), 413, '50.000 linhas'],
    ['an unclosed quote', () => `${HEADER}${ROW}07/01/2016;"Boxe;60\n${ROW}`, 422, 'linha 3'],
    ['a file without dates', () => 'Nome;Idade\nAna;30', 422, 'coluna de datas'],
    ['an empty file', () => '', 422, 'vazio'],
    ['a photo', createPortraitPhoto, 415, '.xlsx ou .csv'],
    ['a ZIP of something else', () => packZip({ 'notas.txt': 'oss' }), 415, '.xlsx ou .csv'],
    [
      'a truncated workbook',
      async () => (await buildWorkbook('')).subarray(0, 900),
      400,
      'danificado',
    ],
  ])('%s is refused with its cause', async (_name, buildFile, expectedStatus, expectedMessage) => {
    const response = await sendImport(server.url, await server.createUser(), await buildFile());

    expect(response).toMatchObject({
      status: expectedStatus,
      body: { message: expect.stringContaining(expectedMessage) },
    });
  });
});
