import type { CheckIn } from '@diario/core/api/check-ins';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useAccount } from '../../data/contexts';
import { openDraft } from '../../data/use-draft';
import type { CheckInValues } from './check-in-values';

/**
 * Stores the note as it is typed. No other field is stored, because a stale date, class or
 * visibility would end up in a later check-in.
 */
export function useNoteDraft(form: UseFormReturn<CheckInValues>, original?: CheckIn) {
  const { store } = useAccount();
  const draftName = `check-ins/${original?.id ?? 'new'}`;
  // Not `useDraft`, which would render the opening sheet again even with no note to restore.
  const [draftPromise] = useState(() => openDraft<string>(store, draftName));
  const [restoredNote, setRestoredNote] = useState<string>();

  useEffect(() => {
    void draftPromise.then((draft) => setRestoredNote(draft.restoredValue));
  }, [draftPromise]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values: { note } }) {
          if (name !== 'note') return;
          const isUnsaved = note && note !== original?.note;
          void draftPromise.then((draft) => (isUnsaved ? draft.save(note) : draft.clear()));
        },
      }),
    [form, draftPromise, original],
  );

  function clearDraft() {
    // `draft.clear` flushes to disk, so it is skipped when no note was restored or typed.
    if (!restoredNote && !form.getFieldState('note').isDirty) return;
    void draftPromise.then((draft) => draft.clear());
  }

  return { restoredNote, clearDraft };
}
