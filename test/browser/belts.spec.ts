import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { buildGradingInput } from '../support/inputs';
import { expect, test } from './fixtures';

test('a confirmed grading is marked, and offers deletion but no editing', async ({
  server,
  openApp,
}) => {
  const academy = await createAcademy(server);
  const student = await academy.addMember();
  const grading = buildGradingInput({ userId: student.id, academyId: academy.id });
  await requireSuccess(academy.owner.post('/gradings', grading));
  const page = await openApp(student, { path: '/faixas' });
  await expect(page.getByText('Confirmada')).toBeVisible();

  await page.getByRole('button', { name: 'Opções de Azul' }).click();

  await expect(page.getByRole('button', { name: 'Excluir' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Editar' })).toBeHidden();
});
