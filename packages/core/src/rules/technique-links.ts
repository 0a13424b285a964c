import type { Technique } from '../api/techniques';

export type LinkField = 'followUpIds' | 'counterIds';

/** A link is stored once, in `source[field]`, and shown from both of its ends. */
export interface TechniqueLink {
  field: LinkField;
  source: Technique;
  target: Technique;
}

/** The links to and from `technique`, without those to itself or to a deleted technique. */
export function listTechniqueLinks(
  technique: Technique,
  techniquesById: ReadonlyMap<string, Technique>,
): TechniqueLink[] {
  const links: TechniqueLink[] = [];
  for (const field of ['followUpIds', 'counterIds'] as const) {
    for (const source of techniquesById.values()) {
      if (source[field].includes(technique.id)) links.push({ field, source, target: technique });
    }
    for (const targetId of new Set(technique[field])) {
      const target = techniquesById.get(targetId);
      if (target) links.push({ field, source: technique, target });
    }
  }
  return links.filter(({ source, target }) => source.id !== target.id);
}
