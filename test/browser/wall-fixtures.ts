import { createAcademy } from '../support/academies';
import { test as base } from './fixtures';

export { expect } from './fixtures';

/** Helena's academy, with the students Ana and Bruno. */
export const test = base.extend({
  async academy({ server }, use) {
    await use(await createAcademy(server));
  },
  ana: async ({ academy }, use) => use(await academy.addMember('Ana Costa')),
  bruno: async ({ academy }, use) => use(await academy.addMember('Bruno Nunes')),
  openPath: ({ openApp }, use) => use((user, path) => openApp(user, { path })),
});
