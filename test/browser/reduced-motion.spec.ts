import { clickButton, getButton } from '../support/page-controls';
import { expect, test } from './fixtures';

test('with reduced motion, the first sheet opens at rest', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { reducedMotion: 'reduce' });
  await getButton(page, 'Check-in').waitFor();
  const transforms = await page.evaluateHandle(() => {
    const values = new Set();
    new MutationObserver(() => {
      const panel = document.querySelector('[aria-modal] [style*=translateY]');
      if (panel) values.add(panel.style.transform);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return values;
  });

  await clickButton(page, 'Check-in');
  await page.getByRole('dialog').waitFor();

  expect(await transforms.evaluate((values) => [...values])).toEqual(['translateY(0px)']);
});
