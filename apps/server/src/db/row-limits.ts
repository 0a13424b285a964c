import { createRuleError } from '@diario/core/api/errors';
import { formatNumber } from '@diario/core/rules/format';
import { sql, type Expression } from 'kysely';
import type { Database } from './schema';

/** Bounds the lists that are read whole. The key is the error's code, and `unit` ends its message. */
export const ROW_LIMITS = {
  academy_limit: { maxCount: 100, unit: 'academias por conta, contando os pedidos' },
  block_limit: { maxCount: 1_000, unit: 'pessoas bloqueadas' },
  buddy_limit: { maxCount: 500, unit: 'parceiros por conta, contando os pedidos' },
  discipline_limit: { maxCount: 100, unit: 'modalidades por pessoa' },
  grading_limit: { maxCount: 2_000, unit: 'graduações por pessoa' },
  lesson_limit: { maxCount: 200, unit: 'técnicas de aula por dia' },
  member_limit: { maxCount: 10_000, unit: 'pessoas por academia, contando os pedidos' },
  requirement_limit: { maxCount: 1_000, unit: 'faixas com aulas ou meses esperados' },
  session_limit: { maxCount: 1_000, unit: 'aulas por academia' },
};

type LimitCode = keyof typeof ROW_LIMITS;

export function validateRowLimit(code: LimitCode, rowCount: number): void {
  const { maxCount, unit } = ROW_LIMITS[code];
  if (rowCount > maxCount) {
    throw createRuleError(code, `O limite é de ${formatNumber(maxCount)} ${unit}.`);
  }
}

/** Call after the insert, in its transaction, so that a repeated create passes at the limit. */
export async function enforceRowLimit(
  db: Database,
  code: LimitCode,
  rowQuery: Expression<unknown>,
): Promise<void> {
  const { rowCount } = await db
    .selectNoFrom(sql<number>`(select count(*) from (${rowQuery}) limited)`.as('rowCount'))
    .executeTakeFirstOrThrow();
  validateRowLimit(code, rowCount);
}
