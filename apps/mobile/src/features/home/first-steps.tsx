import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import School from 'lucide-react-native/icons/school';
import { useDiary } from '../../data/use-diary';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { useMyAcademies } from '../academies/use-my-academies';
import { openNewTechnique } from '../techniques/navigation';

/** With more check-ins than this, a step left undone is the user's choice. */
const MAX_CHECK_IN_COUNT = 2;

/** What a new user has not tried yet. */
export function FirstSteps() {
  const checkInCount = useDiary((view) => view.summary.checkInCount);
  const techniqueCount = useDiary((view) => view.summary.techniqueCount);
  const membershipCount = useMyAcademies().query.data?.items.length;
  const hasStepLeft = [checkInCount, techniqueCount, membershipCount].includes(0);
  if (!hasStepLeft || checkInCount > MAX_CHECK_IN_COUNT) return null;

  return (
    <Section title="Para começar">
      <RowGroup>
        {checkInCount === 0 && (
          <ListRow
            title="Registre um treino"
            subtitle="São dois toques, mesmo sem sinal."
            icon={Flame}
            chevron
            onPress={() => router.navigate('/check-in')}
          />
        )}
        {techniqueCount === 0 && (
          <ListRow
            title="Guarde o que aprendeu"
            subtitle="Em vídeo, foto, áudio ou texto."
            icon={BookOpen}
            chevron
            onPress={() => openNewTechnique()}
          />
        )}
        {membershipCount === 0 && (
          <ListRow
            title="Encontre sua academia"
            subtitle="Para ver os horários e a turma."
            icon={School}
            chevron
            onPress={() => router.navigate('/academias/buscar')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
