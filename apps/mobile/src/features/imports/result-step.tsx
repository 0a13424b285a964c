import type { ImportResult } from '@diario/core/api/imports';
import { capitalizeText, formatNumber } from '@diario/core/rules/format';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { formatCounts } from './import-text';
import { ReportList } from './report-list';
import { useUndoImport } from './use-undo-import';

export function ResultStep({ result, onRestart }: { result: ImportResult; onRestart: () => void }) {
  const { id, checkins, archive, problems } = result;
  const undoImport = useUndoImport();
  const additions = formatCounts({ checkInCount: checkins.length, ...archive });

  async function undoAndRestart(importId: string): Promise<void> {
    if (await undoImport(importId)) onRestart();
  }

  const header = (
    <>
      <EmptyState
        icon={Check}
        title="Importação concluída"
        message={capitalizeText(additions) || 'Nada de novo entrou no diário.'}
        action={{
          label: 'Importar outro arquivo',
          variant: 'tinted',
          compact: true,
          onPress: onRestart,
        }}
      />
      {problems.length > 0 && (
        <Section title="Ficou de fora" detail={formatNumber(problems.length)} />
      )}
    </>
  );
  const footer = (
    <>
      <Button label="Ver histórico" onPress={() => router.dismissTo('/perfil')} />
      {id && (
        <Button variant="plain" label="Desfazer importação" onPress={() => undoAndRestart(id)} />
      )}
    </>
  );

  return (
    <Screen title="Importar histórico" back scroll={false} footer={footer}>
      <ReportList items={problems} isArchive={!!archive} header={header} />
    </Screen>
  );
}
