import { createAcademy } from '../support/academies';
import { buildDisciplineInput } from '../support/inputs';
import { test as base } from './fixtures';

export { expect } from './fixtures';

export const test = base.extend({
  /** An academy with one `session`, today at 19:30, and one white-belt `student`. */
  async academy({ server }, use) {
    const academy = await createAcademy(server);
    const student = await academy.addMember('Ana Costa');
    await student.post('/disciplines', buildDisciplineInput());
    await use({ ...academy, student, session: await academy.addSession() });
  },

  /** `openPath(path, { user, ...options })` opens the app, as the owner by default. */
  async openPath({ academy, openApp }, use) {
    await use((path, { user = academy.owner, ...options } = {}) =>
      openApp(user, { path, ...options }),
    );
  },
});
