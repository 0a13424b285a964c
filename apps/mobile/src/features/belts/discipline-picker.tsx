import { DISCIPLINES } from '@diario/core/rules/disciplines';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { deduplicateNames } from '@diario/core/rules/search';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { ChipGroup, MultiChipGroup } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { listNameOptions } from '../../ui/option';
import { TextField, type TextFieldProps } from '../../ui/text-field';

function CustomNameField(props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'error'>) {
  return (
    <TextField
      {...props}
      label="Nome da modalidade"
      autoFocus
      autoCapitalize="words"
      maxLength={MAX_LENGTH.name}
    />
  );
}

interface DisciplinePickerProps {
  value: string;
  onChange: (discipline: string) => void;
  /** When not empty, only these show until the user asks for the full list. */
  suggestions?: readonly string[];
  error?: string;
}

/** One discipline, from the fixed list or typed under "Outra". */
export function DisciplinePicker({
  value,
  onChange,
  suggestions = [],
  error,
}: DisciplinePickerProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [customName, setCustomName] = useState<string | null>(null);
  const isCustom = customName === value;
  const showsFullList = isExpanded || suggestions.length === 0;
  const names = deduplicateNames([...suggestions, ...(showsFullList ? DISCIPLINES : [])]);
  if (value && !isCustom && !names.includes(value)) names.push(value);

  function changeCustomName(name: string) {
    setCustomName(name);
    onChange(name);
  }

  return (
    <Column gap="sm">
      <ChipGroup
        label="Modalidade"
        options={listNameOptions(names)}
        value={isCustom ? null : value}
        onChange={onChange}
        error={isCustom ? undefined : error}
      >
        {showsFullList ? (
          <Chip
            role="radio"
            label="Outra"
            selected={isCustom}
            onPress={() => changeCustomName(customName ?? '')}
          />
        ) : (
          <Chip
            label="Mais…"
            accessibilityLabel="Mais modalidades"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
      {isCustom && <CustomNameField value={value} onChangeText={changeCustomName} error={error} />}
    </Column>
  );
}

interface MultiDisciplinePickerProps {
  values: readonly string[];
  onChange: (disciplines: string[]) => void;
  error?: string;
}

/** Several disciplines. The name typed under "Outra" joins `values` as it is typed. */
export function MultiDisciplinePicker({ values, onChange, error }: MultiDisciplinePickerProps) {
  const [initialValues] = useState(values);
  const [customName, setCustomName] = useState<string | null>(null);
  const selectedNames = customName?.trim() ? values.slice(0, -1) : values;

  function changeSelection(names: readonly string[], nextCustomName: string | null) {
    setCustomName(nextCustomName);
    onChange(nextCustomName?.trim() ? [...names, nextCustomName.trim()] : [...names]);
  }

  return (
    <Column gap="sm">
      <MultiChipGroup
        label="Modalidades"
        options={listNameOptions(
          deduplicateNames([...DISCIPLINES, ...initialValues, ...selectedNames]),
        )}
        values={selectedNames}
        onChange={(names) => changeSelection(names, customName)}
        error={error}
      >
        <Chip
          role="checkbox"
          label="Outra"
          selected={customName !== null}
          onPress={() => changeSelection(selectedNames, customName === null ? '' : null)}
        />
      </MultiChipGroup>
      {customName !== null && (
        <CustomNameField
          value={customName}
          onChangeText={(name) => changeSelection(selectedNames, name)}
        />
      )}
    </Column>
  );
}
