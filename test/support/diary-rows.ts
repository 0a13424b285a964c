import { buildCheckIn } from '@diario/core/api/check-ins';
import { buildDiscipline } from '@diario/core/api/disciplines';
import { buildGrading } from '@diario/core/api/gradings';
import { buildNote } from '@diario/core/api/notes';
import { buildTechnique } from '@diario/core/api/techniques';
import {
  buildDisciplineInput,
  buildGradingInput,
  buildNoteInput,
  buildPastCheckInInput,
  buildTechniqueInput,
  NOW,
} from './inputs';

const ROW_CONTEXT = { userId: crypto.randomUUID(), savedAt: NOW };

export function buildCheckInRow(localDate, overrides = {}) {
  return buildCheckIn(buildPastCheckInInput(localDate, overrides), ROW_CONTEXT);
}

export function buildDisciplineRow(overrides = {}) {
  return buildDiscipline(buildDisciplineInput(overrides), ROW_CONTEXT);
}

export function buildGradingRow(belt, date, overrides = {}) {
  return { ...buildGrading(buildGradingInput({ belt, date }), ROW_CONTEXT), ...overrides };
}

export function buildTechniqueRow(overrides = {}) {
  return buildTechnique(buildTechniqueInput(overrides), ROW_CONTEXT);
}

export function buildNoteRow(techniqueId, overrides = {}) {
  return buildNote(buildNoteInput(techniqueId, overrides), ROW_CONTEXT);
}
