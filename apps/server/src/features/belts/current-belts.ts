import { deriveCurrentBelt } from '@diario/core/rules/belts';
import { isSameName } from '@diario/core/rules/search';
import { validateRowLimit } from '../../db/row-limits';
import type { LockedDiary } from '../sync/locked-diary';

export async function findDisciplineByName(diary: LockedDiary, name: string) {
  return (await diary.listRows('disciplines')).find((row) => isSameName(row.discipline, name));
}

/** Call after any change to a diary's gradings or disciplines. Throws when either is over its limit. */
export async function recomputeCurrentBelts(diary: LockedDiary): Promise<void> {
  const gradings = await diary.listRows('gradings');
  const disciplines = await diary.listRows('disciplines');
  validateRowLimit('grading_limit', gradings.length);
  validateRowLimit('discipline_limit', disciplines.length);

  for (const row of disciplines) {
    const current = deriveCurrentBelt(row, gradings);
    if (current.currentBelt !== row.currentBelt || current.currentDegree !== row.currentDegree) {
      await diary.updateRow('disciplines', row.id, current);
    }
  }
}
