import { TECHNIQUE_TYPES, type Technique, type TechniqueType } from '../api/techniques';
import { filterByDiscipline } from './disciplines';
import { getArtPreset } from './positions';
import { deduplicateNames, normalizeForSearch } from './search';
import { listUsedPositions } from './technique-names';

export interface RepertoireCell {
  position: string | null;
  type: TechniqueType;
  techniques: Technique[];
}

interface RepertoireRow {
  /** Null for the row of techniques that have no position. */
  position: string | null;
  /** One for each of the repertoire's `types`. */
  cells: RepertoireCell[];
}

export interface Repertoire {
  types: TechniqueType[];
  rows: RepertoireRow[];
  techniqueCount: number;
}

/** The art's own positions and types come first, even when empty; then any others in use. */
export function buildRepertoire(library: readonly Technique[], discipline: string): Repertoire {
  const techniques = filterByDiscipline(library, discipline);
  const preset = getArtPreset(discipline);

  const usedTypes = TECHNIQUE_TYPES.filter((type) => techniques.some((row) => row.type === type));
  const types = [...new Set([...preset.types, ...usedTypes])];
  const positions: (string | null)[] = deduplicateNames([
    ...preset.positions,
    ...listUsedPositions(techniques),
  ]);
  if (techniques.some((technique) => technique.position === null)) positions.push(null);

  const rows = positions.map((position): RepertoireRow => ({
    position,
    cells: types.map((type) => ({ position, type, techniques: [] })),
  }));
  const rowsByKey = new Map(rows.map((row) => [getPositionKey(row), row]));
  for (const technique of techniques) {
    const row = rowsByKey.get(getPositionKey(technique));
    row?.cells[types.indexOf(technique.type)]?.techniques.push(technique);
  }
  return { types, rows, techniqueCount: techniques.length };
}

function getPositionKey({ position }: { position: string | null }): string | null {
  return position === null ? null : normalizeForSearch(position);
}
