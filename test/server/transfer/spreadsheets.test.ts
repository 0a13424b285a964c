import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { pullRows, requireSuccess } from '../../support/api-client';
import { setUpServer } from '../../support/server-fixture';
import { sendImport } from '../../support/transfer';
import { createSheetPreviewer } from './sheet-preview';

const server = await setUpServer();
const previewSheet = createSheetPreviewer(server, await server.createUser());

async function previewRows(file, query?) {
  const { checkins, problems } = await previewSheet(file, query);
  expect(problems).toEqual([]);
  return checkins.map(Object.values);
}

const NOTE = 'Raspagem; pressão, “gancho” – ok';

describe('CSV', () => {
  test.each([
    [
      'UTF-8 with commas',
      `Data,Modalidade,Duração,Nota\n2026-01-06,Jiu-Jitsu,90,"${NOTE}"\n2026-02-14,Karatê,60,\n`,
    ],
    [
      'Windows-1252 with semicolons',
      iconv.encode(
        `Data;Modalidade;Duração (min);Observações\r\n06/01/2026;Jiu-Jitsu;90;"${NOTE}"\r\n14/02/2026;Karatê;60;\r\n;;;\r\n`,
        'windows-1252',
      ),
    ],
    [
      'a typed sheet with a title and a total',
      `\ufeffDias de treino;;;\n;;;\nDIA; arte ;Tempo;Obs\n6/1/26;BJJ;1h30;"${NOTE}"\n\n14/2/26;KARATE;;\nTotal;;2h30;`,
    ],
    [
      'UTF-16 with tabs',
      iconv.encode(
        `Notes\tDate\tSport\tMinutes\r\n${NOTE}\t1/6/2026\tjiu jitsu\t90\r\n\t2/14/2026\tKarate\t60`,
        'utf-16le',
        { addBOM: true },
      ),
    ],
    [
      'a declared separator',
      `sep=|\nData|Luta|Horas|Obs\n06/01/2026|Jiu-Jitsu|1,5|${NOTE}\n14/02/2026|Karatê|1|`,
    ],
    [
      'serial numbers as dates',
      `Date,Sport,Duration,Notes\n46028,BJJ,90,"${NOTE}"\n46067,Karate,60,`,
    ],
    ['no header', `06/01/2026;Jiu-Jitsu;90;"${NOTE}"\n14/02/2026;Karatê;60;`],
  ])('%s gives the same check-ins', async (_name, file) => {
    expect(await previewRows(file)).toEqual([
      ['2026-01-06', 'Jiu-Jitsu', 90, NOTE],
      ['2026-02-14', 'Karatê', 60, null],
    ]);
  });

  test.each([
    ['a date that does not exist', '31/02/2026,60,', '31/02/2026'],
    ['a future date', '13/03/2026,60,', '13/03/2026 está no futuro'],
    ['a long note', `01/03/2026,60,${'a'.repeat(1_001)}`, 'passa de 1.000 caracteres'],
    ['an unquoted comma', '01/03/2026,60,Quedas, pegadas', '“pegadas” ficou fora das colunas'],
    ['a lost accent', '01/03/2026,60,Press\ufffdo', 'caracteres ilegíveis'],
  ])('%s is a problem on its line', async (_name, row, expectedMessage) => {
    const result = await previewSheet(`Data,Duração,Nota\n27/02/2026,60,\n${row}\n03/03/2026,45,`);

    expect(result.checkins).toHaveLength(2);
    expect(result.problems).toEqual([
      { line: 3, message: expect.stringContaining(expectedMessage) },
    ]);
  });

  test('quoted cells survive the boundaries between chunks', async () => {
    const note = `Disse "oss",\n${'a'.repeat(900)}`;
    const rows = Array.from(
      { length: 2_000 },
      (_, index) => `${40_000 + index},"${note.replaceAll('"', '""')}"`,
    );

    const { checkins } = await previewSheet(['Data,Nota', ...rows].join('\r\n'));

    expect(checkins.filter((checkIn) => checkIn.note === note)).toHaveLength(2_000);
  });

  test('a Windows-1252 file is decoded when its first accent follows 300 kB of ASCII', async () => {
    const rows = Array.from(
      { length: 300 },
      (_, index) => `${40_000 + index};${'a'.repeat(1_000)}`,
    );
    const text = ['Data;Obs', ...rows, '06/01/2026;Pressão'].join('\r\n');

    const checkIns = await previewRows(iconv.encode(text, 'windows-1252'));

    expect(checkIns.at(-1)).toEqual(['2026-01-06', 'Judô', 60, 'Pressão']);
  });

  test('a column "Time" of times of day is not the duration', async () => {
    expect(await previewRows('Date,Time\n2026-01-06,07:00')).toEqual([
      ['2026-01-06', 'Judô', 60, null],
    ]);
  });

  test('a start and an end give the duration', async () => {
    expect(await previewRows('Data;Início;Fim\n06/01/2026;19h;20h15')).toEqual([
      ['2026-01-06', 'Judô', 75, null],
    ]);
  });

  test('a column that proves no date order is read day first, and flagged', async () => {
    const { checkins, layout } = await previewSheet('Data\n01/01/2026\n01/02/2026');

    expect(checkins[1].localDate).toBe('2026-02-01');
    expect(layout.ambiguousDate).toBe('01/02/2026');
  });

  test('corrections replace the proposed columns and date order', async () => {
    const file = 'Data,Modalidade,Nota,Relato\n01/02/2026,Corrida,8,Dia bom';
    const query = { disciplineColumn: -1, noteColumn: 3, dateOrder: 'monthFirst' };

    expect(await previewRows(file, query)).toEqual([['2026-01-02', 'Judô', 60, 'Dia bom']]);
  });
});

describe('a sheet kept by hand', () => {
  test.each(['19:00-20:30', '19h – 20h30', 'das 19h às 20h30'])(
    'the time range %s gives the duration',
    async (cell) => {
      expect(await previewRows(`Data;Horário\n06/01/2026;${cell}`)).toEqual([
        ['2026-01-06', 'Judô', 90, null],
      ]);
    },
  );

  test.each([
    ['Horas;Minutos', '1;30'],
    ['Horas;Minutos', '1,5;90'],
    ['Total de horas', '1,5'],
    ['Quanto tempo treinou?', '90'],
    ['Treino (min)', '90'],
    ['Total', '1:30'],
    ['DuraÃ§Ã£o', '90'],
    ['Hora;Tempo de luta', '7;90'],
    ['Início;Fim', '19;20,30'],
    ['Início;Fim', '0,75;0,8125'],
    ['Hora inicial;Hora final', '19:00;20:30'],
    ['De;Até', '19:00;20:30'],
    ['Horário\n;Início;Fim', '19:00;20:30'],
    ['Turma', '19 às 20h30'],
  ])('under %j, "%s" is 90 minutes', async (titles, cells) => {
    expect((await previewSheet(`Data;${titles}\n06/01/2026;${cells}`)).classes).toEqual([
      'Judô 90',
    ]);
  });

  test.each([
    ['Aula dura?', 'Sim'],
    ['Horário;Final', '19:00;21'],
    ['Energia no início;Energia no fim', '7;9'],
  ])('under "%s", "%s" is no duration', async (titles, cells) => {
    expect((await previewSheet(`Data;${titles}\n06/01/2026;${cells}`)).classes).toEqual([
      'Judô 60',
    ]);
  });

  test('an unreadable end time is a problem', async () => {
    const { problems } = await previewSheet('Data;Início;Fim\n06/01/2026;19h;tarde', {
      endTimeColumn: 2,
    });

    expect(problems).toEqual([{ line: 2, message: expect.stringContaining('horário “tarde”') }]);
  });

  test('one date with the month first does not change the dates after it', async () => {
    expect(await previewSheet('Data\n13/01/2026\n01/20/2026\n02/03/2026')).toMatchObject({
      dates: ['2026-01-13', '2026-03-02'],
      problems: [{ line: 3 }],
    });
  });

  test.each([
    ['Boxe.', ['Boxe 60']],
    ['Boxe/Muay Thai', ['Boxe/Muay Thai 60']],
  ])('the discipline "%s" gives %j', async (cell, expectedClasses) => {
    expect((await previewSheet(`Data;Modalidade\n06/01/2026;${cell}`)).classes).toEqual(
      expectedClasses,
    );
  });

  test.each(['idem', 'Total do mês'])('the discipline "%s" is a problem', async (cell) => {
    expect((await previewSheet(`Data;Modalidade\n06/01/2026;${cell}`)).problems).toEqual([
      { line: 2, message: expect.stringContaining('não é uma modalidade') },
    ]);
  });

  test.each([
    ['Data;Modalidade\n06/01/2026;No-Gi', 'nogi'],
    ['Data;Modalidade\n06/01/2026;Jiu-Jitsu (com kimono)', 'gi'],
    ['Data;Tipo\n06/01/2026;Gi', 'gi'],
    ['Data;Modalidade;Tipo\n06/01/2026;BJJ;Sem kimono', 'nogi'],
  ])('%j is Jiu-Jitsu with the attire %s', async (file, attire) => {
    const owner = await server.createUser();

    await requireSuccess(sendImport(server.url, owner, file));

    expect((await pullRows(owner)).checkins).toMatchObject([{ discipline: 'Jiu-Jitsu', attire }]);
  });

  test('month and year headings are skipped', async () => {
    const file = 'Data;Obs\n2025\nDezembro\n16/12/2025;\nJaneiro de 2026\n06/01/2026;';

    expect(await previewRows(file)).toHaveLength(2);
  });

  test.each([
    ['two text columns are joined', 'Técnicas;Obs', 'Kimura;Cansado', {}, 'Kimura\nCansado'],
    ['a rating is left out', 'Nota;Descrição', '8;Quedas', {}, 'Quedas'],
    ['a removed column stays out', 'Obs', 'Cansado', { noteColumn: -1 }, null],
  ])('in the note, %s', async (_name, titles, cells, query, expectedNote) => {
    const { checkins } = await previewSheet(`Data;${titles}\n06/01/2026;${cells}`, query);

    expect(checkins[0].note).toBe(expectedNote);
  });
});

describe("other apps' exports", () => {
  const HABIT_FILE =
    'Date,Value,Notes\n2026-02-09,YES_MANUAL,Quedas\n2026-02-08,YES_AUTO,\n2026-02-07,SKIP,\n2026-02-06,YES_MANUAL,\n2026-02-05,NO,\n2026-02-03,YES_MANUAL,';
  const ACTIVITY_FILE = [
    'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance',
    '1700000001,"Jan 7, 2026, 12:30:00 AM",Treino noturno,Workout,Quedas,5400,0',
    '1700000002,"Jan 8, 2026, 9:00:00 AM",Corrida matinal,Run,,1800,5.2',
  ].join('\n');

  test('a filter keeps only the rows with the chosen value', async () => {
    const rows = await previewRows(HABIT_FILE, { filterColumn: 1, filterValues: 'YES_MANUAL' });

    expect(rows).toEqual([
      ['2026-02-09', 'Judô', 60, 'Quedas'],
      ['2026-02-06', 'Judô', 60, null],
      ['2026-02-03', 'Judô', 60, null],
    ]);
  });

  test('a column of ticks is proposed as the filter, with its values', async () => {
    const { layout } = await previewSheet(HABIT_FILE);

    expect(layout.settings).toMatchObject({ filterColumn: 1, filterValues: ['YES_MANUAL'] });
    expect(layout.columns[1].values).toContainEqual({ value: 'SKIP', count: 1 });
    expect(layout.excludedRowCount).toBe(3);
  });

  test('an activity log in seconds and UTC is dated in the time zone', async () => {
    const query = { filterColumn: 3, filterValues: 'Workout', disciplineColumn: -1, isUtc: true };

    expect(await previewRows(ACTIVITY_FILE, query)).toEqual([['2026-01-06', 'Judô', 90, 'Quedas']]);
  });

  test('a time with no offset is local, even just after midnight', async () => {
    expect((await previewSheet('Date\n2026-01-07 00:30:12')).dates).toEqual(['2026-01-07']);
  });

  test("a habit tracker's numeric codes are filtered as they are written", async () => {
    const file = 'Date,Value\n2026-01-05,2\n2026-01-06,1\n2026-01-07,-1';

    expect(await previewRows(file, { filterColumn: 1, filterValues: '2' })).toEqual([
      ['2026-01-05', 'Judô', 60, null],
    ]);
  });

  test.each([
    'Data de criação,Data',
    'Data de matrícula,Data da aula',
    'Carimbo de data/hora,Qual foi o dia do treino?',
    'Cycle start time,Workout start time',
  ])('of "%s", the second is the date of the class', async (titles) => {
    const { dates } = await previewSheet(`${titles}\n2026-01-05 23:10,2026-01-06 19:00`);

    expect(dates).toEqual(['2026-01-06']);
  });

  test('a watch log gives its durations as h:mm:ss under "Time"', async () => {
    const file =
      'Activity Type,Date,Favorite,Title,Distance,Time\nMixed Martial Arts,2026-01-06 19:02:11,false,"Sparring","--","01:14:52"';

    expect(await previewRows(file)).toEqual([['2026-01-06', 'MMA', 75, 'Sparring']]);
  });

  test.each([
    ['2026-01-07T01:00:00Z', '2026-01-06'],
    ['2026-01-07T01:00:00+09:00', '2026-01-07'],
    ['2026-01-07T00:00:00Z', '2026-01-07'],
  ])('a column with only %s gives the local date %s', async (cell, expectedDate) => {
    const { checkins } = await previewSheet(`Date\n${cell}`, { timeZone: 'America/Manaus' });

    expect(checkins[0].localDate).toBe(expectedDate);
  });
});
