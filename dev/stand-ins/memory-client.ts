import type { CallOptions, DataClient } from '@diario/core/api/data-client';
import { createDeletedError, createNotFoundError } from '@diario/core/api/errors';
import { parseRouteId, type RouteId } from '@diario/core/api/route';
import { mapTables, syncRoutes, TABLE_NAMES, type PullPage } from '@diario/core/api/sync';
import type { Clock } from '@diario/core/rules/clock';
import { applyWrites } from '@diario/core/sync/effects';
import { getTargetId } from '@diario/core/sync/queued-write';
import { createTables, type DiaryTables } from '@diario/core/sync/tables';

/** Sample replies for the routes outside the diary. */
type SampleReplies = Partial<Record<RouteId, (input: never) => unknown>>;

/** A `DataClient` that keeps one diary in memory, through the effects that the device applies. */
export function createMemoryClient(
  userId: string,
  clock: Clock,
  sampleReplies: SampleReplies = {},
): DataClient {
  // A cursor is an index into this list.
  const history: { before: DiaryTables; idempotencyKey?: string }[] = [];
  let tables = createTables();

  function pullChanges(cursor: number): PullPage {
    const writes = history.slice(cursor);
    const before = writes[0]?.before ?? tables;
    const rows = mapTables((table) =>
      [...tables[table].values()].filter((row) => row !== before[table].get(row.id)),
    );
    const deleted = mapTables((table) => {
      const knownIds = new Set(writes.flatMap((write) => [...write.before[table].keys()]));
      return [...knownIds].filter((id) => !tables[table].has(id));
    });
    const applied = writes.flatMap((write) => write.idempotencyKey ?? []);
    return {
      cursor: String(history.length),
      more: false,
      reset: false,
      rows: rows as PullPage['rows'],
      deleted,
      applied,
    };
  }

  function applyWrite(routeId: RouteId, input: object, idempotencyKey?: string): object {
    if (idempotencyKey && history.some((write) => write.idempotencyKey === idempotencyKey))
      return {};
    const targetId = getTargetId({ input }) ?? userId;
    const findRow = (source: DiaryTables) =>
      TABLE_NAMES.map((table) => source[table].get(targetId)).find(Boolean);
    const isDeleted = !findRow(tables) && history.some((write) => findRow(write.before));
    if (isDeleted && parseRouteId(routeId).method !== 'DELETE') throw createDeletedError();

    history.push({ before: tables, idempotencyKey });
    tables = applyWrites(tables, [{ routeId, input, savedAt: clock.now().toISOString() }], userId);
    return findRow(tables) ?? {};
  }

  async function call(
    { id }: { id: RouteId },
    input: { cursor?: string },
    options: CallOptions = {},
  ) {
    if (sampleReplies[id]) return sampleReplies[id](input as never);
    if (id === syncRoutes.pull.id) return pullChanges(Number(input.cursor ?? 0));
    if (parseRouteId(id).method === 'GET') throw createNotFoundError();
    return applyWrite(id, input, options.idempotencyKey);
  }

  return { call } as DataClient;
}
