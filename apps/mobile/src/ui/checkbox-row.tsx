import { CheckCircle } from './check-circle';
import { ListRow, type ListRowProps } from './list-row';

export interface ToggleRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'picture' | 'actions' | 'disabled' | 'isFirst' | 'isLast'
> {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function CheckboxRow({ label, checked, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<CheckCircle checked={checked} />}
    />
  );
}
