import type { ImportOptions, ImportResult, SheetLayout } from '@diario/core/api/imports';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../../data/error-message';
import { useToast } from '../../ui/use-toast';
import type { Upload } from './use-upload';

export interface PreviewState {
  options: ImportOptions;
  preview: ImportResult;
  /** `preview` does not reflect `options` yet. */
  isStale: boolean;
  correctOptions: (changes: ImportOptions) => void;
  /** Drops the corrections, which were made for another sheet's columns. */
  selectSheet: (sheetName?: string) => void;
}

export interface SettingsProps {
  state: PreviewState;
  layout: SheetLayout;
}

/** Repeats the dry run after each correction. A correction that fails is reverted. */
export function usePreview(upload: Upload): PreviewState {
  const showToast = useToast();
  const [confirmed, setConfirmed] = useState<Pick<Upload, 'options' | 'preview'>>(upload);
  const [pendingOptions, setPendingOptions] = useState<ImportOptions>();
  const latestOptions = useRef(upload.options);
  const options = pendingOptions ?? confirmed.options;

  async function requestPreview(nextOptions: ImportOptions): Promise<void> {
    const isLatest = () => latestOptions.current === nextOptions;
    latestOptions.current = nextOptions;
    setPendingOptions(nextOptions);
    try {
      const preview = await upload.requestImport({ ...nextOptions, dryRun: true }, MINUTE_MS);
      if (isLatest()) setConfirmed({ options: nextOptions, preview });
    } catch (error) {
      if (isLatest()) showToast(getErrorMessage(error));
    } finally {
      if (isLatest()) setPendingOptions(undefined);
    }
  }

  return {
    options,
    preview: confirmed.preview,
    isStale: pendingOptions !== undefined,
    correctOptions: (changes) => void requestPreview({ ...options, ...changes }),
    selectSheet: (sheetName) =>
      void requestPreview({ ...upload.options, discipline: options.discipline, sheetName }),
  };
}
