import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AccountProvider } from '../../data/account-provider';
import { useAccountManager } from '../../data/contexts';
import { useDiary, useProfile } from '../../data/use-diary';
import { useObservable } from '../../data/use-observable';
import { InviteCapture } from '../academies/pending-invite';
import { SignInScreen } from '../accounts/sign-in-screen';
import { OnboardingScreen } from '../onboarding/onboarding-screen';
import { AppStack } from './app-stack';
import { AppTheme } from './app-theme';
import { FirstSyncScreen } from './first-sync-screen';
import { StorageFailedScreen } from './storage-failed-screen';

/** Renders by state and never redirects, so that a link survives sign-up and onboarding. */
export function RootLayout() {
  const authState = useObservable(useAccountManager().state);
  const isLoading = authState.status === 'loading';
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (authState.status === 'signedIn') {
    return (
      <AccountProvider account={authState.account}>
        <SignedInApp />
      </AccountProvider>
    );
  }
  return (
    <AppTheme preference="system">
      {authState.status === 'storageFailed' ? (
        <StorageFailedScreen />
      ) : (
        <InviteCapture>
          <SignInScreen />
        </InviteCapture>
      )}
    </AppTheme>
  );
}

function SignedInApp() {
  const profile = useProfile();
  const hasPulled = useDiary((view) => view.replica.cursor !== null);
  const setupScreen = hasPulled ? <OnboardingScreen /> : <FirstSyncScreen />;
  return (
    <AppTheme preference={profile?.theme ?? 'system'}>
      {profile ? <AppStack /> : <InviteCapture>{setupScreen}</InviteCapture>}
    </AppTheme>
  );
}
