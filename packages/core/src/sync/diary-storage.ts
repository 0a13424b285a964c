import { TABLE_NAMES, type RowByTable, type TableName } from '../api/sync';
import type { DeviceStore, StoreChanges } from './device-store';
import type { QueuedWrite } from './queued-write';
import type { Replica, Tombstone } from './replica';
import { createEmptyTables, TableEditor } from './tables';

export interface DiaryState {
  replica: Replica;
  queue: readonly QueuedWrite[];
}

// The number is the format version. "head" is the small part that tells whether the rows changed.
const DIARY_PREFIX = 'diary/1/';
const HEAD_PREFIX = `${DIARY_PREFIX}head/`;
const CURSOR_KEY = `${HEAD_PREFIX}cursor`;
const QUEUE_PREFIX = `${HEAD_PREFIX}queue/`;
const TOMBSTONE_PREFIX = `${DIARY_PREFIX}tombstones/`;

function getTablePrefix(table: TableName): string {
  return `${DIARY_PREFIX}rows/${table}/`;
}

// Rows are stored in 16 buckets per table, since loading one entry per row is far slower.
function getBucket(id: string): string {
  return id.slice(-1);
}

function parseEntries<Value>(entries: ReadonlyMap<string, string>, prefix: string): Value[] {
  return [...entries]
    .filter(([key]) => key.startsWith(prefix))
    .map(([, json]) => JSON.parse(json) as Value);
}

function parseQueue(entries: ReadonlyMap<string, string>): QueuedWrite[] {
  return parseEntries<QueuedWrite>(entries, QUEUE_PREFIX).sort(
    (first, second) => first.sequence - second.sequence,
  );
}

export async function loadDiaryState(store: DeviceStore): Promise<DiaryState> {
  const entries = await store.load(DIARY_PREFIX);
  const editor = new TableEditor(createEmptyTables());
  for (const table of TABLE_NAMES) {
    for (const rows of parseEntries<RowByTable[TableName][]>(entries, getTablePrefix(table))) {
      for (const row of rows) editor.putRow(table, row);
    }
  }
  const tombstones = parseEntries<Tombstone[]>(entries, TOMBSTONE_PREFIX).flat();
  return {
    queue: parseQueue(entries),
    replica: {
      cursor: entries.get(CURSOR_KEY) ?? null,
      tables: editor.tables,
      tombstones: new Map(tombstones.map((tombstone) => [tombstone.id, tombstone])),
    },
  };
}

/** Reads what another tab stored. The rows are read only if their cursor differs from `state`. */
export async function reloadDiaryState(store: DeviceStore, state: DiaryState): Promise<DiaryState> {
  const entries = await store.load(HEAD_PREFIX);
  if ((entries.get(CURSOR_KEY) ?? null) !== state.replica.cursor) return loadDiaryState(store);
  const queue = parseQueue(entries);
  return JSON.stringify(queue) === JSON.stringify(state.queue) ? state : { ...state, queue };
}

type Change = [key: string, value: string | null];

function diffRows(
  prefix: string,
  before: ReadonlyMap<string, object>,
  after: ReadonlyMap<string, object>,
): Change[] {
  if (before === after) return [];
  const rowsByChangedBucket = new Map<string, object[]>();
  for (const id of [...before.keys(), ...after.keys()]) {
    if (before.get(id) !== after.get(id)) rowsByChangedBucket.set(getBucket(id), []);
  }
  for (const [id, row] of after) rowsByChangedBucket.get(getBucket(id))?.push(row);
  return [...rowsByChangedBucket].map(([bucket, rows]) => [
    prefix + bucket,
    rows.length > 0 ? JSON.stringify(rows) : null,
  ]);
}

function diffQueue(before: readonly QueuedWrite[], after: readonly QueuedWrite[]): Change[] {
  const storedWrites = new Set(before);
  const remainingKeys = new Set(after.map(({ key }) => key));
  return [
    ...before
      .filter(({ key }) => !remainingKeys.has(key))
      .map(({ key }): Change => [QUEUE_PREFIX + key, null]),
    ...after
      .filter((write) => !storedWrites.has(write))
      .map((write): Change => [QUEUE_PREFIX + write.key, JSON.stringify(write)]),
  ];
}

/** The store changes that turn `before` into `after`. Rows and writes are compared by identity. */
export function diffDiaryStates(before: DiaryState, after: DiaryState): StoreChanges {
  const changes = new Map([
    ...diffQueue(before.queue, after.queue),
    ...diffRows(TOMBSTONE_PREFIX, before.replica.tombstones, after.replica.tombstones),
    ...TABLE_NAMES.flatMap((table) =>
      diffRows(getTablePrefix(table), before.replica.tables[table], after.replica.tables[table]),
    ),
  ]);
  if (after.replica.cursor !== before.replica.cursor) changes.set(CURSOR_KEY, after.replica.cursor);
  return changes;
}
