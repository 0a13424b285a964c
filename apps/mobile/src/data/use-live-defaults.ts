import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { pickChangedFields } from './changed-fields';

/**
 * For a form that opens on a cached reply. When `defaultValues` change, the fields that the user
 * has not edited take the new values, so that saving does not overwrite them with the old ones.
 */
export function useLiveDefaults<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): void {
  const appliedValues = useRef(defaultValues);
  useEffect(() => {
    if (Object.keys(pickChangedFields(appliedValues.current, defaultValues)).length === 0) return;
    appliedValues.current = defaultValues;
    form.reset(defaultValues, { keepDirtyValues: true });
  }, [form, defaultValues]);
}
