import { checkInRoutes, type CheckIn } from '@diario/core/api/check-ins';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { useLocalSearchParams } from 'expo-router';
import { memo, useEffect, useState } from 'react';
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
import { checkInFormSchema, useCheckInContext, useDefaultValues } from './check-in-values';
import { CheckInDateField, ClassField } from './schedule-fields';
import { TrainingFields, type TrainingFieldsProps } from './training-fields';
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

/** Memoized, since each submit replaces the form's `errors` and would render the fields first. */
const CheckInFields = memo(function CheckInFields(props: TrainingFieldsProps) {
  const { form, context } = props;
  return (
    <>
      <ClassField form={form} context={context} />
      <CheckInLessons form={form} />
      <TrainingFields {...props} />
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
    </>
  );
});

function CheckInForm({ original, sessionId }: { original?: CheckIn; sessionId?: string }) {
  const showToast = useToast();
  const deleteWithUndo = useUndoableDelete();
  const saveCheckIn = useSaveCheckIn(original);
  const context = useCheckInContext();
  const defaultValues = useDefaultValues(context, { original, sessionId });
  const { form, submit, errorMessage } = useSchemaForm(
    checkInFormSchema,
    defaultValues,
    async (values) => {
      await saveCheckIn(values);
      closeSheet();
      showToast('Check-in salvo.');
    },
  );
  const { isDirty, errors } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);

  // The defaults change at midnight, and when the timetable arrives after the sheet has opened.
  useEffect(() => {
    const changes = pickChangedFields(form.getValues(), defaultValues);
    if (!isDirty && Object.keys(changes).length > 0) form.reset(defaultValues);
  }, [defaultValues, form, isDirty]);

  function closeSheet() {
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
          {errorMessage ? (
            <Notice tone="error" message={errorMessage} />
          ) : (
            <AudienceLine form={form} />
          )}
          <Row wrap>
            {original && (
              <Button variant="danger" label="Excluir" onPress={() => deleteCheckIn(original.id)} />
            )}
            <Button fill label="Salvar" onPress={submit} />
          </Row>
        </>
      }
    >
      <CheckInFields
        form={form}
        context={context}
        disciplineError={errors.discipline?.message}
        durationError={errors.durationMin?.message}
        techniquesError={errors.techniqueIds?.message}
      />
    </RouteSheet>
  );
}
