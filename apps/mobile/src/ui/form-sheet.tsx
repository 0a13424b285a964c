import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Sheet } from './sheet';
import { SubmitButton } from './submit-button';
import { useGuardedClose } from './use-discard-guard';

interface FormSheetProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: () => Promise<void>;
  errorMessage?: string;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A `Sheet` that provides `form` to its fields, and asks before discarding changes. */
export function FormSheet<Values extends FieldValues>({
  form,
  submit,
  errorMessage,
  submitLabel = 'Salvar',
  onClose,
  children,
  ...header
}: FormSheetProps<Values>) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const confirmClose = useGuardedClose(isDirty, onClose);

  // A write in flight cannot be discarded, and its reply would close the next sheet.
  function requestClose() {
    if (!isSubmitting) confirmClose();
  }

  return (
    <Sheet
      {...header}
      onClose={requestClose}
      footer={<SubmitButton label={submitLabel} errorMessage={errorMessage} onPress={submit} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
