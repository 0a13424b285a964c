import { Observable } from '@diario/core/sync/observable';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useIsDiaryLoaded } from '../../data/use-diary';
import { useIsOffline } from '../../data/use-is-offline';
import { useObservable } from '../../data/use-observable';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { importScreens } from './import-screens';
import type * as secondaryScreens from './secondary-screens';

type SecondaryScreens = typeof secondaryScreens;

// Not `React.lazy`, which suspends on its first render and never retries a failed download.
const chunk = new Observable<SecondaryScreens | 'loading' | 'failed'>('loading');

/** Call at startup: the download then ends before the first tap, and Home does not wait for it. */
export async function loadSecondaryScreens(): Promise<void> {
  chunk.setValue(await importScreens().catch(() => 'failed' as const));
}

export function createLazyScreen(name: keyof SecondaryScreens) {
  return function LazyScreen() {
    const screens = useObservable(chunk);
    const isDiaryLoaded = useIsDiaryLoaded();
    if (screens === 'loading' || !isDiaryLoaded) return null;
    if (screens === 'failed') return <DownloadFailedScreen />;
    const LoadedScreen = screens[name];
    return <LoadedScreen />;
  };
}

function DownloadFailedScreen() {
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isOffline) void loadSecondaryScreens();
  }, [isOffline]);

  return (
    <Screen title="Sem conexão" back>
      <EmptyState
        icon={CloudOff}
        title="Esta tela ainda não foi baixada"
        message="Conecte-se à internet uma vez. Depois disso, ela abre sem conexão."
        action={{ label: 'Tentar de novo', onPress: loadSecondaryScreens }}
      />
    </Screen>
  );
}
