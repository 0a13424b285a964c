import { createForbiddenError } from '@diario/core/api/errors';
import type { Technique } from '@diario/core/api/techniques';
import { definePolicy } from './define-policy';
import { isActiveMember } from './roles';

type WallRequest = Partial<Pick<Technique, 'visibility' | 'academyId'>>;

/** Allows a write to the caller's own technique, unless it names an academy that is not theirs. */
export const allowTechniqueWrite = definePolicy(
  async ({ visibility, academyId }: WallRequest, { db, caller }) => {
    if (visibility === 'private' || !academyId) return;
    if (!(await isActiveMember(db, caller.userId, academyId))) {
      throw createForbiddenError('Você só pode compartilhar no mural da sua academia.');
    }
  },
);
