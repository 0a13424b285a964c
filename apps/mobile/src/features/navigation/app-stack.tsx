import { Stack } from 'expo-router';
import { SHEET_ROUTE_OPTIONS } from '../../ui/route-sheet';
import { ScreenBannerContext } from '../../ui/screen';
import { PendingInviteRedirect } from '../academies/pending-invite';
import { ReminderScheduler } from '../reminders/reminder-scheduler';
import { RollCallPreloader } from '../roll-call/roll-call-preloader';
import { SyncBanner } from '../sync-status/sync-banner';
import { SideRailLayout } from './side-rail';

/** The routes, by file path under app/, that render a `RouteSheet`. */
const SHEET_ROUTES = ['check-in', 'graduacao'];

/** The navigator of a signed-in user who has a profile. */
export function AppStack() {
  return (
    <ScreenBannerContext value={<SyncBanner />}>
      <ReminderScheduler />
      <RollCallPreloader />
      <PendingInviteRedirect />
      <Stack
        screenOptions={{ headerShown: false }}
        layout={(props) => <SideRailLayout {...props} />}
      >
        <Stack.Screen name="(tabs)" />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_ROUTE_OPTIONS} />
        ))}
      </Stack>
    </ScreenBannerContext>
  );
}
