import { buildCheckIn } from '@diario/core/api/check-ins';
import { buildDiscipline } from '@diario/core/api/disciplines';
import { TABLE_NAMES } from '@diario/core/api/sync';
import { MAX_CHECK_INS_PER_DAY } from '@diario/core/rules/limits';
import { getOwnerColumn } from '@diario/server/features/sync/diary-tables';
import { runDiaryTransaction } from '@diario/server/features/sync/diary-transaction';
import { createRandom } from '../../bench/harness/random';
import { createAcademy } from '../support/academies';
import { buildDisciplineInput, buildPastCheckInInput, TODAY } from '../support/inputs';
import { AuditLog } from './audit-log';
import { SimulatedDevice } from './device';
import { Model } from './model';
import { Scheduler } from './scheduler';

/** Noon in São Paulo, so that no drifted clock is on another date. */
const START_TIME = `${TODAY}T15:00:00.000Z`;

/** Reads the tables themselves, since the pull is under test. */
async function readTables(db, userId) {
  const tables = {};
  for (const table of TABLE_NAMES) {
    const query = db.selectFrom(table).selectAll().where(getOwnerColumn(table), '=', userId);
    tables[table] = await query.execute();
  }
  return tables;
}

export async function readServerState({ server: { db }, student, academy }) {
  const marks = await db.selectFrom('marks').selectAll().where('userId', '=', student.id).execute();
  return {
    markedDates: new Set(marks.map(({ localDate }) => localDate)),
    tablesByUserId: {
      [student.id]: await readTables(db, student.id),
      [academy.owner.id]: await readTables(db, academy.owner.id),
    },
  };
}

/** Leaves room for one more check-in today, so that refusals are common. */
function seedDiary({ db, clock }, userId, createId) {
  return runDiaryTransaction(db, { userId, now: clock.now() }, async ({ diary }) => {
    const checkIns = Array.from({ length: MAX_CHECK_INS_PER_DAY - 1 }, () =>
      buildCheckIn(buildPastCheckInInput(TODAY, { id: createId() }), diary),
    );
    await diary.insertRows('checkins', checkIns);
    await diary.insertRow('disciplines', buildDiscipline(buildDisciplineInput(), diary));
  });
}

/** A new academy, with a student on three devices and an instructor on one. */
export async function createSimulation(server, seed) {
  server.clock.setTime(START_TIME);
  const random = createRandom(seed);
  // The prefix lets a seed run twice on one database, and does not affect the order of ids.
  const idPrefix = crypto.randomUUID().slice(0, -12);
  let counter = 0;
  const createId = () => idPrefix + String((counter += 1)).padStart(12, '0');

  const academy = await createAcademy(server);
  const student = await academy.addMember();
  await seedDiary(server, student.id, createId);
  const eventCounts = {};
  const simulation = {
    server,
    random,
    academy,
    student,
    session: await academy.addSession(),
    scheduler: new Scheduler(random),
    auditLog: new AuditLog(new Model(student.id, await readTables(server.db, student.id))),
    faultPercent: 0,
    eventCounts,
    createId,
    createText: () => `Texto ${(counter += 1)}`,
    countEvent(name, count = 1) {
      eventCounts[name] = (eventCounts[name] ?? 0) + count;
    },
  };
  simulation.devices = [
    new SimulatedDevice(simulation, 'phone', student),
    new SimulatedDevice(simulation, 'tablet', student),
    new SimulatedDevice(simulation, 'browser', student, 2),
    new SimulatedDevice(simulation, 'instructor', academy.owner),
  ];
  return simulation;
}
