import type { Rank } from '@diario/core/rules/belts';
import { useController } from 'react-hook-form';
import { RankPicker, type RankPickerProps } from './rank-picker';

/** A `RankPicker` bound to the `belt` and `degree` fields of the enclosing `FormProvider`. */
export function FormRankPicker(props: Pick<RankPickerProps, 'discipline' | 'proposals'>) {
  const { field: belt, fieldState } = useController<Rank, 'belt'>({ name: 'belt' });
  const { field: degree } = useController<Rank, 'degree'>({ name: 'degree' });

  function changeRank(rank: Rank) {
    belt.onChange(rank.belt);
    degree.onChange(rank.degree);
  }

  return (
    <RankPicker
      {...props}
      value={{ belt: belt.value, degree: degree.value }}
      onChange={changeRank}
      error={fieldState.error?.message}
    />
  );
}
