import { ChipGroup } from '../../ui/chip-group';
import { listNameOptions } from '../../ui/option';

interface DisciplineChipsProps {
  disciplines: readonly string[];
  value: string;
  onChange: (discipline: string) => unknown;
  hideLabel?: boolean;
}

/** Chooses among an academy's disciplines, and renders nothing when it teaches only one. */
export function DisciplineChips({ disciplines, value, onChange, hideLabel }: DisciplineChipsProps) {
  if (disciplines.length < 2) return null;
  return (
    <ChipGroup
      label="Modalidade"
      hideLabel={hideLabel}
      options={listNameOptions(disciplines)}
      value={value}
      onChange={(name) => name !== value && onChange(name)}
    />
  );
}
