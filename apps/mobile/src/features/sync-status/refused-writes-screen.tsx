import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDiary } from '../../data/use-diary';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RefusedWriteCard } from './refused-write-card';

export function RefusedWritesScreen() {
  const refusedWrites = useDiary((view) => view.refusedWrites);
  return (
    <Screen title="Não enviados" back scroll={false}>
      <List
        data={refusedWrites}
        gap="md"
        keyExtractor={({ write }) => write.key}
        renderItem={({ item }) => <RefusedWriteCard key={item.write.key} {...item} />}
        header={
          refusedWrites.length > 0 && (
            <Text tone="muted">
              Estes registros ficam só neste aparelho até você corrigir ou descartar.
            </Text>
          )
        }
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Nada para revisar"
            message="Se um registro não for aceito, ele aparece aqui com o motivo."
          />
        }
      />
    </Screen>
  );
}
