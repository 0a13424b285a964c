import { DISCIPLINES } from '@diario/core/rules/disciplines';
import { deduplicateNames } from '@diario/core/rules/search';
import { ChipGroup } from '../../ui/chip-group';
import { listNameOptions } from '../../ui/option';
import { useMyDisciplines } from '../belts/use-my-disciplines';
import type { SettingsProps } from './use-preview';

export function DefaultDisciplineField({ state }: SettingsProps) {
  const ownNames = useMyDisciplines().map((row) => row.discipline);
  const names = deduplicateNames([...ownNames, ...DISCIPLINES]);
  return (
    <ChipGroup
      label="Para as linhas sem modalidade"
      hint="Para usá-la em todas as linhas, vá em Colunas e deixe a modalidade como “Nenhuma”."
      options={listNameOptions(names)}
      value={state.options.discipline}
      onChange={(discipline) => state.correctOptions({ discipline })}
    />
  );
}
