import { disciplineRoutes } from '@diario/core/api/disciplines';
import { createForbiddenError } from '@diario/core/api/errors';
import { gradingRoutes } from '@diario/core/api/gradings';
import { screen } from '@testing-library/react-native';
import { buildDisciplineInput, TODAY } from '../support/inputs';
import { ACADEMY, buildAcademyReplies } from './support/academy-replies';
import { fillField, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';
import { buildProgress, buildStudent, renderPanel } from './support/render-panel';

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
