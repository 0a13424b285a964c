import { NO_COLUMN } from '@diario/core/api/imports';
import { formatCount } from '@diario/core/rules/format';
import { CheckboxRow } from '../../ui/checkbox-row';
import { ChipRow } from '../../ui/chip-group';
import { RowGroup } from '../../ui/row-frame';
import { SelectChip } from '../../ui/select-chip';
import { Text } from '../../ui/text';
import type { SettingsProps } from './use-preview';

export function formatCellValue(value: string): string {
  return value || '(em branco)';
}

export function FilterFields({ state, layout }: SettingsProps) {
  const { options, correctOptions } = state;
  const { filterColumn, filterValues } = { ...layout.settings, ...options };
  const columnValues = layout.columns[filterColumn]?.values;
  const columnOptions = layout.columns.flatMap(({ title, values }, index) =>
    (values && values.length > 1) || index === filterColumn ? { value: index, label: title } : [],
  );

  function toggleValue(value: string, isKept: boolean): void {
    const otherValues = filterValues.filter((other) => other !== value);
    correctOptions({ filterColumn, filterValues: isKept ? [...otherValues, value] : otherValues });
  }

  if (columnOptions.length === 0) {
    return <Text tone="muted">Nenhuma coluna desse arquivo serve de filtro.</Text>;
  }
  return (
    <>
      <Text tone="muted">
        Escolha uma coluna, como o tipo de atividade, e marque os valores que são treinos.
      </Text>
      <ChipRow>
        <SelectChip
          label="Coluna"
          options={columnOptions}
          value={filterColumn}
          onChange={(index) => correctOptions({ filterColumn: index, filterValues: [] })}
          onClear={() => correctOptions({ filterColumn: NO_COLUMN, filterValues: [] })}
        />
      </ChipRow>
      {columnValues && (
        <RowGroup>
          {columnValues.map(({ value, count }) => (
            <CheckboxRow
              key={value}
              label={formatCellValue(value)}
              subtitle={formatCount(count, 'linha')}
              checked={filterValues.includes(value)}
              onChange={(isKept) => toggleValue(value, isKept)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
