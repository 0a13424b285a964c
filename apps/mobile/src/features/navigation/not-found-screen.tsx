import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen() {
  return (
    <Screen title="Página não encontrada">
      <EmptyState
        icon={Signpost}
        title="Esse endereço não existe"
        message="Confira o link ou volte para o início."
        action={{ label: 'Ir para o início', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
