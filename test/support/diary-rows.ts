import { buildCheckIn } from '@diario/core/api/check-ins';
import { buildDiscipline } from '@diario/core/api/disciplines';
import { buildGrading } from '@diario/core/api/gradings';
import { buildDisciplineInput, buildGradingInput, buildPastCheckInInput, NOW } from './inputs';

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
