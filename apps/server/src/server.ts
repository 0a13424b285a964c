import { scheduleCleanup } from './cleanup';
import { registerAccountRoutes } from './features/accounts/routes';
import { registerAcademyRoutes } from './features/academies/routes';
import { registerAttendanceRoutes } from './features/attendance/routes';
import { registerBeltRoutes } from './features/belts/routes';
import { registerBuddyRoutes } from './features/buddies/routes';
import { registerCheckInRoutes } from './features/check-ins/routes';
import { registerClassProgressRoutes } from './features/class-progress/routes';
import { registerGradingRoutes } from './features/gradings/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerLessonRoutes } from './features/lessons/routes';
import { registerMediaRoutes } from './features/media/routes';
import { registerMembershipRoutes } from './features/memberships/routes';
import { registerModerationRoutes } from './features/moderation/routes';
import { registerProfileRoutes } from './features/profile/routes';
import { registerRollCallRoutes } from './features/roll-call/routes';
import { registerRosterRoutes } from './features/roster/routes';
import { registerSyncRoutes } from './features/sync/routes';
import { registerTechniqueRoutes } from './features/techniques/routes';
import { registerTimetableRoutes } from './features/timetable/routes';
import { registerWallRoutes } from './features/wall/routes';
import { createApp } from './http/create-app';
import { Router } from './http/router';
import { registerSecurityHeaders } from './http/security-headers';
import { registerWebApp } from './http/web-app';
import type { Services } from './services';

/** `webDirectory` is the absolute path of the web build. Closing `app` also closes the services. */
export function createServer(services: Services, webDirectory?: string) {
  const app = createApp(services);
  app.addHook('onClose', () => services.pool.end());
  scheduleCleanup(app, services);
  registerSecurityHeaders(app, services.settings);
  registerWebApp(app, webDirectory);

  const router = new Router(app, services);
  registerAccountRoutes(router);
  registerAcademyRoutes(router);
  registerAttendanceRoutes(router);
  registerBeltRoutes(router);
  registerBuddyRoutes(router);
  registerCheckInRoutes(router);
  registerClassProgressRoutes(router);
  registerGradingRoutes(router);
  registerHealthRoutes(router);
  registerLessonRoutes(router);
  registerMediaRoutes(router);
  registerMembershipRoutes(router);
  registerModerationRoutes(router);
  registerProfileRoutes(router);
  registerRollCallRoutes(router);
  registerRosterRoutes(router);
  registerSyncRoutes(router);
  registerTimetableRoutes(router);
  registerTechniqueRoutes(router);
  registerWallRoutes(router);
  return { app, routes: router.routes };
}
