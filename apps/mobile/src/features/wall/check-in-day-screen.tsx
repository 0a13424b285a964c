import { postRoutes, type Post, type WallFilter } from '@diario/core/api/posts';
import { isLocalDate } from '@diario/core/rules/dates';
import { formatLongDate } from '@diario/core/rules/format';
import { updateEntries } from '@diario/core/rules/wall-updates';
import { useLocalSearchParams } from 'expo-router';
import { usePagedQuery } from '../../data/use-paged-query';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useBuddies } from '../buddies/use-buddies';
import { EntryList } from './entry-list';
import { useWallUpdates } from './use-wall-updates';

export function CheckInDayScreen() {
  const { academyId, localDate, filter } = useLocalSearchParams<{
    academyId: string;
    localDate: string;
    filter?: WallFilter;
  }>();
  const query = usePagedQuery(postRoutes.listCheckIns, { academyId, localDate, filter });
  const updates = useWallUpdates(query.data && academyId, query);
  const { buddies } = useBuddies();

  function isListed(post: Post): boolean {
    if (post.kind !== 'checkin' || post.localDate !== localDate) return false;
    return filter !== 'buddies' || buddies.some(({ person }) => person.userId === post.authorId);
  }

  const entries = query.data ? updateEntries(query.data, updates, isListed) : [];
  return (
    <Screen
      title="Quem treinou"
      subtitle={isLocalDate(localDate) ? formatLongDate(localDate) : undefined}
      back
      scroll={false}
    >
      <EntryList
        academyId={academyId}
        entries={entries.filter((entry) => entry.localDate === localDate)}
        query={query}
        empty={
          <EmptyState
            title="Nenhum check-in neste dia"
            message="Só aparecem aqui os check-ins compartilhados no mural."
          />
        }
      />
    </Screen>
  );
}
