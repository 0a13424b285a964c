import {
  TECHNIQUE_TYPE_LABELS,
  TECHNIQUE_TYPES,
  techniqueContentSchema,
  techniqueRoutes,
  type TechniqueContent,
} from '@diario/core/api/techniques';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { Controller } from 'react-hook-form';
import { useAccount } from '../../data/contexts';
import type { Draft } from '../../data/use-draft';
import { ChipGroup } from '../../ui/chip-group';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { DisciplinePicker } from '../belts/discipline-picker';
import { useMyDisciplines } from '../belts/use-my-disciplines';
import { MediaField } from '../media/media-field';
import { useAttachMedia } from '../media/use-attach-media';
import { useTechniqueMedia } from '../media/use-technique-media';
import { DraftNotice } from './draft-notice';
import { PositionField } from './position-field';
import { TagsField } from './tags-field';
import { useDraftForm, type RowDraft } from './use-draft-form';

const TYPE_OPTIONS = TECHNIQUE_TYPES.map((value) => ({
  value,
  label: TECHNIQUE_TYPE_LABELS[value],
}));

const REFUSED_MEDIA_MESSAGE = 'Uma mídia não foi anexada. Veja o motivo acima, ou salve sem ela.';

export const BLANK_TECHNIQUE_FIELDS = {
  name: '',
  type: undefined,
  position: '',
  tags: [],
  description: '',
};

interface TechniqueFormProps {
  title: string;
  existingId?: string;
  initialValues: TechniqueContent;
  draft: Draft<RowDraft<TechniqueContent>>;
  onSaved: (techniqueId: string) => void;
}

export function TechniqueForm({ title, onSaved, ...options }: TechniqueFormProps) {
  const { diary, media } = useAccount();
  const disciplineNames = useMyDisciplines().map((row) => row.discipline);

  const { form, submit, errorMessage, rowId, hasChanges, isRestored } = useDraftForm({
    ...options,
    schema: techniqueContentSchema,
    table: 'techniques',
    createRow: (input) => diary.saveWrite(techniqueRoutes.create, input),
    updateRow: (input) => diary.saveWrite(techniqueRoutes.update, input),
    onSaved: (id) => {
      allowLeave();
      onSaved(id);
    },
  });
  const attacher = useAttachMedia(rowId);
  const isPreparing = attacher.preparedFraction !== undefined;
  const hasMedia = useTechniqueMedia(rowId).length > 0 || isPreparing;
  // Media added to an existing technique is saved at once.
  const { allowLeave } = useDiscardGuard(hasChanges || (hasMedia && !options.existingId), () =>
    Promise.allSettled([options.draft.clear(), discardMedia()]),
  );
  const { control } = form;

  async function discardMedia(): Promise<void> {
    await attacher.waitForAttachments();
    await media.discardDraft(rowId);
  }

  // A technique saved while its video is being compressed would be shown, and sent, without it.
  async function saveTechnique(): Promise<void> {
    const isValid = await form.trigger();
    if (isValid && !(await attacher.waitForAttachments())) {
      form.setError('root', { message: REFUSED_MEDIA_MESSAGE });
      return;
    }
    await submit();
  }

  return (
    <Screen
      title={title}
      back
      footer={<SubmitButton label="Salvar" errorMessage={errorMessage} onPress={saveTechnique} />}
    >
      {isRestored && <DraftNotice />}
      <MediaField techniqueId={rowId} attacher={attacher} />
      <FormTextField control={control} name="name" label="Nome" maxLength={MAX_LENGTH.name} />
      <Controller
        control={control}
        name="discipline"
        render={({ field, fieldState }) => (
          <DisciplinePicker
            value={field.value}
            onChange={field.onChange}
            suggestions={disciplineNames}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChipGroup
            label="Tipo"
            options={TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <PositionField form={form} />
      <TagsField control={control} />
      <FormTextField
        control={control}
        name="description"
        label="Descrição"
        placeholder="Pegadas, passos e detalhes para lembrar"
        multiline
        maxLength={MAX_LENGTH.description}
      />
    </Screen>
  );
}
