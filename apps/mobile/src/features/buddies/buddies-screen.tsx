import Users from 'lucide-react-native/icons/users';
import { QueryEmptyState } from '../../data/query-empty-state';
import { Screen } from '../../ui/screen';
import { SectionList } from '../../ui/section-list';
import { AddBuddyButton } from './add-buddy-button';
import { BuddyRow } from './buddy-row';
import { useBuddies } from './use-buddies';

export function BuddiesScreen() {
  const { buddies, receivedRequests, sentRequests, query } = useBuddies();
  const emptyState = (
    <QueryEmptyState
      query={query}
      icon={Users}
      title="Com quem você treina?"
      message="Adicione colegas da academia para trocar técnicas e acompanhar os treinos no mural."
    />
  );
  return (
    <Screen title="Parceiros" back scroll={false} footer={<AddBuddyButton />}>
      <SectionList
        sections={[
          { title: 'Pedidos recebidos', items: receivedRequests },
          { title: 'Seus parceiros', items: buddies },
          { title: 'Pedidos enviados', items: sentRequests },
        ]}
        renderRow={(buddy, position) => <BuddyRow {...position} buddy={buddy} />}
        onRefresh={query.refresh}
        empty={emptyState}
      />
    </Screen>
  );
}
