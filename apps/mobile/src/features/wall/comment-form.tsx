import { commentRoutes, commentSchema } from '@diario/core/api/comments';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { useSchemaForm } from '../../data/use-schema-form';
import { FormTextField } from '../../ui/form-text-field';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { useDiscardGuard } from '../../ui/use-discard-guard';

export function CommentForm({ postId, onQueued }: { postId: string; onQueued: () => void }) {
  const { diary } = useAccount();
  const { createId } = useServices();
  const { form, submit, errorMessage } = useSchemaForm(
    commentSchema,
    { text: '' },
    async ({ text }) => {
      await diary.saveWrite(commentRoutes.create, { id: createId(), postId, text });
      onQueued();
    },
  );
  const { isDirty, isSubmitSuccessful } = form.formState;
  useDiscardGuard(isDirty);
  useEffect(() => {
    if (isSubmitSuccessful) form.reset();
  }, [isSubmitSuccessful, form]);

  return (
    <>
      {!!errorMessage && <Notice tone="error" message={errorMessage} />}
      <FormTextField
        control={form.control}
        name="text"
        label="Comentário"
        hideLabel
        placeholder="Escreva um comentário"
        multiline
        compact
        maxLength={MAX_LENGTH.comment}
        trailing={
          <IconButton
            label="Enviar comentário"
            icon={SendHorizontal}
            tone="accent"
            onPress={submit}
          />
        }
      />
    </>
  );
}
