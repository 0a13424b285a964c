import {
  classProgressRoutes,
  requirementCountsSchema,
  type BeltRequirement,
} from '@diario/core/api/class-progress';
import { useLiveDefaults } from '../../data/use-live-defaults';
import { useOnlineWrite } from '../../data/use-online-write';
import { useSchemaForm } from '../../data/use-schema-form';
import { FormSheet } from '../../ui/form-sheet';
import { FormTextField } from '../../ui/form-text-field';

interface RequirementSheetProps {
  academyId: string;
  requirement: BeltRequirement;
  onClose: () => void;
}

export function RequirementSheet({ academyId, requirement, onClose }: RequirementSheetProps) {
  const { discipline, belt, ...counts } = requirement;
  const sendWrite = useOnlineWrite();
  const schemaForm = useSchemaForm(requirementCountsSchema, counts, async (values) => {
    await sendWrite(classProgressRoutes.saveRequirement, {
      ...values,
      academyId,
      discipline,
      belt,
    });
    onClose();
  });
  useLiveDefaults(schemaForm.form, counts);
  const fieldProps = { control: schemaForm.form.control, inputMode: 'numeric' } as const;

  return (
    <FormSheet {...schemaForm} title={belt} subtitle={discipline} onClose={onClose}>
      <FormTextField {...fieldProps} name="classCount" label="Aulas esperadas" />
      <FormTextField
        {...fieldProps}
        name="monthCount"
        label="Meses esperados"
        hint="Deixe em branco o que a academia não leva em conta."
      />
    </FormSheet>
  );
}
