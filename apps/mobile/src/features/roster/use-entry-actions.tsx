import { membershipRoutes } from '@diario/core/api/memberships';
import type { RosterEntry } from '@diario/core/api/roster';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Award from 'lucide-react-native/icons/award';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ComponentType } from 'react';
import { useOnlineAction } from '../../data/use-online-action';
import type { MenuAction } from '../../ui/action-sheet';
import type { MyAcademy } from '../academies/use-my-academies';
import { MergeSheet, RenameSheet, StartingRankSheet, type EntrySheetProps } from './entry-sheets';
import { useRoster } from './use-roster';

interface OpenSheet {
  Component: ComponentType<EntrySheetProps>;
  entryId: string;
}

/** The commands on a roster entry. Render `sheet`, which is the form that a command opened. */
export function useEntryActions(academy: MyAcademy, onRemove?: () => void) {
  const runAction = useOnlineAction();
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const openEntry = useRoster(academy.id).entries.find(({ id }) => id === openSheet?.entryId);

  async function archiveEntry({ id, displayName }: RosterEntry) {
    const successMessage = `${displayName} foi para os arquivados.`;
    if (await runAction(membershipRoutes.update, { id, status: 'removed' }, { successMessage })) {
      onRemove?.();
    }
  }

  function restoreEntry({ id, displayName }: RosterEntry) {
    const successMessage = `${displayName} voltou para a turma.`;
    return runAction(membershipRoutes.update, { id, status: 'active' }, { successMessage });
  }

  function editStartingRank(entry: RosterEntry) {
    setOpenSheet({ Component: StartingRankSheet, entryId: entry.id });
  }

  function listActions(entry: RosterEntry): MenuAction[] {
    return [
      { label: 'Faixa e aulas iniciais', icon: Award, onPress: () => editStartingRank(entry) },
      {
        label: 'Renomear',
        icon: Pencil,
        onPress: () => setOpenSheet({ Component: RenameSheet, entryId: entry.id }),
      },
      {
        label: 'Juntar a uma conta',
        icon: Merge,
        onPress: () => setOpenSheet({ Component: MergeSheet, entryId: entry.id }),
      },
      entry.isArchived
        ? { label: 'Restaurar', icon: ArchiveRestore, onPress: () => restoreEntry(entry) }
        : { label: 'Arquivar', icon: Archive, onPress: () => archiveEntry(entry) },
    ];
  }

  const sheet = openSheet && openEntry && (
    <openSheet.Component
      academy={academy}
      entry={openEntry}
      onClose={() => setOpenSheet(undefined)}
      onRemove={onRemove}
    />
  );
  return { listActions, editStartingRank, sheet };
}
