import {
  getBeltLadder,
  JIU_JITSU_CHILD_LADDER,
  MAX_DEGREE,
  type BeltLadder,
  type BeltPreset,
} from '@diario/core/rules/belt-ladders';
import { getInitialRank, type Rank } from '@diario/core/rules/belts';
import { capitalizeText } from '@diario/core/rules/format';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import type { LadderProposals } from '@diario/core/rules/next-rank';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { listNameOptions, listNumberOptions } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { RankBelt } from './rank-belt';

const AGE_GROUP_OPTIONS = [
  { value: false, label: 'Adulto' },
  { value: true, label: 'Infantil' },
];

export interface RankPickerProps {
  discipline: string;
  value: Rank;
  onChange: (rank: Rank) => void;
  error?: string;
  /** The rank that choosing each ladder selects. The default is its first belt. */
  proposals?: LadderProposals;
}

function findPreset(ladder: BeltLadder | null, belt: string): BeltPreset | undefined {
  return ladder?.belts.find(({ name }) => name === belt);
}

/** Belt and degree, from the discipline's presets or as free text. */
export function RankPicker(props: RankPickerProps) {
  return <RankFields key={props.discipline} {...props} />;
}

function RankFields({ discipline, value, onChange, error, proposals }: RankPickerProps) {
  const adultLadder = getBeltLadder(discipline);
  const childLadder = discipline === 'Jiu-Jitsu' ? JIU_JITSU_CHILD_LADDER : null;
  const fitsAdultLadder = value.degree <= (findPreset(adultLadder, value.belt)?.maxDegree ?? -1);
  const needsChildLadder = !fitsAdultLadder && !!findPreset(childLadder, value.belt);
  const [isChild, setIsChild] = useState(needsChildLadder);
  const ladder = isChild ? childLadder : adultLadder;
  // Keeps the text field open while the typed prefix equals a preset, as in "Azul e branca".
  const [isTyping, setIsTyping] = useState(false);
  // A refetch can replace `value` while the picker is open.
  if (needsChildLadder && !isChild && !isTyping) setIsChild(true);
  const preset = isTyping ? undefined : findPreset(ladder, value.belt);
  const presets = ladder?.belts ?? [];
  const { minDegree = 0, maxDegree = MAX_DEGREE } = preset ?? {};
  const beltLabel = capitalizeText(ladder?.beltNoun ?? 'graduação');

  function selectBelt(belt: string) {
    setIsTyping(false);
    onChange({ belt, degree: findPreset(ladder, belt)?.minDegree ?? 0 });
  }

  function changeBeltText(belt: string) {
    setIsTyping(true);
    onChange({ belt, degree: value.degree });
  }

  function selectAgeGroup(isChildSelected: boolean) {
    if (isChildSelected === isChild) return;
    setIsChild(isChildSelected);
    setIsTyping(false);
    onChange(proposals?.[isChildSelected ? 'child' : 'adult'] ?? getInitialRank(discipline));
  }

  return (
    <Column gap="md">
      <RankBelt discipline={discipline} belt={value.belt} degree={value.degree} />
      {childLadder && (
        <SegmentedControl
          label="Sistema de faixas"
          hideLabel
          options={AGE_GROUP_OPTIONS}
          value={isChild}
          onChange={selectAgeGroup}
        />
      )}
      {presets.length > 0 && (
        <ChipGroup
          label={beltLabel}
          options={listNameOptions(presets.map(({ name }) => name))}
          value={preset?.name}
          onChange={selectBelt}
        >
          <Chip
            role="radio"
            label="Outra"
            selected={!preset}
            onPress={() => preset && selectBelt('')}
          />
        </ChipGroup>
      )}
      {!preset && (
        <TextField
          label={presets.length > 0 ? 'Nome da graduação' : beltLabel}
          value={value.belt}
          onChangeText={changeBeltText}
          selectTextOnFocus
          maxLength={MAX_LENGTH.name}
          error={error}
        />
      )}
      {maxDegree > 0 && (
        <ChipGroup
          label={ladder?.degreeNoun === 'dan' ? 'Dan' : 'Graus'}
          options={listNumberOptions(minDegree, maxDegree)}
          value={value.degree}
          onChange={(degree) => onChange({ belt: value.belt, degree })}
        />
      )}
    </Column>
  );
}
