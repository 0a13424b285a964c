import type { BuddyItem } from '@diario/core/api/buddies';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../data/query-fallback';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { getRowPosition } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/theme';
import { AddBuddyButton } from './add-buddy-button';
import { BuddyRow } from './buddy-row';
import { useBuddies } from './use-buddies';

function listSectionRows(title: string, buddies: BuddyItem[]) {
  return buddies.map((buddy, index) => ({
    title,
    buddy,
    ...getRowPosition(index, buddies.length),
  }));
}

function SectionRow({ title, ...rowProps }: ReturnType<typeof listSectionRows>[number]) {
  const row = <BuddyRow {...rowProps} />;
  return (
    <View style={rowProps.isLast && styles.lastRow}>
      {rowProps.isFirst ? <Section title={title}>{row}</Section> : row}
    </View>
  );
}

export function BuddiesScreen() {
  const { buddies, receivedRequests, sentRequests, query } = useBuddies();
  const rows = [
    ...listSectionRows('Pedidos recebidos', receivedRequests),
    ...listSectionRows('Seus parceiros', buddies),
    ...listSectionRows('Pedidos enviados', sentRequests),
  ];
  const emptyState = (
    <EmptyState
      icon={Users}
      title="Com quem você treina?"
      message="Adicione colegas da academia para trocar técnicas e acompanhar os treinos no mural."
    />
  );
  return (
    <Screen title="Parceiros" back scroll={false} footer={<AddBuddyButton />}>
      <List
        data={rows}
        keyExtractor={({ buddy }) => buddy.id}
        renderItem={({ item }) => <SectionRow {...item} />}
        onRefresh={query.refresh}
        empty={query.data ? emptyState : <QueryFallback query={query} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: spacing.lg } });
