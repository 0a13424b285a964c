import { TECHNIQUE_TYPE_LABELS } from '@diario/core/api/techniques';
import type { RepertoireCell } from '@diario/core/rules/repertoire';

export function formatPosition(position: string | null): string {
  return position ?? 'Sem posição';
}

/** "Guarda fechada · Raspagem" */
export function formatCellTitle({ position, type }: RepertoireCell): string {
  return `${formatPosition(position)} · ${TECHNIQUE_TYPE_LABELS[type]}`;
}
