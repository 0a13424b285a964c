import { checkInRoutes } from '@diario/core/api/check-ins';
import { disciplineRoutes } from '@diario/core/api/disciplines';
import { OfflineError } from '@diario/core/api/errors';
import { screen, userEvent } from '@testing-library/react-native';
import { buildCheckInInput, buildDisciplineInput, TODAY } from '../support/inputs';
import { ACADEMY, buildAcademyReplies, buildSession } from './support/academy-replies';
import { pressControl } from './support/actions';
import { renderApp } from './support/render-app';

const TIMETABLE_PATH = `/academias/${ACADEMY.id}/horarios`;
const NEXT_WEEK = '2026-03-19';

async function openNewClassSheet(replies = {}) {
  await renderApp({
    path: TIMETABLE_PATH,
    replies: { ...buildAcademyReplies({ role: 'instructor' }), ...replies },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Adicionar aula' }));
}

test('Home marks only the class in progress with "Agora"', async () => {
  const sessions = ['12:00', '18:30', '19:30'].map((startTime) => buildSession({ startTime }));
  await renderApp({ replies: buildAcademyReplies({ sessions }) });

  expect(await screen.findByRole('button', { name: /Agora/ })).toHaveTextContent(/^18:30/);
});

test('Home marks a class that has a check-in', async () => {
  const session = buildSession();
  const writes = [[checkInRoutes.create, buildCheckInInput({ sessionId: session.id })]];
  await renderApp({ replies: buildAcademyReplies({ sessions: [session] }), writes });

  expect(await screen.findByLabelText('Check-in feito')).toBeVisible();
});

test('a cancelled class offers no check-in', async () => {
  const sessions = [buildSession({ cancelledDates: [TODAY] })];
  await renderApp({ replies: buildAcademyReplies({ sessions }) });

  expect(await screen.findByText('Cancelada')).toBeVisible();
  expect(screen.queryByRole('button', { name: /19:30/ })).toBeNull();
});

test.each([
  ["a student only their discipline's later cancellations", 'student', 'Jiu-Jitsu', NEXT_WEEK, 1],
  ["a student all of today's cancellations", 'student', 'Jiu-Jitsu', TODAY, 2],
  [
    'every cancellation to a student whose profile matches no class',
    'student',
    'Judô',
    NEXT_WEEK,
    2,
  ],
  ['staff every cancellation', 'instructor', 'Jiu-Jitsu', NEXT_WEEK, 2],
])('Home shows %s', async (_name, role, ownDiscipline, date, expectedCount) => {
  const sessions = ['Jiu-Jitsu', 'Muay Thai'].map((discipline) =>
    buildSession({ discipline, cancelledDates: [date] }),
  );
  const writes = [[disciplineRoutes.create, buildDisciplineInput({ discipline: ownDiscipline })]];
  await renderApp({ replies: buildAcademyReplies({ role, sessions }), writes });

  expect(await screen.findAllByText('Cancelada')).toHaveLength(expectedCount);
});

test("staff share tomorrow's cancellation from Home", async () => {
  const sessions = [buildSession({ weekday: 5, cancelledDates: ['2026-03-13'] })];
  const { services } = await renderApp({
    replies: buildAcademyReplies({ role: 'instructor', sessions }),
  });

  await userEvent.press(await screen.findByRole('button', { name: /Avisar a turma/ }));

  expect(services.shareText).toHaveBeenCalledWith(
    'Academia Exemplo: a aula de Jiu-Jitsu (Fundamentos) de sexta-feira, 13 de março, às 19:30, foi cancelada.',
  );
});

test('a student reads the week and cannot edit it', async () => {
  await renderApp({
    path: TIMETABLE_PATH,
    replies: buildAcademyReplies({ sessions: [buildSession()] }),
  });

  expect(await screen.findByRole('heading', { name: 'Quinta' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /19:30|Adicionar aula/ })).toBeNull();
});

test('a weekly class needs a weekday', async () => {
  await openNewClassSheet();

  await pressControl('Salvar');

  expect(await screen.findByText('Escolha pelo menos um dia.')).toBeOnTheScreen();
});

test('a retry after a lost reply sends the same ids', async () => {
  const createSessions = jest.fn().mockRejectedValueOnce(new OfflineError());
  await openNewClassSheet({ 'POST /sessions/batch': createSessions });
  await userEvent.press(screen.getByRole('checkbox', { name: 'Seg' }));
  await pressControl('Salvar');
  await screen.findByText(/quando a internet voltar/);

  await pressControl('Salvar');

  await screen.findByText('Aula salva.');
  expect(createSessions.mock.calls[1]).toEqual(createSessions.mock.calls[0]);
});
