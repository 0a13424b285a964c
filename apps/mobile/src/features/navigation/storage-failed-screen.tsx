import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useAccountManager } from '../../data/contexts';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function StorageFailedScreen() {
  const accountManager = useAccountManager();
  return (
    <Screen title="Seu diário">
      <EmptyState
        icon={HardDrive}
        title="Não foi possível abrir o diário neste aparelho"
        message="Libere espaço e tente de novo. No navegador, use um endereço https e permita que o site guarde dados."
        action={{ label: 'Tentar de novo', onPress: () => accountManager.loadAccount() }}
      />
    </Screen>
  );
}
