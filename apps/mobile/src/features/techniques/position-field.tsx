import type { TechniqueContent } from '@diario/core/api/techniques';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { listKnownPositions, suggestNames } from '@diario/core/rules/technique-names';
import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useRows } from '../../data/use-diary';
import { FormTextField } from '../../ui/form-text-field';
import { Column } from '../../ui/layout';
import { SuggestionChips } from './suggestion-chips';

export function PositionField({ form }: { form: UseFormReturn<TechniqueContent> }) {
  const { control } = form;
  const [discipline, position] = useWatch({ control, name: ['discipline', 'position'] });
  const techniques = useRows('techniques');
  const knownPositions = useMemo(
    () => listKnownPositions(techniques, discipline),
    [techniques, discipline],
  );
  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="position"
        label="Posição"
        maxLength={MAX_LENGTH.name}
      />
      <SuggestionChips
        names={suggestNames(knownPositions, position ?? '').filter((name) => name !== position)}
        onSelect={(name) => form.setValue('position', name, { shouldValidate: true })}
      />
    </Column>
  );
}
