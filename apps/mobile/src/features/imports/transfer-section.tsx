import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';

export function TransferSection() {
  return (
    <Section title="Seus dados">
      <RowGroup>
        <ListRow
          title="Importar histórico"
          subtitle="De uma planilha, de outro app ou de outra conta"
          icon={FileUp}
          chevron
          onPress={() => router.navigate('/importar')}
        />
        <ListRow
          title="Exportar tudo"
          subtitle="Treinos, biblioteca e mídias em um arquivo"
          icon={FileDown}
          chevron
          onPress={() => router.navigate('/exportar')}
        />
      </RowGroup>
    </Section>
  );
}
