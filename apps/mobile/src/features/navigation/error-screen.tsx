import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { AppTheme } from './app-theme';

/** Replaces the root layout after a render error, so it provides its own theme. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  async function openHome() {
    await retry();
    router.replace('/');
  }

  return (
    <AppTheme preference="system">
      <Screen title="Algo deu errado">
        <EmptyState
          icon={TriangleAlert}
          title="Não foi possível mostrar esta tela"
          message="O que você já salvou continua guardado."
          action={{ label: 'Tentar de novo', onPress: retry }}
        >
          <Button variant="plain" label="Ir para o início" onPress={openHome} />
        </EmptyState>
      </Screen>
    </AppTheme>
  );
}
