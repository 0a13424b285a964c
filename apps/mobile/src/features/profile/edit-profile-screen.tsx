import { profileRoutes } from '@diario/core/api/profile';
import { includesName } from '@diario/core/rules/search';
import { prepareWrite } from '@diario/core/sync/prepared-write';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { pickChangedFields } from '../../data/changed-fields';
import { useAccount } from '../../data/contexts';
import { useProfile } from '../../data/use-diary';
import { useSchemaForm } from '../../data/use-schema-form';
import { goBack } from '../../ui/go-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { BaselineFields } from '../belts/baseline-fields';
import { useMyDisciplines } from '../belts/use-my-disciplines';
import { PhotoField } from './photo-field';
import { ProfileFields } from './profile-fields';
import { profileFormSchema, usePrepareDisciplineWrites, type ProfileValues } from './profile-form';

export function EditProfileScreen() {
  const { diary } = useAccount();
  const prepareDisciplineWrites = usePrepareDisciplineWrites();
  // Edits are compared with the values on opening, so that another device's changes survive.
  const [profile] = useState(useProfile());
  const [savedDisciplines] = useState(useMyDisciplines());
  const savedNames = savedDisciplines.map(({ discipline }) => discipline);
  const { displayName, weeklyGoal, avatarUrl } = profile ?? {};
  const { form, submit, errorMessage } = useSchemaForm(
    profileFormSchema,
    { displayName, weeklyGoal, avatarUrl, disciplines: savedNames, baselines: [] },
    saveProfile,
  );
  const { field: baselinesField } = useController({ control: form.control, name: 'baselines' });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const selectedNames = form.watch('disciplines');
  const removed = savedDisciplines.filter((row) => !includesName(selectedNames, row.discipline));

  async function saveProfile({ disciplines, baselines, ...fields }: ProfileValues) {
    const writes = prepareDisciplineWrites(baselines, removed);
    const changes = pickChangedFields(profile ?? {}, fields);
    if (Object.keys(changes).length > 0) writes.push(prepareWrite(profileRoutes.update, changes));
    await diary.saveWrites(writes);
    allowLeave();
    goBack();
  }

  return (
    <Screen
      title="Editar perfil"
      back
      footer={<SubmitButton label="Salvar" errorMessage={errorMessage} onPress={submit} />}
    >
      <PhotoField control={form.control} />
      <ProfileFields form={form} savedNames={savedNames} />
      {removed.length > 0 && (
        <Notice message="Ao tirar uma modalidade, os treinos e as graduações dela continuam no histórico." />
      )}
      <BaselineFields
        baselines={baselinesField.value}
        onChange={baselinesField.onChange}
        errors={form.formState.errors.baselines}
      />
    </Screen>
  );
}
