import { checkInRoutes } from '@diario/core/api/check-ins';
import { classProgressRoutes } from '@diario/core/api/class-progress';
import { markRoutes } from '@diario/core/api/marks';
import { screen, waitFor } from '@testing-library/react-native';
import { TODAY } from '../support/inputs';
import { ACADEMY, buildAcademyReplies, buildSession } from './support/academy-replies';
import { fillField, listSentInputs, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';
import { buildStudent, renderPanel, TODAYS_SESSION } from './support/render-panel';

const bruno = buildStudent('Bruno Nunes');
const lia = buildStudent('Lia Torres', { regularSessionIds: [TODAYS_SESSION.id] });

/** Opens the roll call from Home, with no connection and for the first time. */
async function openRollCallOffline() {
  const app = await renderPanel('/', [bruno, lia]);
  await screen.findByRole('button', { name: /^Chamada/ });
  await app.goOffline();
  await pressControl(/^Chamada/);
  return app;
}

describe('roll call', () => {
  it('lists the regulars first', async () => {
    await renderPanel('/painel/chamada', [bruno, lia]);
    expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(/Lia Torres/);
  });

  it('puts a heading between the regulars and the others', async () => {
    await renderPanel('/painel/chamada', [bruno, lia]);
    const texts = await screen.findAllByText(/^(Bruno Nunes|Demais alunos|Lia Torres)$/);
    expect(texts[1]).toHaveTextContent('Demais alunos');
  });

  it("offers yesterday's class on a day with none", async () => {
    const { client } = await renderPanel('/painel/chamada', [bruno], {
      'GET /sessions': () => ({ items: [buildSession({ weekday: 3 })], next: null }),
    });
    await pressControl(/^19:30/);
    await pressControl(/Bruno Nunes/, 'checkbox');
    expect(await waitForSentInputs(client, markRoutes.create)).toMatchObject([
      { localDate: '2026-03-11' },
    ]);
  });

  it("offers today's class from yesterday's roll call", async () => {
    const yesterdaysSession = buildSession({ weekday: 3, startTime: '07:00' });
    await renderPanel('/painel/chamada?localDate=2026-03-11', [bruno], {
      'GET /sessions': () => ({ items: [yesterdaysSession, TODAYS_SESSION], next: null }),
    });
    await pressControl('Trocar de aula');
    await pressControl(/^19:30/);
    expect(await screen.findByText(/^Hoje, 19:30/)).toBeVisible();
  });

  it("sends a mark for today's class", async () => {
    const { client } = await renderPanel('/painel/chamada', [bruno]);
    await pressControl(/Bruno Nunes/, 'checkbox');
    expect(await waitForSentInputs(client, markRoutes.create)).toMatchObject([
      { userId: bruno.userId, sessionId: TODAYS_SESSION.id, localDate: TODAY },
    ]);
  });

  it("does not refetch the student list after the instructor's own check-in", async () => {
    const { client } = await renderPanel('/', [bruno]);
    await pressControl(/Fundamentos/);
    await waitForSentInputs(client, classProgressRoutes.list);
    client.call.mockClear();
    await pressControl('Salvar');
    await waitForSentInputs(client, checkInRoutes.create);
    await waitFor(() => expect(listSentInputs(client, markRoutes.list)).not.toEqual([]));
    expect(listSentInputs(client, classProgressRoutes.list)).toEqual([]);
  });

  it('marks and unmarks offline', async () => {
    await openRollCallOffline();
    await pressControl(/Bruno Nunes/, 'checkbox');
    expect(await screen.findByText('1 presente')).toBeVisible();
    await pressControl(/Bruno Nunes/, 'checkbox');
    expect(await screen.findByText('0 presentes')).toBeVisible();
  });

  it('adds and marks a newcomer offline', async () => {
    await openRollCallOffline();
    await fillField('Buscar aluno', 'Davi Rocha');
    await pressControl('Adicionar e marcar presença');
    expect(
      await screen.findByRole('checkbox', { name: /Davi Rocha/, checked: true }),
    ).toBeVisible();
  });
});

test("an instructor's Home leads to the join requests", async () => {
  const academies = [{ ...ACADEMY, pendingCount: 2 }];
  await renderApp({ replies: buildAcademyReplies({ role: 'instructor', academies }) });
  await pressControl('2 pessoas querem entrar');
  expect(await screen.findByRole('heading', { name: 'Membros' })).toBeVisible();
});

describe("a student's Home", () => {
  function renderHome() {
    const mark = { ...TODAYS_SESSION, sessionId: TODAYS_SESSION.id, localDate: TODAY };
    return renderApp({
      replies: {
        ...buildAcademyReplies({ sessions: [TODAYS_SESSION] }),
        'GET /marks/own': () => ({ items: [mark], next: null }),
      },
    });
  }

  it('neither offers nor preloads the roll call', async () => {
    const { client } = await renderHome();
    await screen.findByText('Aulas de hoje');
    expect(screen.queryByText('Chamada')).toBeNull();
    expect(listSentInputs(client, classProgressRoutes.list)).toEqual([]);
  });

  it('dismisses the offer to log a marked class', async () => {
    await renderHome();
    await pressControl('Dispensar sugestão de check-in');
    expect(screen.queryByText('Registrar no meu diário')).toBeNull();
  });
});
