import { createAcademy } from '../support/academies';
import { NOW } from '../support/inputs';
import { test as base } from './fixtures';

export { expect } from './fixtures';

/** Helena's academy, with the students Ana and Bruno. Every clock starts at `NOW`. */
export const test = base.extend({
  async academy({ server }, use) {
    server.clock.setTime(NOW);
    await use(await createAcademy(server));
  },
  ana: async ({ academy }, use) => use(await academy.addMember('Ana Costa')),
  bruno: async ({ academy }, use) => use(await academy.addMember('Bruno Nunes')),
  openPath: ({ openApp }, use) => use((user, path) => openApp(user, { path, time: NOW })),
});
