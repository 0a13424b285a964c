import type { Profile } from '@diario/core/api/profile';
import type { RowByTable, TableName } from '@diario/core/api/sync';
import type { DiaryView, SyncState } from '@diario/core/sync/diary-view';
import type { DiaryTables } from '@diario/core/sync/tables';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from './contexts';

/** `select` must return a primitive or a value that the view holds, never a new object. */
export function useDiary<Selected>(select: (view: DiaryView) => Selected): Selected {
  const { view } = useAccount().diary;
  return useSyncExternalStore(view.subscribe, () => select(view.getValue()));
}

/** False just after startup, while the view holds only Home's rows. Other screens must wait. */
export function useIsDiaryLoaded(): boolean {
  return useDiary((view) => !view.isPreview);
}

export function useTable<Table extends TableName>(table: Table): DiaryTables[Table] {
  return useDiary((view) => view.tables[table]);
}

/** The rows of `table`, in no particular order. */
export function useRows<Table extends TableName>(table: Table): readonly RowByTable[Table][] {
  const rowsById = useTable(table);
  return useMemo(() => [...rowsById.values()], [rowsById]);
}

export function useRow<Table extends TableName>(
  table: Table,
  id: string | undefined,
): RowByTable[Table] | undefined {
  const rowsById = useTable(table);
  return id ? rowsById.get(id) : undefined;
}

/** Undefined before onboarding. */
export function useProfile(): Profile | undefined {
  return useRow('profiles', useAccount().userId);
}

export function useSyncState(rowId: string): SyncState {
  return useDiary((view) => view.syncStates.get(rowId) ?? 'synced');
}
