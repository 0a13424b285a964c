import { checkInRoutes } from '../api/check-ins';
import { disciplineRoutes } from '../api/disciplines';
import { gradingRoutes } from '../api/gradings';
import { mediaRoutes } from '../api/media';
import { noteRoutes } from '../api/notes';
import { profileRoutes } from '../api/profile';
import type { QueuedRoute } from '../api/route';
import { TABLE_NAMES, type RowByTable, type TableName } from '../api/sync';
import { techniqueRoutes } from '../api/techniques';
import type { Replica } from './replica';

export interface RecoveryWrite {
  route: QueuedRoute;
  input: object;
}

interface RecoveryRoutes<Row> {
  create: QueuedRoute;
  update: QueuedRoute;
  remove?: QueuedRoute;
  /** Needed where the row is not itself a valid input. */
  toInput?: (row: Row) => object;
}

// Media is absent because the upload queue sends files.
const RECOVERY_ROUTES: { [Table in TableName]?: RecoveryRoutes<RowByTable[Table]> } = {
  profiles: { create: profileRoutes.save, update: profileRoutes.save },
  disciplines: {
    ...disciplineRoutes,
    toInput: (row) => ({
      ...row,
      currentBelt: row.baselineBelt,
      currentDegree: row.baselineDegree,
    }),
  },
  gradings: { ...gradingRoutes, toInput: (row) => ({ ...row, academyId: null }) },
  techniques: techniqueRoutes,
  notes: noteRoutes,
  checkins: { ...checkInRoutes, toInput: (row) => ({ ...row, recordedAt: row.occurredAt }) },
};

function listLostRows<Table extends TableName>(
  table: Table,
  device: Replica['tables'][Table],
  server: Replica,
): RecoveryWrite[] {
  const routes = RECOVERY_ROUTES[table];
  if (!routes) return [];
  return [...device.values()].flatMap((row) => {
    const serverRow = server.tables[table].get(row.id);
    const isLost = serverRow ? serverRow.updatedAt < row.updatedAt : !server.tombstones.has(row.id);
    const route = serverRow ? routes.update : routes.create;
    return isLost ? [{ route, input: routes.toInput?.(row) ?? row }] : [];
  });
}

/** The creates, edits and deletions that `device` has seen and a restored `server` has lost. */
export function listRecoveryWrites(device: Replica, server: Replica): RecoveryWrite[] {
  const deletions = [...device.tombstones.values()].flatMap(({ id, table }): RecoveryWrite[] => {
    const media = table === 'media' && server.tables.media.get(id);
    if (media)
      return [{ route: mediaRoutes.remove, input: { id, techniqueId: media.techniqueId } }];
    const route = RECOVERY_ROUTES[table]?.remove;
    return route && server.tables[table].has(id) ? [{ route, input: { id } }] : [];
  });
  return [
    ...deletions,
    ...TABLE_NAMES.flatMap((table) => listLostRows(table, device.tables[table], server)),
  ];
}
