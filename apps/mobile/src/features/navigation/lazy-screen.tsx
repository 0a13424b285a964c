import { Observable } from '@diario/core/sync/observable';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { useIsDiaryLoaded } from '../../data/use-diary';
import { useIsOffline } from '../../data/use-is-offline';
import { useObservable } from '../../data/use-observable';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { importScreens } from './import-screens';
import type * as secondaryScreens from './secondary-screens';

type SecondaryScreens = typeof secondaryScreens;

/** Most screens open sooner than this, so the message does not flash. */
const OPENING_MESSAGE_DELAY_MS = 400;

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
    if (screens === 'loading' || !isDiaryLoaded) return <OpeningScreen />;
    if (screens === 'failed') return <DownloadFailedScreen />;
    const LoadedScreen = screens[name];
    return <LoadedScreen />;
  };
}

function OpeningScreen() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), OPENING_MESSAGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column role="status" fill align="center" justify="center">
      {isSlow && <Text tone="muted">Abrindo…</Text>}
    </Column>
  );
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
