import type { Attire } from '../../api/check-ins';
import { findPresetDiscipline, type PresetDiscipline } from '../disciplines';
import { includesName, normalizeForSearch } from '../search';
import { normalizeCell } from './cell-text';

const JIU_JITSU = '(bjj|jj|jiu|(brazilian)?jiujitsu(brasileiro)?)';
const GI = '(gi|(com)?(k|qu)imono)';
const NO_GI = '(nogi|sem(k|qu)imono)';

const BARE_ATTIRE = new RegExp(`^(${GI}|${NO_GI})$`);

const DISCIPLINE_ALIASES: [PresetDiscipline, RegExp][] = [
  ['Jiu-Jitsu', new RegExp(`^${JIU_JITSU}$`)],
  ['Jiu-Jitsu', new RegExp(`^${JIU_JITSU}?(${GI}|${NO_GI})$`)],
  ['Muay Thai', /^(muay|thai|muaitai|muaytai|thaiboxing|boxetailandes)$/],
  ['Karatê', /^carate$/],
  ['Boxe', /^boxing$/],
  ['MMA', /^(mixedmartialarts|artesmarciaismistas)$/],
  ['Taekwondo', /^tkd$/],
];

const ATTIRE_NAMES: [Attire, RegExp][] = [
  ['gi', new RegExp(`^(${JIU_JITSU}?${GI}|com|sim|yes)$`)],
  ['nogi', new RegExp(`^(${JIU_JITSU}?${NO_GI}|sem|nao|no)$`)],
];

function buildNameKey(cell: string): string {
  return normalizeForSearch(normalizeCell(cell)).replace(/[().]/g, '');
}

function matchName<Value>(patterns: [Value, RegExp][], key: string): Value | undefined {
  return patterns.find(([, pattern]) => pattern.test(key))?.[0];
}

export function findKnownDiscipline(cell: string): PresetDiscipline | undefined {
  const key = buildNameKey(cell);
  return findPresetDiscipline(key) ?? matchName(DISCIPLINE_ALIASES, key);
}

/** "Boxe" for a sheet named "Boxe 2026" or "Treinos de Boxe". */
export function findSheetDiscipline(
  sheetName: string,
  ownDisciplines: readonly string[],
): string | undefined {
  const name = sheetName.replace(/^(treinos?|aulas?)( de)? |[ _-]{0,3}\d{2,4}$/gi, '');
  return findKnownDiscipline(name) || includesName(ownDisciplines, name) ? name : undefined;
}

export function findAttire(cell: string): Attire | undefined {
  return cell ? matchName(ATTIRE_NAMES, buildNameKey(cell)) : undefined;
}

/** True for "No-Gi" and "Com kimono", and false for a bare "Sim", which needs its column's title. */
export function isAttireName(cell: string): boolean {
  return Boolean(findAttire(cell) && findKnownDiscipline(cell));
}

/** True for "No-Gi", and false for "Jiu-Jitsu No-Gi". */
export function isBareAttire(cell: string): boolean {
  return BARE_ATTIRE.test(buildNameKey(cell));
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
