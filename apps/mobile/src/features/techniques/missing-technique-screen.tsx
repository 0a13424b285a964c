import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function MissingTechniqueScreen() {
  return (
    <Screen title="Técnica" back>
      <EmptyState
        icon={BookOpen}
        title="Técnica não encontrada"
        message="Ela foi excluída ou ainda não chegou a este aparelho."
        action={{ label: 'Ir para a biblioteca', onPress: () => router.dismissTo('/biblioteca') }}
      />
    </Screen>
  );
}
