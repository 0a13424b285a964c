import type { TechniqueContent } from '@diario/core/api/techniques';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRow } from '../../data/use-diary';
import { useDraft } from '../../data/use-draft';
import { goBack } from '../../ui/go-back';
import { MissingTechniqueScreen } from './missing-technique-screen';
import { TechniqueForm } from './technique-form';
import type { RowDraft } from './use-draft-form';

export function EditTechniqueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A snapshot, so that a deletion on another device does not unmount the form with its text.
  const [technique] = useState(useRow('techniques', id));
  const draft = useDraft<RowDraft<TechniqueContent>>(`techniques/${id}`);
  if (!technique) return <MissingTechniqueScreen />;
  if (!draft) return null;

  const { name, discipline, type, position, tags, description } = technique;
  return (
    <TechniqueForm
      title="Editar técnica"
      existingId={id}
      draft={draft}
      initialValues={{ name, discipline, type, position, tags, description }}
      onSaved={goBack}
    />
  );
}
