import { buildNote } from '@diario/core/api/notes';
import { buildTechnique } from '@diario/core/api/techniques';
import { buildNoteInput, buildTechniqueInput, NOW } from './inputs';

const ROW_CONTEXT = { userId: crypto.randomUUID(), savedAt: NOW };

export function buildTechniqueRow(overrides = {}) {
  return buildTechnique(buildTechniqueInput(overrides), ROW_CONTEXT);
}

export function buildNoteRow(techniqueId, overrides = {}) {
  return buildNote(buildNoteInput(techniqueId, overrides), ROW_CONTEXT);
}
