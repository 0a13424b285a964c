import { TABLE_NAMES, type TableName } from '../api/sync';
import type { DeviceStore } from './device-store';
import { PREVIEW_VERSION, type DiaryPreview } from './diary-preview';
import type { QueuedWrite } from './queued-write';
import type { Replica, Tombstone } from './replica';
import { indexById, type DiaryTables } from './tables';

export interface DiaryContent {
  replica: Replica;
  queue: readonly QueuedWrite[];
}

export interface DiaryState extends DiaryContent {
  /** Unique to the commit that stored this content. Null when the store holds none. */
  revision: string | null;
}

/** Everything but the replica's rows. */
export interface DiaryHead extends Omit<DiaryState, 'replica'> {
  cursor: string | null;
  preview?: DiaryPreview;
}

// The number is the format version.
const DIARY_PREFIX = 'diary/1/';
const HEAD_PREFIX = `${DIARY_PREFIX}head/`;
const REVISION_KEY = `${HEAD_PREFIX}revision`;
const CURSOR_KEY = `${HEAD_PREFIX}cursor`;
const PREVIEW_KEY = `${HEAD_PREFIX}preview`;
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

export async function loadDiaryHead(store: DeviceStore): Promise<DiaryHead> {
  const entries = await store.load(HEAD_PREFIX);
  const writes = parseEntries<QueuedWrite>(entries, QUEUE_PREFIX);
  const [preview] = parseEntries<DiaryPreview>(entries, PREVIEW_KEY);
  return {
    revision: entries.get(REVISION_KEY) ?? null,
    cursor: entries.get(CURSOR_KEY) ?? null,
    queue: writes.sort((first, second) => first.sequence - second.sequence),
    preview: preview?.version === PREVIEW_VERSION ? preview : undefined,
  };
}

async function loadRows<Row extends { id: string }>(store: DeviceStore, prefix: string) {
  return indexById(parseEntries<Row[]>(await store.load(prefix), prefix).flat());
}

/** Each table is a separate read, so that the app handles input between their parses. */
async function loadReplica(store: DeviceStore, cursor: string | null): Promise<Replica> {
  const [tombstones, ...tableEntries] = await Promise.all([
    loadRows<Tombstone>(store, TOMBSTONE_PREFIX),
    ...TABLE_NAMES.map(async (table) => [table, await loadRows(store, getTablePrefix(table))]),
  ]);
  return { cursor, tombstones, tables: Object.fromEntries(tableEntries) as DiaryTables };
}

/**
 * Reads only what differs from `known`, and returns `known` itself when nothing does. It makes
 * several reads, so the caller must prevent concurrent commits.
 */
export async function loadDiaryState(store: DeviceStore, known?: DiaryState): Promise<DiaryState> {
  if (known) {
    const storedRevision = (await store.load(REVISION_KEY)).get(REVISION_KEY) ?? null;
    if (storedRevision === known.revision) return known;
  }
  const { revision, cursor, queue } = await loadDiaryHead(store);
  const replica =
    known?.replica.cursor === cursor ? known.replica : await loadReplica(store, cursor);
  return { revision, replica, queue };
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
export function diffDiaryContents(before: DiaryContent, after: DiaryContent): Change[] {
  const changes = [
    ...diffQueue(before.queue, after.queue),
    ...diffRows(TOMBSTONE_PREFIX, before.replica.tombstones, after.replica.tombstones),
    ...TABLE_NAMES.flatMap((table) =>
      diffRows(getTablePrefix(table), before.replica.tables[table], after.replica.tables[table]),
    ),
  ];
  const { cursor } = after.replica;
  if (cursor !== before.replica.cursor) changes.push([CURSOR_KEY, cursor]);
  return changes;
}

export function buildRevisionChange(revision: string | null): Change {
  return [REVISION_KEY, revision];
}

export function buildPreviewChange(preview: DiaryPreview | null): Change {
  return [PREVIEW_KEY, preview && JSON.stringify(preview)];
}
