import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import { useRows } from '../../data/use-diary';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { LibraryList } from './library-list';
import { openNewTechnique } from './navigation';

export function LibraryScreen() {
  const techniques = useRows('techniques');
  const isEmpty = techniques.length === 0;
  return (
    <Screen
      title="Biblioteca"
      scroll={isEmpty}
      actions={
        <>
          <IconButton
            label="Repertório"
            icon={Grid3x3}
            onPress={() => router.navigate('/repertorio')}
          />
          <IconButton
            label="Nova técnica"
            icon={Plus}
            variant="primary"
            onPress={() => openNewTechnique()}
          />
        </>
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={BookOpen}
          title="Registre sua primeira técnica"
          message="Filme depois da aula, dê um nome e encontre quando precisar, mesmo sem internet."
          action={{ label: 'Adicionar técnica', icon: Plus, onPress: () => openNewTechnique() }}
        />
      ) : (
        <LibraryList techniques={techniques} />
      )}
    </Screen>
  );
}
