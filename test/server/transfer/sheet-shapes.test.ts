import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { pullRows, requireSuccess } from '../../support/api-client';
import { buildDisciplineInput } from '../../support/inputs';
import { setUpServer } from '../../support/server-fixture';
import { sendImport } from '../../support/transfer';
import { createSheetPreviewer } from './sheet-preview';

const server = await setUpServer();
const user = await server.createUser();
const previewSheet = createSheetPreviewer(server, user);

describe('a date split over columns', () => {
  test.each([
    ['numbers', 'Dia;Mês;Ano\n2;12;2025\n5;1;2026\n7;1;2026'],
    ['formatted numbers', 'Dia;Mês;Ano\n2.0;12.0;2025.0\n5.0;1.0;2.026\n7,00;1,00;2 026'],
    ['English titles, month first', 'Month,Day,Year\nDec,2,25\nJan,5,26\nJan,7,26'],
    ['each period written once', 'Ano;Mês;Dia\n2025;Dezembro;2\n2026;Janeiro;5\n;;7'],
    ['periods as headings', 'Ano;Mês;Dia\n2025;Dezembro;2\n2026\n;Janeiro\n;;5\n;;7'],
    ['headings in another column', 'Dia;Mês;Ano\n2;12;2025\nJaneiro de 2026\n5\n7'],
    ['years only as headings', 'Mês;Dia\n2025\nDezembro;2\n2026\nJaneiro;5\n;7'],
    ['a year heading above months with years', 'Dia;Mês\n2;dez/25\n2026\n5;jan/26\n7'],
    ['the year in the month column', 'Dia;Mês\n2;dez/25\n5;jan/26\n7;01/2026'],
    ['months stored as dates', 'Dia;Mês\n2;2025-12-01\n5;2026-01-01\n7'],
    ['only the year apart', 'Data;Ano\n02/12;2025\n05/01;2026\n07/01;2026'],
    ['numbered weekdays', 'Dia da semana;Dia;Mês;Ano\n3;2;12;2025\n2;5;1;2026\n4;7;1;2026'],
    [
      'another column of dates',
      'Criado em;Dia;Mês;Ano\n01/03/2026;2;12;2025\n01/03/2026;5;1;2026\n01/03/2026;7;1;2026',
    ],
    ['whole dates beside it', 'Data;Mês;Ano\n02/12/2025;12;2025\n46027;1;2026\n07/01/2026;1;2026'],
  ])('is read with %s', async (_name, file) => {
    expect(await previewSheet(file)).toMatchObject({
      dates: ['2025-12-02', '2026-01-05', '2026-01-07'],
      problems: [],
    });
  });

  test.each([
    ['5;13;2025', '“5/13/2025” não é válida'],
    ['5;;2026', 'Falta o mês'],
    [';1;2026', 'Falta a data'],
    ['5;1;', '“5/1” não tem ano'],
  ])('%s is a problem on its line', async (row, expectedMessage) => {
    expect((await previewSheet(`Dia;Mês;Ano\n${row}`)).problems).toEqual([
      { line: 2, message: expect.stringContaining(expectedMessage) },
    ]);
  });

  test.each(['12', '2, 4, 11'])('"%s" under "Dias" is no date', async (cell) => {
    expect(await previewSheet(`Ano;Mês;Dias\n2026;Jan;${cell}`)).toMatchObject({
      dates: [],
      problems: [{ line: 2 }],
    });
  });

  test("takes no year from the workbook's previous sheet", async () => {
    const titles = ['Dia', 'Mês', 'Ano'];
    const file = await writeExcelFile([
      { sheet: 'Antes', data: [titles, [2, 12, 2025]] },
      { sheet: 'Depois', data: [titles, [5, 1]] },
    ]).toBuffer();

    expect(await previewSheet(file)).toMatchObject({
      dates: ['2025-12-02'],
      problems: [{ section: 'Depois' }],
    });
  });

  test.each([
    ['the days run backwards', '28;1;2025\n30\n2\n31\n3;3', 'Falta o mês', [4, 5]],
    ['the only two days run backwards', '28;1;2025\n2', 'Falta o mês', [3]],
    ['the days run forwards, newest first', '20;2;2025\n10\n3\n28\n5', 'Falta o mês', [5, 6]],
    ['the year changes', '2;12;2024\n5;;2025', 'Falta o mês', [3]],
    ['January follows December', '2;12;2025\n5;1\n7;1', 'Falta o ano', [3, 4]],
    ['May follows October', '2;10;2024\n5;5', 'Falta o ano', [3]],
  ])('does not repeat the cell above when %s', async (_name, rows, expectedMessage, lines) => {
    expect((await previewSheet(`Dia;Mês;Ano\n${rows}`)).problems).toEqual(
      lines.map((line) => ({ line, message: expect.stringContaining(expectedMessage) })),
    );
  });

  test.each([
    ['the newest day', '20;2;2025\n3\n28;1\n5'],
    ['the newest month', '3;2;2025\n20\n5;1\n28'],
  ])('repeats the cell above in a sheet with %s on top', async (_name, rows) => {
    const { dates } = await previewSheet(`Dia;Mês;Ano\n${rows}`);

    expect(dates.sort()).toEqual(['2025-01-05', '2025-01-28', '2025-02-03', '2025-02-20']);
  });

  test('can be corrected', async () => {
    const query = { monthColumn: 2, yearColumn: 1 };

    expect((await previewSheet('Dia;A;M\n5;2026;1', query)).dates).toEqual(['2026-01-05']);
  });
});

describe('one column for each discipline', () => {
  const HEADER = 'Data;Jiu-Jitsu;Muay Thai';

  test.each([
    ['x', ''],
    ['Sim', 'Não'],
    ['1', '0'],
    ['1E+00', '0E+00'],
    ['✅', '❌'],
    ['🥋', '-'],
    ['YES_MANUAL', 'YES_AUTO'],
  ])('"%s" is a check-in and "%s" is none', async (yes, no) => {
    const file = `${HEADER}\n13/01/2026;${no};${yes}\n14/01/2026;${no};${no}\n15/01/2026;${yes};${yes}`;

    expect(await previewSheet(file)).toMatchObject({
      dates: ['2026-01-13', '2026-01-15', '2026-01-15'],
      classes: ['Muay Thai 60', 'Jiu-Jitsu 60', 'Muay Thai 60'],
      problems: [],
      layout: { excludedRowCount: 1 },
    });
  });

  test.each([
    ['BJJ;Treino de boxe', '2x;x', ['Jiu-Jitsu 60', 'Jiu-Jitsu 60', 'Boxe 60']],
    ['MMA;Boxe', '1h30;45', ['MMA 90', 'Boxe 45']],
    ['MMA (h);Boxe (h)', '2;1', ['MMA 120', 'Boxe 60']],
    ['MMA;Boxe', '7h;19h-20h30', ['MMA 60', 'Boxe 90']],
    ['MMA;Boxe;Duração', 'x;x;90', ['MMA 90', 'Boxe 90']],
    ['MMA;Boxe;Tempo total', 'x;x;90', ['MMA 45', 'Boxe 45']],
    ['Jiu-Jitsu;Boxe;Kimono', 'x;;x', ['Jiu-Jitsu 60']],
    ['Modalidade;Wrestling', 'MMA;x', ['MMA 60']],
    ['Modalidade;;Obs\n;MMA;Boxe', ';x;Leve', ['Boxe 60']],
    ['Boxe;Duração', ';90', ['Judô 90']],
    ['Boxe;Duração', ';0:00', []],
    ['Boxe;Musculação;Duração', ';x;45', []],
    ['Luta', 'x', ['Judô 60']],
  ])('under %j, "%s" gives %j', async (titles, cells, classes) => {
    expect(await previewSheet(`Data;${titles}\n13/01/2026;${cells}`)).toMatchObject({
      classes,
      problems: [],
    });
  });

  test.each([
    ['x;2', '“2” em “Muay Thai” não está clara'],
    ['x;6', '“6” em “Muay Thai” não está clara'],
    ['x;lesão', '“lesão” em “Muay Thai” não está clara'],
    ['✓;x', 'pode ser uma falta'],
  ])('in "%s", only the second mark is a problem', async (cells, expectedMessage) => {
    expect(await previewSheet(`${HEADER}\n13/01/2026;${cells}`)).toMatchObject({
      classes: ['Jiu-Jitsu 60'],
      problems: [{ line: 2, message: expect.stringContaining(expectedMessage) }],
    });
  });

  test.each([
    [{}, ['Boxe 60'], [2]],
    [{ tickColumns: 2 }, ['Aikidô 60'], [1]],
    [{ tickColumns: -1 }, ['Judô 60'], [1, 2]],
  ])('the corrections %j give %j', async (query, classes, ignoredTickColumns) => {
    expect(await previewSheet('Data;Boxe;Aikidô\n13/01/2026;x;x', query)).toMatchObject({
      classes,
      layout: { ignoredTickColumns },
    });
  });

  test("one of the user's own disciplines is proposed too", async () => {
    await requireSuccess(user.post('/disciplines', buildDisciplineInput({ discipline: 'Kendô' })));

    expect((await previewSheet('Data;KENDO\n13/01/2026;x')).classes).toEqual(['Kendô 60']);
  });

  test('a wrong date beside two marks is one problem', async () => {
    expect((await previewSheet(`${HEADER}\n31/02/2026;x;x`)).problems).toHaveLength(1);
  });

  test('commas are found as the delimiter beside serial numbers', async () => {
    expect((await previewSheet('Data,MMA,Boxe\n46027,,x')).classes).toEqual(['Boxe 60']);
  });

  test('a duration that several marks share is flagged', async () => {
    const { layout } = await previewSheet(`${HEADER};Duração\n13/01/2026;x;x;120`);

    expect(layout.hasSharedDurations).toBe(true);
  });

  test('the marks count towards the row limit', async () => {
    const file = `${HEADER}\n${'13/01/2026;5x;5x\n'.repeat(5_001)}`;

    expect((await sendImport(server.url, user, file)).status).toBe(413);
  });

  test('"Gi" and "No-Gi" beside a split date are saved with their attire', async () => {
    const owner = await server.createUser();
    const file = 'Dia;Mês;Ano;Gi;No-Gi\n5;1;2026;Sim;Não\n6;1;2026;Não;Sim';

    await requireSuccess(sendImport(server.url, owner, file));

    const { checkins } = await pullRows(owner);
    expect(Object.fromEntries(checkins.map((row) => [row.localDate, row.attire]))).toEqual({
      '2026-01-05': 'gi',
      '2026-01-06': 'nogi',
    });
  });
});

describe('a sheet with one row for each class', () => {
  test.each([
    [
      'a title block that names the period',
      'Mês;Janeiro;Ano;2026\nData;Treino\n05/01/2026;a\n13/01/2026;b',
    ],
    ['a monthly summary above it', 'Ano;Mês;Horas\n2026;1;12\nData;Obs\n05/01/2026\n13/01/2026'],
    ['totals beside it', 'Data;;Boxe;MMA\n05/01/2026;;45;20\n13/01/2026'],
    ['numbered days', 'Dia;Treino em;Mês;Ano\n1;05/01/2026;1;2026\n2;13/01/2026;1;2026'],
    ['numbered weekdays and serial dates', 'Dia;Data;Mês;Ano\n2;46027;1;2026\n3;46035;1;2026'],
    [
      "notes under the discipline's name",
      'Data;Treino de Judô\n05/01/2026;Quedas\n13/01/2026;Solo',
    ],
    ['counts of rounds', 'Data;Gi;No-Gi\n05/01/2026;6;0\n13/01/2026;0;5'],
  ])('is read as such with %s', async (_name, file) => {
    expect(await previewSheet(file)).toMatchObject({
      dates: ['2026-01-05', '2026-01-13'],
      classes: ['Judô 60', 'Judô 60'],
      problems: [],
    });
  });

  test('keeps disciplines that are no preset beside a column titled with one', async () => {
    const file = 'Data;Modalidade;Wrestling\n05/01/2026;Grappling;x\n13/01/2026;Sambo';

    expect((await previewSheet(file)).classes).toEqual(['Grappling 60', 'Sambo 60']);
  });

  test('reports a first row that has no date and resembles a second header', async () => {
    const file = 'Data;Modalidade;Traje\n;Jiu-Jitsu;No-Gi\n13/01/2026;Boxe';

    expect((await previewSheet(file)).problems).toMatchObject([{ line: 2 }]);
  });
});

describe('several tables in one sheet', () => {
  test.each([
    ['beside it', 'Data;Tempo;;Data;Tempo\n05/01/2026;90;;02/02/2026;45\n13/01/2026;90', 2],
    ['below it', 'Data;Tempo\n05/01/2026;90\n13/01/2026;90\nData;Peso\n02/02/2026;80', 5],
    ['above it', 'Data;Arte;Obs\n02/02/2020;BJJ;Azul\nData;Tempo\n05/01/2026;90\n13/01/2026;90', 2],
  ])('the longest is read, and another %s is reported', async (_name, file, line) => {
    expect(await previewSheet(file)).toMatchObject({
      classes: ['Judô 90', 'Judô 90'],
      problems: [{ line, message: expect.stringContaining('ficou de fora') }],
    });
  });

  test('headers that differ only in their month form one table', async () => {
    const file = 'Data;Tempo;Janeiro\n13/01/2026;90\nData;Tempo;Fevereiro\n13/02/2026;45';

    expect((await previewSheet(file)).classes).toEqual(['Judô 90', 'Judô 45']);
  });
});

test.each([
  ['weekday', 'Semana;Seg;Qua;Sex\n05/01/2026;x;;x'],
  ['date', `Nome${';05/01/2026'.repeat(10)}\nAna;;x`],
])('a sheet with a column for each %s is refused', async (_name, file) => {
  expect(await sendImport(server.url, user, file)).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('uma coluna para cada dia') },
  });
});
