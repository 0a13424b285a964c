import { isStaffRole } from '@diario/core/api/memberships';
import type { WallFilter } from '@diario/core/api/posts';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { MenuButton } from '../../ui/action-sheet';
import { ChipGroup } from '../../ui/chip-group';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import type { Option } from '../../ui/option';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/theme';
import { AcademySelector } from '../academies/academy-selector';
import { NoAcademyState } from '../academies/no-academy-state';
import { useSelectedAcademy } from '../academies/use-selected-academy';
import { BuddiesButton } from '../buddies/buddies-button';
import { EntryList } from './entry-list';
import { PendingPostCard } from './pending-post-card';
import { useWall } from './use-wall';

const FILTER_OPTIONS: Option<WallFilter>[] = [
  { value: 'all', label: 'Tudo' },
  { value: 'techniques', label: 'Técnicas' },
  { value: 'buddies', label: 'Parceiros' },
];

const EMPTY_STATES: Record<WallFilter, ComponentProps<typeof EmptyState>> = {
  all: {
    title: 'O mural ainda está vazio',
    message: 'Avisos, graduações e o que a turma decidir compartilhar aparecem aqui.',
  },
  techniques: {
    title: 'Nenhuma técnica no mural',
    message: 'Abra uma técnica da sua biblioteca e toque em “Compartilhar no mural”.',
  },
  buddies: {
    title: 'Nada dos seus parceiros ainda',
    message: 'Adicione quem treina com você para acompanhar por aqui.',
    action: {
      label: 'Ver parceiros',
      variant: 'tinted',
      onPress: () => router.navigate('/parceiros'),
    },
  },
};

const STAFF_ACTIONS = [
  { label: 'Publicar aviso', icon: Megaphone, onPress: () => router.navigate('/painel/aviso') },
  { label: 'Elogiar aluno', icon: Sparkles, onPress: () => router.navigate('/painel/elogio') },
];

function WallFeed({ academyId, filter }: { academyId: string; filter: WallFilter }) {
  const { query, entries, pendingPosts } = useWall(academyId, filter);
  const pendingCards = pendingPosts.map((post) => <PendingPostCard key={post.id} post={post} />);
  return (
    <EntryList
      academyId={academyId}
      filter={filter}
      entries={entries}
      query={query}
      header={pendingCards.length > 0 && pendingCards}
      empty={
        pendingCards.length === 0 && <EmptyState icon={MessagesSquare} {...EMPTY_STATES[filter]} />
      }
    />
  );
}

export function WallScreen() {
  const selection = useSelectedAcademy();
  const { academy, query } = selection;
  const [filter, setFilter] = useState<WallFilter>('all');
  if (!academy) {
    return (
      <Screen title="Mural">
        <NoAcademyState query={query} />
      </Screen>
    );
  }

  const actions = (
    <>
      {isStaffRole(academy.role) && (
        <MenuButton label="Nova publicação" icon={SquarePen} actions={STAFF_ACTIONS} />
      )}
      <BuddiesButton />
    </>
  );
  return (
    <Screen title="Mural" scroll={false} actions={actions}>
      <Column style={styles.controls}>
        <AcademySelector selection={selection} />
        <ChipGroup
          label="Filtro do mural"
          hideLabel
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <WallFeed key={`${academy.id}/${filter}`} academyId={academy.id} filter={filter} />
    </Screen>
  );
}

// The selector's touch target already supplies the space under the title.
const styles = StyleSheet.create({ controls: { marginTop: -spacing.md } });
