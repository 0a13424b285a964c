import { inferBeltColors, NO_BELT } from '@diario/core/rules/belt-ladders';
import { findBeltPreset, formatRank, type Rank } from '@diario/core/rules/belts';
import { Belt, type BeltProps } from '../../ui/belt';
import { useTheme } from '../../ui/theme';

interface RankBeltProps extends Rank, Pick<BeltProps, 'size'> {
  discipline: string;
}

/** Draws a rank as its belt, and nothing for "Sem graduação". */
export function RankBelt({ discipline, belt, degree, size }: RankBeltProps) {
  const theme = useTheme();
  if (belt === NO_BELT) return null;
  const preset = findBeltPreset(discipline, belt);
  const colors = preset?.colors ?? inferBeltColors(belt);
  return (
    <Belt
      {...preset}
      colors={colors.length > 0 ? colors : [theme.colors.line]}
      degree={degree}
      size={size}
      label={`${discipline}: ${formatRank(discipline, { belt, degree })}`}
    />
  );
}
