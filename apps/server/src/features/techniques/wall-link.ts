import { createRuleError } from '@diario/core/api/errors';
import type { Technique } from '@diario/core/api/techniques';

/** The academy whose wall shows the technique: null exactly when it is private. */
export function resolveWallAcademyId({ visibility, academyId }: Technique): string | null {
  if (visibility === 'private') return null;
  if (!academyId) {
    throw createRuleError('academy_required', 'Escolha a academia do mural.', 'academyId');
  }
  return academyId;
}
