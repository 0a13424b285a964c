import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { setUpServer } from '../../support/server-fixture';
import { packZip, unpackZip } from '../../support/transfer';
import { createSheetPreviewer } from './sheet-preview';

const server = await setUpServer();
const previewSheet = createSheetPreviewer(server, await server.createUser());

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const buildDateCell = (date) => ({ value: new Date(date), type: Date, format: 'mm/dd/yyyy' });
const buildMergedCell = (value) => ({ value, rowSpan: 2 });

function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeExcelFile(sheets).toBuffer();
}

async function previewWorkbook(rowsBySheetName) {
  return previewSheet(await buildWorkbook(rowsBySheetName));
}

async function replaceXml(workbook, path, pattern, replacement) {
  const files = await unpackZip(workbook);
  expect(String(files[path])).toMatch(pattern);
  return packZip({ ...files, [path]: String(files[path]).replace(pattern, replacement) });
}

describe('cells', () => {
  test('dates and times are read by value, whatever their format', async () => {
    const rows = [
      ['Meus treinos'],
      [null, 'Data', 'Duração'],
      [null, buildDateCell('2026-02-01'), { value: 1.5 / 24, type: Number, format: 'h:mm' }],
      [null, buildDateCell('2026-02-03'), 45],
    ];

    expect(await previewWorkbook({ Treinos: rows })).toMatchObject({
      dates: ['2026-02-01', '2026-02-03'],
      classes: ['Judô 90', 'Judô 45'],
    });
  });

  test.each(['1', 'true'])('dates count from 1904 with date1904="%s"', async (value) => {
    const serialCell = { value: 44_565, type: Number, format: 'dd/mm/yyyy' };
    const workbook = await buildWorkbook({ Treinos: [['Data'], [serialCell]] });
    const file = await replaceXml(
      workbook,
      'xl/workbook.xml',
      /<workbookPr ?\/>/,
      `<workbookPr date1904="${value}"/>`,
    );

    expect((await previewSheet(file)).dates).toEqual(['2026-01-05']);
  });

  test.each([
    ['an error', '<c r="B2" t="e"><v>#REF!</v></c>', '#REF!'],
    ['a formula with no stored result', '<c r="B2"><f>45*2</f><v></v></c>', 'SEM RESULTADO'],
  ])('%s is a problem, not a blank', async (_name, cellXml, expectedMessage) => {
    const workbook = await buildWorkbook({
      Treinos: [
        ['Data', 'Duração'],
        ['06/01/2026', 45],
      ],
    });
    const file = await replaceXml(workbook, SHEET_PATH, /<c r="B2".*?<\/c>/, cellXml);

    expect((await previewSheet(file)).problems).toEqual([
      { line: 2, message: expect.stringContaining(expectedMessage) },
    ]);
  });

  describe('stored dates beside a date that is text', () => {
    const EARLY_DAY_ROWS = Array.from({ length: 10 }, (_, month) => [
      buildDateCell(Date.UTC(2025, month, 2)),
    ]);

    test('are problems when none has a day past 12', async () => {
      const { dates, problems } = await previewWorkbook({
        Treinos: [['Data'], ...EARLY_DAY_ROWS, ['13/02/2025']],
      });

      expect(dates).toEqual(['2025-02-13']);
      expect(problems).toHaveLength(10);
      expect(problems[0].message).toContain('trocado o dia e o mês');
    });

    test('are read as stored when one has a day past 12', async () => {
      const rows = [['Data'], ...EARLY_DAY_ROWS, ['13/02/2025'], [buildDateCell('2025-10-13')]];

      const { dates, problems } = await previewWorkbook({ Treinos: rows });

      expect(dates.slice(0, 3)).toEqual(['2025-01-02', '2025-02-02', '2025-03-02']);
      expect(problems).toEqual([]);
    });
  });

  test('month headings that are stored as dates are problems', async () => {
    const rows = [
      ['Data', 'Duração'],
      [buildDateCell('2025-12-01')],
      [buildDateCell('2025-12-16'), 90],
      [buildDateCell('2026-01-01')],
      [buildDateCell('2026-01-06'), 90],
    ];

    expect(await previewWorkbook({ Treinos: rows })).toMatchObject({
      dates: ['2025-12-16', '2026-01-06'],
      problems: [{ line: 2, message: expect.stringContaining('título de um mês') }, { line: 4 }],
    });
  });
});

describe('merged cells', () => {
  test('a discipline applies to each of its rows', async () => {
    const rows = [
      ['Data', 'Modalidade'],
      ['13/01/2026', buildMergedCell('Boxe')],
      ['14/01/2026', null],
      ['15/01/2026', null],
    ];

    const { classes } = await previewWorkbook({ Capa: [['Meu diário']], Treinos: rows });

    expect(classes).toEqual(['Boxe 60', 'Boxe 60', 'Judô 60']);
  });

  test('a date applies to each class of that day', async () => {
    const rows = [
      ['Data', 'Modalidade'],
      [buildMergedCell('13/01/2026'), 'Boxe'],
      [null, 'MMA'],
    ];

    expect((await previewWorkbook({ Treinos: rows })).dates).toEqual(['2026-01-13', '2026-01-13']);
  });

  test('a duration that two rows of one date share is not counted twice', async () => {
    const rows = [
      ['Data', 'Modalidade', 'Duração'],
      [buildMergedCell('13/01/2026'), 'Boxe', buildMergedCell(120)],
      [null, 'MMA', null],
    ];

    expect(await previewWorkbook({ Treinos: rows })).toMatchObject({
      classes: ['Boxe 120'],
      problems: [{ line: 3 }],
    });
  });

  test('a row that only continues the note is no second class', async () => {
    const rows = [
      ['Data', 'Técnica'],
      [buildMergedCell('13/01/2026'), 'Kimura'],
      [null, 'Armlock'],
    ];

    expect(await previewWorkbook({ Treinos: rows })).toMatchObject({
      dates: ['2026-01-13'],
      problems: [{ line: 3 }],
    });
  });
});

describe('sheets', () => {
  test('those with one header are read together, and another is reported', async () => {
    const report = await previewWorkbook({
      Peso: [
        ['Data', 'Kg'],
        ['01/01/2026', 80],
      ],
      'Ano 1': [['Data'], ['05/05/2025']],
      'Ano 2': [['Data'], ['06/01/2026']],
    });

    expect(report).toMatchObject({
      dates: ['2025-05-05', '2026-01-06'],
      problems: [{ section: 'Peso', message: expect.stringContaining('ficou de fora') }],
    });
  });

  test('one named after a discipline gives it to its rows', async () => {
    const rows = [['Data'], ['13/01/2026']];

    const { classes } = await previewWorkbook({ BJJ: rows, 'Boxe 2026': rows, Outros: rows });

    expect(classes).toEqual(['Jiu-Jitsu 60', 'Boxe 60', 'Judô 60']);
  });

  test('two with the same rows are both read', async () => {
    const rows = [['Data'], ['13/01/2026'], ['14/01/2026'], ['15/01/2026']];

    expect((await previewWorkbook({ Manhã: rows, Noite: rows })).dates).toHaveLength(6);
  });

  test('one that holds a chart is skipped', async () => {
    const workbook = await buildWorkbook({
      Gráfico: [['Horas']],
      Treinos: [['Data'], ['13/01/2026']],
    });
    const file = await replaceXml(
      workbook,
      'xl/_rels/workbook.xml.rels',
      /\/worksheet"/,
      '/chartsheet"',
    );

    expect((await previewSheet(file)).dates).toEqual(['2026-01-13']);
  });
});
