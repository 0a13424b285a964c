import { getPresetRange, type RangePreset } from '@diario/core/rules/attendance';
import type { DateRange } from '@diario/core/rules/dates';
import { formatDate } from '@diario/core/rules/format';
import { useState } from 'react';
import { useTodayInZone } from '../../data/use-today';
import { ChipRow } from '../../ui/chip-group';
import { DateField } from '../../ui/date-time-field';
import type { Option } from '../../ui/option';
import { SelectChip } from '../../ui/select-chip';

const OPTIONS: Option<RangePreset | 'custom'>[] = [
  { value: 'last7', label: 'Últimos 7 dias' },
  { value: 'last30', label: 'Últimos 30 dias' },
  { value: 'last90', label: 'Últimos 90 dias' },
  { value: 'thisMonth', label: 'Este mês' },
  { value: 'lastMonth', label: 'Mês passado' },
  { value: 'custom', label: 'Outro período' },
];

/** A preset follows the academy's date past midnight; a custom range stays as chosen. */
export function useRangeSelection(timeZone: string) {
  const today = useTodayInZone(timeZone);
  const [choice, setChoice] = useState<RangePreset | DateRange>('last30');
  const range = typeof choice === 'string' ? getPresetRange(choice, today) : choice;
  return { today, range, choice, setChoice };
}

export function RangePicker({
  today,
  range,
  choice,
  setChoice,
}: ReturnType<typeof useRangeSelection>) {
  const isPreset = typeof choice === 'string';
  return (
    <ChipRow>
      <SelectChip
        label="Período"
        options={OPTIONS}
        value={isPreset ? choice : 'custom'}
        onChange={(value) => setChoice(value === 'custom' ? range : value)}
      />
      {!isPreset && (
        <>
          <DateField
            label="Data inicial"
            hideLabel
            value={range.from}
            displayText={`De ${formatDate(range.from)}`}
            max={today}
            onChange={(from) => setChoice({ from, to: from > range.to ? from : range.to })}
          />
          <DateField
            label="Data final"
            hideLabel
            value={range.to}
            displayText={`Até ${formatDate(range.to)}`}
            max={today}
            onChange={(to) => setChoice({ from: to < range.from ? to : range.from, to })}
          />
        </>
      )}
    </ChipRow>
  );
}
