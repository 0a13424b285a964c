import { checkInRoutes, type CheckIn } from '@diario/core/api/check-ins';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { pickChangedFields } from '../../data/changed-fields';
import { useIsDiaryLoaded, useRow } from '../../data/use-diary';
import { useSchemaForm } from '../../data/use-schema-form';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { goBack } from '../../ui/go-back';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { RouteSheet } from '../../ui/route-sheet';
import { Text } from '../../ui/text';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useToast } from '../../ui/use-toast';
import { CheckInLessons } from '../lessons/check-in-lessons';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';
import { AudienceFields, AudienceLine } from './audience-fields';
import {
  checkInFormSchema,
  useCheckInContext,
  useDefaultValues,
  type CheckInFieldProps,
} from './check-in-values';
import { CheckInDateField, ClassField } from './schedule-fields';
import { TrainingFields } from './training-fields';
import { useNoteDraft } from './use-note-draft';
import { useSaveCheckIn } from './use-save-check-in';

/** The `id` parameter edits a check-in, and `sessionId` preselects one of today's classes. */
export function CheckInSheet() {
  const { id, sessionId } = useLocalSearchParams<{ id?: string; sessionId?: string }>();
  const isDiaryLoaded = useIsDiaryLoaded();
  if (!isDiaryLoaded) return null;
  return id ? <CheckInEditor key={id} id={id} /> : <CheckInForm sessionId={sessionId} />;
}

function CheckInEditor({ id }: { id: string }) {
  // Edits are compared with the row on opening, so that another device's changes survive.
  const [original] = useState(useRow('checkins', id));
  if (original) return <CheckInForm original={original} />;
  return (
    <RouteSheet title="Check-in">
      <Text tone="muted">Esse check-in foi excluído.</Text>
    </RouteSheet>
  );
}

/** Reads `errors` itself: each submit replaces them, which would render the whole sheet. */
function StatusLine({ form }: CheckInFieldProps) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="error" message={message} /> : <AudienceLine form={form} />;
}

function CheckInForm({ original, sessionId }: { original?: CheckIn; sessionId?: string }) {
  const showToast = useToast();
  const deleteWithUndo = useUndoableDelete();
  const saveCheckIn = useSaveCheckIn(original);
  const context = useCheckInContext();
  const defaultValues = useDefaultValues(context, { original, sessionId });
  const { form, submit } = useSchemaForm(checkInFormSchema, defaultValues, async (values) => {
    await saveCheckIn(values);
    closeSheet();
    showToast('Check-in salvo.');
  });
  const { isDirty } = form.formState;
  const { restoredNote, clearDraft } = useNoteDraft(form, original);
  const { allowLeave } = useDiscardGuard(isDirty || !!restoredNote, clearDraft);

  // The defaults change at midnight, and when the timetable arrives after the sheet has opened.
  // `restoredNote` is applied as a default, because an edit would set `isDirty` and stop this reset.
  useEffect(() => {
    const values = { ...defaultValues, note: restoredNote ?? defaultValues.note };
    const changes = pickChangedFields(form.getValues(), values);
    if (!isDirty && Object.keys(changes).length > 0) form.reset(values);
  }, [defaultValues, restoredNote, form, isDirty]);

  function closeSheet() {
    clearDraft();
    allowLeave();
    goBack();
  }

  async function deleteCheckIn(id: string) {
    if (await deleteWithUndo(checkInRoutes.remove, { id }, 'Check-in excluído.')) closeSheet();
  }

  return (
    <RouteSheet
      title="Check-in"
      headerAction={<CheckInDateField form={form} />}
      footer={
        <>
          <StatusLine form={form} />
          <Row wrap>
            {original && (
              <Button variant="danger" label="Excluir" onPress={() => deleteCheckIn(original.id)} />
            )}
            <Button fill label="Salvar" onPress={submit} />
          </Row>
        </>
      }
    >
      {!!restoredNote && (
        <Notice message="Recuperamos a anotação que você não salvou. Confira a data do treino." />
      )}
      <ClassField form={form} context={context} />
      <CheckInLessons form={form} />
      <TrainingFields form={form} context={context} />
      <FormTextField
        control={form.control}
        name="note"
        label="Anotação"
        hideLabel
        placeholder="Como foi o treino?"
        multiline
        maxLength={MAX_LENGTH.checkInNote}
      />
      <AudienceFields form={form} />
    </RouteSheet>
  );
}
