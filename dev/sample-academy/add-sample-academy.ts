import { academyRoutes } from '@diario/core/api/academies';
import { membershipRoutes } from '@diario/core/api/memberships';
import type { Services } from '@diario/server/services';
import { createRandom } from '../../bench/harness/random';
import { JIU_JITSU, MUAY_THAI, type SampleContext } from './context';
import { addBeltRequirements, scheduleGradings } from './gradings';
import { scheduleLibrary } from './library';
import { addPeople } from './people';
import { createSampleServer } from './sample-server';
import { TIME_ZONE, Timeline } from './timeline';
import { addTimetable } from './timetable';
import { scheduleTraining } from './training';
import { scheduleWall } from './wall';

export const SAMPLE_ACADEMY_NAME = 'Academia Ipê Amarelo';

async function populateAcademy(context: SampleContext): Promise<void> {
  const sessions = await addTimetable(context);
  await addBeltRequirements(context);
  const people = await addPeople(context);
  const ownTechniques = scheduleLibrary(context);
  scheduleTraining({ ...context, ...people, ownTechniques }, sessions);
  scheduleGradings({ ...context, ...people });
  scheduleWall({ ...context, ...people }, sessions);
  await context.timeline.runTasks();
}

/**
 * Makes `userId` the owner of an academy with `dayCount` days of history (14 or more), ending at
 * the time of `services.clock`. Adds nothing when the user is already in a sample academy.
 */
export async function addSampleAcademy(
  services: Services,
  userId: string,
  dayCount = 365,
): Promise<{ academyId: string; isNew: boolean }> {
  const timeline = new Timeline(services.clock.now(), dayCount);
  const server = createSampleServer(services, timeline.clock);
  try {
    const owner = await server.signInUser(userId);
    const { items: memberships } = await owner.callRoute(membershipRoutes.listOwn, {});
    const existing = memberships.find(({ academy }) => academy.name === SAMPLE_ACADEMY_NAME);
    if (existing) return { academyId: existing.academyId, isNew: false };

    const { id: academyId } = await owner.createItem(academyRoutes.create, {
      name: SAMPLE_ACADEMY_NAME,
      city: 'Belo Horizonte',
      disciplines: [JIU_JITSU, MUAY_THAI],
      timeZone: TIME_ZONE,
    });
    await populateAcademy({ server, timeline, random: createRandom(1), academyId, owner });
    return { academyId, isNew: true };
  } finally {
    await server.close();
  }
}
