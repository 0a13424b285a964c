import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps } from 'react';
import { AccountManager } from './data/account-manager';
import { AccountManagerContext, ServicesContext } from './data/contexts';
import { loadSecondaryScreens } from './features/navigation/lazy-screen';
import type { Services } from './platform/services';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

/** Returns the root component. The stored account starts to load before the first render. */
export function createApp(routes: Routes, services: Services) {
  void preventAutoHideAsync();
  const accountManager = new AccountManager(services);
  void accountManager.loadAccount();
  void loadSecondaryScreens();

  return function App() {
    return (
      <ServicesContext value={services}>
        <AccountManagerContext value={accountManager}>
          <ExpoRoot context={routes} />
        </AccountManagerContext>
      </ServicesContext>
    );
  };
}
