import { hasAdditions, type ImportReport } from '@diario/core/api/imports';
import { formatCount, formatNumber } from '@diario/core/rules/format';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAndroidBack } from '../../ui/use-android-back';
import { ReadingSettings } from './reading-settings';
import { ReportList } from './report-list';
import { SummaryCard } from './summary-card';
import type { PreviewState } from './use-preview';

interface PreviewStepProps {
  state: PreviewState;
  errorMessage?: string;
  onSave: () => unknown;
  onBack: () => void;
}

/** Problems come first, so that they are seen before saving. */
const LISTS = [
  { value: 'problems', name: 'Com problema' },
  { value: 'checkins', name: 'Novos' },
  { value: 'duplicateCheckins', name: 'Já no diário' },
] as const;

function getSaveLabel(preview: ImportReport): string {
  if (!hasAdditions(preview)) return 'Nada para importar';
  if (preview.archive) return 'Restaurar diário';
  return `Importar ${formatCount(preview.checkins.length, 'treino')}`;
}

export function PreviewStep({ state, errorMessage, onSave, onBack }: PreviewStepProps) {
  const { preview, options, isStale } = state;
  const [chosenList, setChosenList] = useState<string>();
  useAndroidBack(onBack);

  const lists = LISTS.filter(({ value }) => preview[value].length > 0).map(({ value, name }) => ({
    value,
    label: `${name} (${formatNumber(preview[value].length)})`,
  }));
  const shownList = lists.find(({ value }) => value === chosenList) ?? lists[0];

  const header = (
    <>
      <SummaryCard report={preview} />
      {preview.layout && <ReadingSettings state={state} layout={preview.layout} />}
      {shownList && (
        <ChipGroup
          label="Mostrar"
          hideLabel
          options={lists}
          value={shownList.value}
          onChange={setChosenList}
        />
      )}
    </>
  );
  const footer = (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label={getSaveLabel(preview)}
        busy={isStale}
        disabled={isStale || !hasAdditions(preview)}
        onPress={onSave}
      />
    </>
  );

  return (
    <Screen
      title="Confira antes de salvar"
      subtitle={options.fileName ?? undefined}
      back={onBack}
      scroll={false}
      footer={footer}
    >
      <ReportList
        items={shownList ? preview[shownList.value] : []}
        isArchive={!!preview.archive}
        header={header}
      />
    </Screen>
  );
}
