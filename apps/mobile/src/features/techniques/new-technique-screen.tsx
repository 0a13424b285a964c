import { TECHNIQUE_TYPES, type TechniqueContent } from '@diario/core/api/techniques';
import { router, useLocalSearchParams } from 'expo-router';
import { useDraft } from '../../data/use-draft';
import type { TechniquePrefill } from './navigation';
import { BLANK_TECHNIQUE_FIELDS, TechniqueForm } from './technique-form';
import { useDefaultDiscipline } from './use-default-discipline';
import type { RowDraft } from './use-draft-form';

export function NewTechniqueScreen() {
  const prefill = useLocalSearchParams<Partial<Record<keyof TechniquePrefill, string>>>();
  const defaultDiscipline = useDefaultDiscipline();
  const draft = useDraft<RowDraft<TechniqueContent>>('techniques/new');
  if (!draft) return null;
  return (
    <TechniqueForm
      title="Nova técnica"
      draft={draft}
      initialValues={{
        ...BLANK_TECHNIQUE_FIELDS,
        discipline: prefill.discipline ?? defaultDiscipline,
        type: TECHNIQUE_TYPES.find((type) => type === prefill.type),
        position: prefill.position ?? '',
      }}
      onSaved={(id) => router.replace(`/tecnica/${id}`)}
    />
  );
}
