import type { Timestamp } from '@diario/core/rules/dates';
import { useEffect, useState } from 'react';
import { useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';
import { pickChangedFields } from '../../data/changed-fields';
import { useAccount, useServices } from '../../data/contexts';
import type { Draft } from '../../data/use-draft';
import { useSchemaForm } from '../../data/use-schema-form';

export interface RowDraft<Values> {
  rowId: string;
  /** What the form started from. An edit sends only the fields that differ from it. */
  initialValues: Values;
  values: Values;
}

interface DraftFormOptions<Values> {
  schema: { __outputType: Values };
  table: 'techniques' | 'notes';
  draft: Draft<RowDraft<Values>>;
  /** Absent for a new row, whose id is made here and kept in the draft. */
  existingId?: string;
  initialValues: Values;
  createRow: (input: Values & { id: string; createdAt: Timestamp }) => Promise<unknown>;
  updateRow: (input: Partial<Values> & { id: string }) => Promise<unknown>;
  onSaved: (rowId: string) => void;
}

function hasChanges<Values extends object>({ initialValues, values }: RowDraft<Values>): boolean {
  return Object.keys(pickChangedFields(initialValues, values)).length > 0;
}

/** A form for one row that starts from its draft, stores each change and clears it on save. */
export function useDraftForm<Values extends FieldValues>(options: DraftFormOptions<Values>) {
  const { schema, table, draft, existingId, createRow, updateRow, onSaved } = options;
  const { diary } = useAccount();
  const { clock, createId } = useServices();
  const { restoredValue } = draft;
  const restored = restoredValue && hasChanges(restoredValue) ? restoredValue : undefined;
  const [rowId] = useState(() => existingId ?? restoredValue?.rowId ?? createId());
  const [initialValues] = useState(restored?.initialValues ?? options.initialValues);

  async function saveRow(values: Values): Promise<string> {
    if (existingId) {
      await updateRow({ ...pickChangedFields(initialValues, values), id: existingId });
      return existingId;
    }
    // Browser tabs share the draft, and a create with the id that another one saved is ignored.
    const id = diary.view.getValue().tables[table].has(rowId) ? createId() : rowId;
    await createRow({ ...values, id, createdAt: clock.now().toISOString() });
    return id;
  }

  const defaultValues = (restored?.values ?? initialValues) as DefaultValues<Values>;
  const schemaForm = useSchemaForm(schema, defaultValues, async (values) => {
    const savedId = await saveRow(values);
    await draft.clear();
    onSaved(savedId);
  });

  // Also runs on mount, so that media filmed before any typing is found again under `rowId`.
  const values = useWatch({ control: schemaForm.form.control }) as Values;
  useEffect(
    () => draft.save({ rowId, initialValues, values }),
    [draft, rowId, initialValues, values],
  );

  return {
    ...schemaForm,
    rowId,
    hasChanges: hasChanges({ rowId, initialValues, values }),
    isRestored: restored !== undefined,
  };
}
