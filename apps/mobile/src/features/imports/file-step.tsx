import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Watch from 'lucide-react-native/icons/watch';
import { useIsOffline } from '../../data/use-is-offline';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { ProgressCard } from '../../ui/progress-card';
import { RowGroup } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PastImports } from './past-imports';
import { useUpload, type Upload } from './use-upload';

export function FileStep({ onUploaded }: { onUploaded: (upload: Upload) => void }) {
  const isOffline = useIsOffline();
  const { progress, errorMessage, chooseFile, cancelTask } = useUpload(onUploaded);

  const footer = progress ? (
    <>
      <ProgressCard
        title={progress.fraction < 1 ? 'Enviando o arquivo…' : 'Lendo o arquivo…'}
        detail={progress.fileName}
        fraction={progress.fraction}
      />
      <Button variant="plain" label="Cancelar" onPress={cancelTask} />
    </>
  ) : (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {isOffline && <Notice message="Para importar, conecte-se à internet." />}
      <Button label="Escolher arquivo" disabled={isOffline} onPress={chooseFile} />
    </>
  );

  return (
    <Screen title="Importar histórico" back footer={footer}>
      <Column gap="xl">
        <Text tone="muted">
          Traga os treinos que você já anotou. Você confere tudo antes de salvar e pode desfazer
          depois.
        </Text>
        <RowGroup>
          <ListRow
            icon={FileSpreadsheet}
            title="Sua planilha"
            subtitle="Em .xlsx ou .csv, com uma linha por treino ou por dia. Só a data é obrigatória."
          />
          <ListRow
            icon={Watch}
            title="Outro app ou relógio"
            subtitle="O .csv do seu app de hábitos ou de atividades. Você escolhe quais linhas entram."
          />
          <ListRow
            icon={FileArchive}
            title="Outra conta"
            subtitle="O .zip exportado pelo Diário de Treino, com biblioteca, mídias e faixas."
          />
        </RowGroup>
        <PastImports />
      </Column>
    </Screen>
  );
}
