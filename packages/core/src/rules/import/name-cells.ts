import type { Attire } from '../../api/check-ins';
import { findPresetDiscipline, type PresetDiscipline } from '../disciplines';
import { normalizeForSearch } from '../search';
import { normalizeCell } from './cell-text';

const DISCIPLINE_ALIASES: [PresetDiscipline, RegExp][] = [
  ['Jiu-Jitsu', /^(bjj|jj|jiu|jiujitsubrasileiro|brazilianjiujitsu)$/],
  ['Muay Thai', /^(muay|thai|muaitai|muaytai|thaiboxing|boxetailandes)$/],
  ['Karatê', /^carate$/],
  ['Boxe', /^boxing$/],
  ['MMA', /^(mixedmartialarts|artesmarciaismistas)$/],
  ['Taekwondo', /^tkd$/],
];

const ATTIRE_NAMES: [Attire, RegExp][] = [
  ['gi', /^(gi|(com)?(k|qu)imono|com|sim|yes)$/],
  ['nogi', /^(nogi|sem((k|qu)imono)?|nao|no)$/],
];

function matchName<Value>(patterns: [Value, RegExp][], cell: string): Value | undefined {
  const key = normalizeForSearch(normalizeCell(cell));
  return patterns.find(([, pattern]) => pattern.test(key))?.[0];
}

export function findKnownDiscipline(cell: string): PresetDiscipline | undefined {
  return findPresetDiscipline(normalizeCell(cell)) ?? matchName(DISCIPLINE_ALIASES, cell);
}

export function findAttire(cell: string): Attire | undefined {
  return matchName(ATTIRE_NAMES, cell);
}

/** The returned function spells a name as in `ownNames`, else as a preset, else as first seen. */
export function createDisciplineResolver(ownNames: readonly string[]) {
  const spellings = new Map(ownNames.map((name) => [normalizeForSearch(name), name]));
  return (name: string): string => {
    const key = normalizeForSearch(name);
    const spelling = spellings.get(key) ?? findKnownDiscipline(name) ?? name;
    spellings.set(key, spelling);
    return spelling;
  };
}
