import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTable } from '../../data/use-diary';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-group';
import { Field, type FieldProps } from '../../ui/field';
import { TechniquePickerSheet } from './technique-picker-sheet';

interface TechniquePickerProps extends FieldProps {
  /** Technique ids. Those of deleted techniques are ignored. */
  value: readonly string[];
  onChange: (techniqueIds: string[]) => unknown;
  /** The discipline of a technique created in place. */
  discipline?: string;
}

/** A field that picks several techniques from the library, or creates them by name. */
export function TechniquePicker({ value, onChange, discipline, ...field }: TechniquePickerProps) {
  const techniquesById = useTable('techniques');
  const [isOpen, setIsOpen] = useState(false);
  const selected = value.flatMap((id) => techniquesById.get(id) ?? []);
  const selectedIds = selected.map((technique) => technique.id);

  function toggleTechnique(id: string) {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    onChange(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <Field {...field}>
      <ChipRow role="group" aria-label={field.label}>
        {selected.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={`Remover ${name}`}
            trailingIcon={X}
            onPress={() => toggleTechnique(id)}
          />
        ))}
        <Chip
          label="Adicionar"
          accessibilityLabel="Adicionar técnica"
          icon={Plus}
          onPress={() => setIsOpen(true)}
        />
      </ChipRow>
      {isOpen && (
        <TechniquePickerSheet
          title={field.label}
          discipline={discipline}
          selectedIds={selectedIds}
          onSelect={toggleTechnique}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
