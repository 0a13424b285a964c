import { TECHNIQUE_TYPE_LABELS, type Technique } from '../api/techniques';

type Classification = Pick<Technique, 'discipline' | 'type' | 'position'>;

/** "other" is the type of a technique that was never classified, so it is left out. */
function listClassifiers({ type, position }: Classification): string[] {
  return [type === 'other' ? null : TECHNIQUE_TYPE_LABELS[type], position].filter(
    (classifier) => classifier !== null,
  );
}

/** "Finalização · Guarda fechada", or the discipline when the technique has neither. */
export function formatTechniqueSubtitle(technique: Classification): string {
  return listClassifiers(technique).join(' · ') || technique.discipline;
}

/** "Jiu-Jitsu · Finalização · Guarda fechada" */
export function formatTechniqueClassification(technique: Classification): string {
  return [technique.discipline, ...listClassifiers(technique)].join(' · ');
}

/** The text for the system share sheet. Notes are private, so it takes none. */
export function formatTechniqueSummary(technique: Technique): string {
  const heading = `${technique.name}\n${formatTechniqueClassification(technique)}`;
  const tags = technique.tags.length > 0 ? `Tags: ${technique.tags.join(', ')}` : null;
  return [heading, technique.description, tags].filter(Boolean).join('\n\n');
}
