import type { Member } from '@diario/core/api/memberships';
import { rosterRoutes, type RosterEntry } from '@diario/core/api/roster';
import { useOnlineAction } from '../../data/use-online-action';

/** Returns a function that asks, then merges. A pending `member` is approved in the same write. */
export function useMergeEntry() {
  const runAction = useOnlineAction();

  return function mergeEntry(entry: Pick<RosterEntry, 'id' | 'displayName'>, member: Member) {
    const confirmation = {
      title: `Juntar ${entry.displayName} à conta de ${member.displayName}?`,
      message: 'As presenças, graduações e aulas passam para a conta. Não dá para desfazer.',
      confirmLabel: member.status === 'pending' ? 'Aprovar e juntar' : 'Juntar',
    };
    return runAction(
      rosterRoutes.merge,
      { id: entry.id, academyId: member.academyId, userId: member.userId },
      { confirmation, successMessage: `O histórico agora é de ${member.displayName}.` },
    );
  };
}
