import { isSameName, normalizeForSearch } from './search';

export const DISCIPLINES = [
  'Jiu-Jitsu',
  'Muay Thai',
  'Judô',
  'Karatê',
  'Boxe',
  'MMA',
  'Taekwondo',
  'Kickboxing',
  'Capoeira',
  'Luta Livre',
  'Wrestling',
  'Krav Maga',
] as const;

export type PresetDiscipline = (typeof DISCIPLINES)[number];

const DISCIPLINES_BY_KEY = new Map(DISCIPLINES.map((name) => [normalizeForSearch(name), name]));

/** "jiu jitsu" gives "Jiu-Jitsu"; a name outside the fixed list gives undefined. */
export function findPresetDiscipline(name: string): PresetDiscipline | undefined {
  return DISCIPLINES_BY_KEY.get(normalizeForSearch(name));
}

/** Compares each distinct spelling once, since a diary repeats a few names thousands of times. */
export function filterByDiscipline<Row extends { discipline: string }>(
  rows: readonly Row[],
  discipline: string,
): Row[] {
  const matchesBySpelling = new Map<string, boolean>();
  return rows.filter(({ discipline: spelling }) => {
    let isMatch = matchesBySpelling.get(spelling);
    if (isMatch === undefined) {
      isMatch = isSameName(spelling, discipline);
      matchesBySpelling.set(spelling, isMatch);
    }
    return isMatch;
  });
}
