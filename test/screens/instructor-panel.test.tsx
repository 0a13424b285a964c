import { disciplineRoutes } from '@diario/core/api/disciplines';
import { createForbiddenError } from '@diario/core/api/errors';
import { gradingRoutes } from '@diario/core/api/gradings';
import { membershipRoutes } from '@diario/core/api/memberships';
import { screen } from '@testing-library/react-native';
import { buildDisciplineInput, TODAY } from '../support/inputs';
import { ACADEMY, buildAcademyReplies, buildMember } from './support/academy-replies';
import { fillField, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';
import { buildProgress, buildStudent, renderPanel } from './support/render-panel';
import { setWindow } from './support/window';

const bruno = buildStudent('Bruno Nunes');

async function recordGradingDay() {
  await pressControl('Dia de graduação');
  await pressControl(/Bruno Nunes/, 'checkbox');
  await pressControl('Continuar com 1 aluno');
  await pressControl('Registrar 1 graduação');
}

describe('gradings by staff', () => {
  it('shows a grading recorded offline as pending, not confirmed', async () => {
    const { goOffline } = await renderPanel(`/painel/membros/${bruno.id}`, [bruno]);
    await pressControl('Registrar graduação');
    await goOffline();
    await pressControl('Salvar');
    expect(await screen.findByText('Aguardando envio')).toBeVisible();
    expect(screen.queryByText('Confirmada')).toBeNull();
  });

  it('proposes the degree after one that was recorded offline', async () => {
    const { goOffline } = await renderPanel(`/painel/membros/${bruno.id}`, [bruno]);
    await pressControl('Registrar graduação');
    await goOffline();
    await pressControl('Salvar');
    await pressControl('Registrar graduação');
    expect(await screen.findByRole('radio', { name: '2' })).toBeChecked();
  });

  it("restores the member's belt when a grading is undone offline", async () => {
    const { goOffline } = await renderPanel(`/painel/membros/${bruno.id}`, [bruno]);
    await pressControl('Registrar graduação');
    await goOffline();
    await pressControl('Salvar');
    await pressControl('Opções de Branca · 1 grau');
    await pressControl('Desfazer graduação');
    await pressControl('Desfazer');
    expect(await screen.findByText('Branca')).toBeVisible();
    expect(screen.queryByText('Branca · 1 grau')).toBeNull();
  });

  it('sends a grading day as one batch, with the proposed ranks', async () => {
    const { client } = await renderPanel('/painel', [bruno]);
    await recordGradingDay();
    expect(await waitForSentInputs(client, gradingRoutes.createBatch)).toMatchObject([
      {
        date: TODAY,
        postToWall: false,
        items: [{ userId: bruno.userId, belt: 'Branca', degree: 1 }],
      },
    ]);
  });

  it('reopens a refused grading day with its students selected', async () => {
    await renderPanel('/painel', [bruno], {
      'POST /gradings/batch': () => Promise.reject(createForbiddenError()),
    });
    await recordGradingDay();
    await screen.findByText(/1 registro não enviado/);
    await pressControl('Dia de graduação');
    expect(await screen.findByRole('checkbox', { name: /Bruno Nunes/ })).toBeChecked();
  });
});

describe('bulk approval', () => {
  it('leaves out only the applicant whose name a roster entry has', async () => {
    const entry = buildMember('Davi Rocha', { isRoster: true });
    const sameName = buildMember('Davi da Rocha', { status: 'pending' });
    const sameFirstName = buildMember('Davi Melo', { status: 'pending' });
    const { client } = await renderApp({
      path: '/painel/membros',
      replies: {
        ...buildAcademyReplies({ role: 'instructor', members: [entry, sameName, sameFirstName] }),
        'POST /memberships/approvals': ({ ids }) => ({ approvedCount: ids.length }),
      },
    });
    await pressControl('Aprovar vários');
    await pressControl('Aprovar 1 pedido');
    expect(await waitForSentInputs(client, membershipRoutes.approveMany)).toMatchObject([
      { ids: [sameFirstName.id] },
    ]);
  });

  it('counts the roster entries when several match an applicant', async () => {
    const members = [
      buildMember('Davi Rocha', { isRoster: true }),
      buildMember('Davi Melo', { isRoster: true }),
      buildMember('Davi', { status: 'pending' }),
      buildMember('Lia Torres', { status: 'pending' }),
    ];
    await renderApp({
      path: '/painel/membros',
      replies: buildAcademyReplies({ role: 'instructor', members }),
    });
    await pressControl('Aprovar vários');
    expect(await screen.findByText(/^Pode ser um de 2 alunos sem conta/)).toBeVisible();
  });
});

describe('on a wide window', () => {
  beforeEach(() => setWindow({ width: 1280, height: 800 }));
  afterAll(() => setWindow());

  it("selects a student in grading day's table", async () => {
    const { client } = await renderPanel('/painel', [bruno]);
    await recordGradingDay();
    expect(await waitForSentInputs(client, gradingRoutes.createBatch)).toMatchObject([
      { items: [{ userId: bruno.userId, belt: 'Branca', degree: 1 }] },
    ]);
  });

  it("opens the page of a student added offline from the roster's table", async () => {
    const { goOffline } = await renderPanel('/painel', [], {
      'GET /roster': () => ({ items: [], next: null }),
    });
    await pressControl('Alunos sem conta');
    await pressControl('Adicionar alunos');
    await goOffline();
    await fillField('Nomes', 'Davi Rocha');
    await pressControl('Adicionar 1 aluno');
    await pressControl('Davi Rocha');
    expect(await screen.findByRole('heading', { name: 'Davi Rocha' })).toBeVisible();
  });
});

describe('attendance', () => {
  it('downloads the spreadsheet of the selected range with the token', async () => {
    const { services } = await renderPanel('/painel/presenca', []);
    await pressControl(/^Período/);
    await pressControl('Mês passado', 'radio');
    await pressControl('Baixar planilha');
    expect(services.saveDownload.mock.calls[0][0]).toMatchObject({
      url: `https://diario.test/attendance/spreadsheet?academyId=${ACADEMY.id}&from=2026-02-01&to=2026-02-28`,
      headers: { authorization: 'Bearer test-token' },
    });
  });
});

describe('class progress', () => {
  it('keeps a typed requirement when saving fails offline', async () => {
    const { goOffline } = await renderPanel('/painel/esperado', [bruno]);
    await pressControl(/^Roxa/);
    await fillField('Aulas esperadas', '40');
    await goOffline();
    await pressControl('Salvar');
    expect(await screen.findByText(/Tente de novo quando a internet voltar/)).toBeVisible();
    expect(screen.getByLabelText('Aulas esperadas')).toHaveDisplayValue('40');
  });

  it("shows the academy's count on the student's profile", async () => {
    const progress = buildProgress({ academyId: ACADEMY.id, classCount: 31 });
    await renderApp({
      path: '/perfil',
      writes: [[disciplineRoutes.create, buildDisciplineInput()]],
      replies: {
        ...buildAcademyReplies(),
        'GET /class-progress/own': () => ({ items: [progress], next: null }),
      },
    });
    expect(await screen.findByText(/^31 treinos registrados/)).toBeVisible();
  });
});
