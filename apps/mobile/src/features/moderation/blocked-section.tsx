import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function BlockedSection() {
  const openList = () => router.navigate('/bloqueados');
  return (
    <Section title="Mural">
      <ListRow title="Pessoas bloqueadas" icon={Ban} chevron onPress={openList} />
    </Section>
  );
}
