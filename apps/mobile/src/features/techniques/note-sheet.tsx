import {
  NOTE_KIND_LABELS,
  NOTE_KINDS,
  noteRoutes,
  noteSchema,
  type NoteContent,
  type TechniqueNote,
} from '@diario/core/api/notes';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { useController } from 'react-hook-form';
import { useAccount } from '../../data/contexts';
import { useDraft, type Draft } from '../../data/use-draft';
import { ChipGroup } from '../../ui/chip-group';
import { FormTextField } from '../../ui/form-text-field';
import { Sheet } from '../../ui/sheet';
import { SubmitButton } from '../../ui/submit-button';
import { useGuardedClose } from '../../ui/use-discard-guard';
import { DraftNotice } from './draft-notice';
import { useDraftForm, type RowDraft } from './use-draft-form';

const KIND_OPTIONS = NOTE_KINDS.map((value) => ({ value, label: NOTE_KIND_LABELS[value] }));

const BLANK_NOTE: NoteContent = { kind: 'class', text: '', url: '' };

interface NoteSheetProps {
  techniqueId: string;
  /** Absent for a new note. */
  note?: TechniqueNote;
  onClose: () => void;
}

export function NoteSheet(props: NoteSheetProps) {
  const draft = useDraft<RowDraft<NoteContent>>(
    `notes/${props.techniqueId}/${props.note?.id ?? 'new'}`,
  );
  return draft && <NoteForm {...props} draft={draft} />;
}

function NoteForm({
  techniqueId,
  note,
  onClose,
  draft,
}: NoteSheetProps & { draft: Draft<RowDraft<NoteContent>> }) {
  const { diary } = useAccount();
  const { kind, text, url } = note ?? BLANK_NOTE;
  const { form, submit, errorMessage, hasChanges, isRestored } = useDraftForm({
    schema: noteSchema,
    table: 'notes',
    draft,
    existingId: note?.id,
    initialValues: { kind, text, url },
    createRow: (input) => diary.saveWrite(noteRoutes.create, { ...input, techniqueId }),
    updateRow: (input) => diary.saveWrite(noteRoutes.update, input),
    onSaved: onClose,
  });
  const { control } = form;
  const kindField = useController({ control, name: 'kind' }).field;
  const closeSheet = useGuardedClose(hasChanges, () => {
    void draft.clear();
    onClose();
  });

  return (
    <Sheet
      title={note ? 'Editar anotação' : 'Nova anotação'}
      onClose={closeSheet}
      footer={<SubmitButton label="Salvar" errorMessage={errorMessage} onPress={submit} />}
    >
      {isRestored && <DraftNotice />}
      <ChipGroup
        label="Tipo"
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={control}
        name="text"
        label="Anotação"
        placeholder="O que você quer lembrar?"
        multiline
        maxLength={MAX_LENGTH.techniqueNote}
      />
      <FormTextField
        control={control}
        name="url"
        label="Link (opcional)"
        placeholder="youtu.be/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
