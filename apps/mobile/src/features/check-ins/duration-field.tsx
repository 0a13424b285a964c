import { formatDuration } from '@diario/core/rules/format';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@diario/core/rules/limits';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';

const PRESETS_MIN = [45, 60, 90, 120];

interface DurationFieldProps {
  value: number;
  /** Receives NaN while the typed text is not a number. */
  onChange: (durationMin: number) => void;
  error?: string;
}

export function DurationField({ value, onChange, error }: DurationFieldProps) {
  const [text, setText] = useState<string>();
  const isTyping = text !== undefined && Object.is(Number(text), value);
  const durations = isTyping
    ? PRESETS_MIN
    : [...new Set([...PRESETS_MIN, value])].sort((first, second) => first - second);

  function selectDuration(durationMin: number) {
    setText(undefined);
    onChange(durationMin);
  }

  function changeText(nextText: string) {
    setText(nextText);
    onChange(Number(nextText));
  }

  return (
    <Column gap="sm">
      <ChipGroup
        label="Duração"
        options={durations.map((minutes) => ({ value: minutes, label: formatDuration(minutes) }))}
        value={isTyping ? null : value}
        onChange={selectDuration}
        error={isTyping ? undefined : error}
      >
        <Chip
          role="radio"
          label="Outra"
          accessibilityLabel="Outra duração"
          selected={isTyping}
          onPress={() => changeText(String(value || ''))}
        />
      </ChipGroup>
      {isTyping && (
        <TextField
          label="Minutos"
          hint={`De ${MIN_DURATION_MIN} a ${MAX_DURATION_MIN}.`}
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
          value={text}
          onChangeText={changeText}
          error={error}
        />
      )}
    </Column>
  );
}
