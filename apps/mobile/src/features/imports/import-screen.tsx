import { useState } from 'react';
import { FileStep } from './file-step';
import { PreviewStep } from './preview-step';
import { ResultStep } from './result-step';
import { SavingStep } from './saving-step';
import { usePreview } from './use-preview';
import { useSaveImport } from './use-save-import';
import type { Upload } from './use-upload';

export function ImportScreen() {
  const [upload, setUpload] = useState<Upload>();
  if (!upload) return <FileStep onUploaded={setUpload} />;
  return <UploadSteps upload={upload} onRestart={() => setUpload(undefined)} />;
}

function UploadSteps({ upload, onRestart }: { upload: Upload; onRestart: () => void }) {
  const state = usePreview(upload);
  const { runningId, result, errorMessage, saveImport } = useSaveImport(upload);

  if (result) return <ResultStep result={result} onRestart={onRestart} />;
  if (runningId) return <SavingStep importId={runningId} preview={state.preview} />;
  return (
    <PreviewStep
      state={state}
      errorMessage={errorMessage}
      onSave={() => saveImport(state.options)}
      onBack={onRestart}
    />
  );
}
