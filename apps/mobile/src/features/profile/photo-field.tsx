import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { PermissionError } from '../../platform/media-services';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/use-toast';
import { PermissionNotice } from '../media/permission-notice';
import type { ProfileValues } from './profile-form';

export function PhotoField({ control }: { control: Control<ProfileValues> }) {
  const { media } = useServices();
  const showToast = useToast();
  const [permissionError, setPermissionError] = useState<PermissionError>();
  const displayName = useWatch({ control, name: 'displayName' });
  const { field, fieldState } = useController({ control, name: 'avatarUrl' });

  async function pickPhoto() {
    setPermissionError(undefined);
    try {
      const avatarUrl = await media.pickAvatar();
      if (avatarUrl) field.onChange(avatarUrl);
    } catch (error) {
      if (error instanceof PermissionError) setPermissionError(error);
      else showToast(getErrorMessage(error));
    }
  }

  return (
    <>
      <Field label="Foto" hideLabel error={fieldState.error?.message}>
        <Row gap="lg" wrap>
          <Avatar name={displayName} uri={field.value} size={72} />
          <Button
            variant="tinted"
            compact
            label={field.value ? 'Trocar foto' : 'Adicionar foto'}
            onPress={pickPhoto}
          />
          {!!field.value && (
            <Button
              variant="plain"
              label="Remover"
              accessibilityLabel="Remover foto"
              onPress={() => field.onChange(null)}
            />
          )}
        </Row>
      </Field>
      {permissionError && <PermissionNotice error={permissionError} onRetry={pickPhoto} />}
    </>
  );
}
