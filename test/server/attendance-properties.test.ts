import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { addLinkedCheckIn, addMark, getAttendanceRow, getProgress } from '../support/attendance';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();

/** The reference: every check-in counts, and so does each mark left with no check-in to pair with. */
function countAttendances(marks, checkIns) {
  const unpairedCheckIns = new Set(checkIns);
  function pairCheckIn(localDate, session) {
    return unpairedCheckIns.delete(
      [...unpairedCheckIns].find(
        (other) => other.localDate === localDate && other.session === session,
      ),
    );
  }
  const unpairedMarks = marks.filter(
    ({ localDate, session }) => !pairCheckIn(localDate, session) && !pairCheckIn(localDate, null),
  );
  return checkIns.length + unpairedMarks.length;
}

function getDiscipline(record) {
  return record.session?.discipline ?? record.discipline;
}

test('attendance and progress counts equal those of a plain reference', async () => {
  const academy = await createAcademy(server);
  const sessions = [
    await academy.addSession(),
    await academy.addSession({ startTime: '07:00' }),
    await academy.addSession({ startTime: '12:00', discipline: 'Muay Thai' }),
  ];
  const localDate = fc.constantFrom('2026-03-05', '2026-03-12');
  const markLists = fc.uniqueArray(
    fc.record({ localDate, session: fc.constantFrom(...sessions) }),
    {
      selector: (mark) => mark.localDate + mark.session.id,
      maxLength: 4,
    },
  );
  const checkInLists = fc.array(
    fc.record({
      localDate,
      session: fc.option(fc.constantFrom(...sessions), { freq: 2 }),
      discipline: fc.constantFrom('Jiu-Jitsu', 'Muay Thai'),
      visibility: fc.constantFrom('private', 'academy'),
    }),
    { maxLength: 5 },
  );

  const property = fc.asyncProperty(markLists, checkInLists, async (marks, checkIns) => {
    const student = await academy.addMember();
    for (const mark of marks) await addMark(academy, mark.session, student, mark.localDate);
    for (const checkIn of checkIns) {
      await addLinkedCheckIn(academy, student, checkIn.localDate, {
        sessionId: checkIn.session?.id,
        discipline: getDiscipline(checkIn),
        visibility: checkIn.visibility,
      });
    }

    const { count } = await getAttendanceRow(academy, student);
    const { classCount = 0, markCount = 0 } = (await getProgress(academy, student)) ?? {};
    const isJiuJitsu = (record) => getDiscipline(record) === 'Jiu-Jitsu';
    expect({ count, classCount, markCount }).toEqual({
      count: countAttendances(marks, checkIns),
      classCount: countAttendances(marks.filter(isJiuJitsu), checkIns.filter(isJiuJitsu)),
      markCount: marks.filter(isJiuJitsu).length,
    });
  });
  await fc.assert(property, { seed: 20260312, numRuns: 50 });
}, 60_000);
