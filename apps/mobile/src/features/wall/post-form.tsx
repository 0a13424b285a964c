import { postRoutes, postSchema, type WrittenPostKind } from '@diario/core/api/posts';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { formatAnnouncement } from '@diario/core/rules/post-text';
import { useLocalSearchParams } from 'expo-router';
import { Controller } from 'react-hook-form';
import { useAccount, useServices } from '../../data/contexts';
import { useIsOffline } from '../../data/use-is-offline';
import { useSchemaForm } from '../../data/use-schema-form';
import { useShareText } from '../../data/use-share-text';
import { FormTextField } from '../../ui/form-text-field';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { SwitchRow } from '../../ui/switch-row';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useToast } from '../../ui/use-toast';
import type { MyAcademy } from '../academies/use-my-academies';
import { useMemberQuery } from '../memberships/use-members';
import { StaffGuard } from '../panel/staff-guard';
import { StudentField } from './student-field';

const TEXTS = {
  announcement: {
    title: 'Aviso',
    placeholder: 'O que a turma precisa saber?',
    hint: 'Aparece no mural e, até ser lido, na tela inicial de cada aluno.',
  },
  praise: {
    title: 'Elogio',
    placeholder: 'O que merece reconhecimento?',
    hint: 'Toda a academia vê no mural. O aluno pode retirar, se preferir.',
  },
};

function PostForm({ academy, kind }: { academy: MyAcademy; kind: WrittenPostKind }) {
  const { title, ...fieldTexts } = TEXTS[kind];
  const { targetUserId = null } = useLocalSearchParams<{ targetUserId?: string }>();
  const { diary } = useAccount();
  const { createId } = useServices();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const shareText = useShareText();
  const members = useMemberQuery(academy.id).data?.items ?? [];

  const { form, submit, errorMessage } = useSchemaForm(
    postSchema,
    { academyId: academy.id, kind, text: '', targetUserId, pinned: false },
    async (values) => {
      const subject = members.find(({ userId }) => userId === values.targetUserId)?.displayName;
      await diary.saveWrite(postRoutes.create, { ...values, id: createId() }, { subject });
      allowLeave();
      goBack();
      const shareAnnouncement = () => shareText(formatAnnouncement(academy.name, values.text));
      showToast(`${title} ${isOffline ? 'aguardando envio' : 'publicado'}.`, {
        action:
          kind === 'announcement'
            ? { label: 'Compartilhar', onPress: shareAnnouncement }
            : undefined,
      });
    },
  );
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title={title}
      subtitle={academy.name}
      back
      footer={<SubmitButton label="Publicar" errorMessage={errorMessage} onPress={submit} />}
    >
      {kind === 'praise' && (
        <Controller
          control={form.control}
          name="targetUserId"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <StudentField
              academyId={academy.id}
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      )}
      <FormTextField
        {...fieldTexts}
        control={form.control}
        name="text"
        label="Mensagem"
        multiline
        maxLength={MAX_LENGTH.post}
      />
      {kind === 'announcement' && (
        <Controller
          control={form.control}
          name="pinned"
          render={({ field: { value, onChange } }) => (
            <SwitchRow label="Fixar no topo do mural" checked={!!value} onChange={onChange} />
          )}
        />
      )}
    </Screen>
  );
}

function PostFormScreen({ kind }: { kind: WrittenPostKind }) {
  return (
    <StaffGuard title={TEXTS[kind].title}>
      {(academy) => <PostForm academy={academy} kind={kind} />}
    </StaffGuard>
  );
}

export function AnnouncementScreen() {
  return <PostFormScreen kind="announcement" />;
}

export function PraiseScreen() {
  return <PostFormScreen kind="praise" />;
}
