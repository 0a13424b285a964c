import { blockRoutes } from '@diario/core/api/moderation';
import type { Person } from '@diario/core/api/profile';
import Ban from 'lucide-react-native/icons/ban';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useOnlineAction } from '../../data/use-online-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { getRowPosition } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';

function UnblockButton({ person: { userId, displayName } }: { person: Person }) {
  const runAction = useOnlineAction();
  return (
    <Button
      label="Desbloquear"
      accessibilityLabel={`Desbloquear ${displayName}`}
      variant="tinted"
      compact
      onPress={() => runAction(blockRoutes.remove, { userId })}
    />
  );
}

export function BlockedScreen() {
  const query = useQuery(blockRoutes.list, {});
  const people = query.data?.items ?? [];
  const emptyState = (
    <QueryEmptyState
      query={query}
      icon={Ban}
      title="Você não bloqueou ninguém"
      message="Para bloquear alguém, abra as opções de uma publicação ou de um comentário."
    />
  );
  return (
    <Screen title="Pessoas bloqueadas" back scroll={false}>
      <List
        data={people}
        keyExtractor={(person) => person.userId}
        renderItem={({ item, index }) => (
          <ListRow
            {...getRowPosition(index, people.length)}
            title={item.displayName}
            actions={<UnblockButton key={item.userId} person={item} />}
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
