import { formatCount } from '@diario/core/rules/format';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { listNumberOptions } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';

export const DISPLAY_NAME_FIELD_PROPS = {
  name: 'displayName',
  label: 'Nome',
  autoComplete: 'name',
  autoCapitalize: 'words',
  maxLength: MAX_LENGTH.name,
} as const;

const GOAL_OPTIONS = listNumberOptions(1, 7);

interface WeeklyGoalFieldProps {
  value: number;
  onChange: (weeklyGoal: number) => void;
}

export function WeeklyGoalField({ value, onChange }: WeeklyGoalFieldProps) {
  return (
    <SegmentedControl
      label="Meta semanal"
      hint={`${formatCount(value, 'dia')} de treino por semana.`}
      options={GOAL_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
