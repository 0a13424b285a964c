import { clickButtons } from '../support/page-controls';
import { postAnnouncement } from '../support/wall';
import { expect, test } from './panel-fixtures';

/** Desktop Chromium on Linux has no Web Share. Returns a function that reads the shared text. */
async function stubShareSheet(page) {
  await page.evaluate(() => {
    navigator.share = async ({ text }) => {
      window.sharedText = text;
    };
  });
  return () => page.evaluate(() => window.sharedText ?? '');
}

test('staff pass a cancellation to the share sheet', async ({ academy, openPath }) => {
  const page = await openPath(`/academias/${academy.id}/horarios`);
  const getSharedText = await stubShareSheet(page);

  await clickButtons(page, /19:30/, /^Cancelar em/, 'Avisar a turma do cancelamento');

  await expect.poll(getSharedText).toMatch(/quinta-feira, 12 de março, às 19:30, foi cancelada/);
});

test('staff pass an announcement to the share sheet', async ({ academy, openPath }) => {
  const post = await postAnnouncement(academy);
  const page = await openPath(`/publicacao/${post.id}`);
  const getSharedText = await stubShareSheet(page);

  await clickButtons(page, 'Opções da publicação', /^Compartilhar/);

  await expect.poll(getSharedText).toContain(post.text);
});
