import { Stack } from 'expo-router';
import type { NavigationState } from 'expo-router/react-navigation';
import { SHEET_ROUTE_OPTIONS } from '../../ui/route-sheet';
import { ScreenBannerContext } from '../../ui/screen';
import { PendingInviteRedirect } from '../academies/pending-invite';
import { ReminderScheduler } from '../reminders/reminder-scheduler';
import { RollCallPreloader } from '../roll-call/roll-call-preloader';
import { SyncBanner } from '../sync-status/sync-banner';
import { SideRailLayout } from './side-rail';

/** The routes, by file path under app/, that render a `RouteSheet`. */
const SHEET_ROUTES = ['check-in', 'graduacao'];

/**
 * iOS would present a screen above a sheet route as a page sheet, whose offset from the window's top
 * `KeyboardAvoidingView` ignores: the keyboard would cover the screen's footer.
 */
function getPresentation({ routes }: NavigationState, routeKey: string) {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  const isAboveSheet = routes.slice(0, routeIndex).some(({ name }) => SHEET_ROUTES.includes(name));
  return isAboveSheet ? 'fullScreenModal' : 'card';
}

/** The navigator of a signed-in user who has a profile. */
export function AppStack() {
  return (
    <ScreenBannerContext value={<SyncBanner />}>
      <ReminderScheduler />
      <RollCallPreloader />
      <PendingInviteRedirect />
      <Stack
        screenOptions={({ navigation, route }) => ({
          headerShown: false,
          presentation: getPresentation(navigation.getState(), route.key),
        })}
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
