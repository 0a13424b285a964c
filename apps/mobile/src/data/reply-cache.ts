import type { Timestamp } from '@diario/core/rules/dates';
import type { DeviceStore } from '@diario/core/sync/device-store';

/** Signing out deletes every store key under this prefix. */
export const DISPOSABLE_PREFIX = 'disposable/';

const REPLY_PREFIX = `${DISPOSABLE_PREFIX}replies/`;
const MAX_REPLY_COUNT = 200;

export interface CachedReply<Reply> {
  /** When the request started. First in the JSON, so that stored entries sort by age. */
  requestedAt: Timestamp;
  reply: Reply;
}

/** The last reply to each query, kept on the device for offline use. */
export class ReplyCache {
  private requestCount = 0;
  /** By query key, the index of the request whose reply is stored. */
  private readonly requestIndexes = new Map<string, number>();

  static async open(store: DeviceStore): Promise<ReplyCache> {
    return new ReplyCache(store, await store.load(REPLY_PREFIX));
  }

  private constructor(
    private readonly store: DeviceStore,
    private readonly entries: Map<string, string>,
  ) {}

  /** Stores the reply to `sendRequest`. If a later request was answered first, returns that reply. */
  async fetchReply<Reply>(
    queryKey: string,
    sendRequest: () => Promise<CachedReply<Reply>>,
  ): Promise<CachedReply<Reply>> {
    const requestIndex = this.requestCount++;
    const cached = await sendRequest();
    if (requestIndex < (this.requestIndexes.get(queryKey) ?? 0)) {
      return this.readReply<Reply>(queryKey) ?? cached;
    }
    this.requestIndexes.set(queryKey, requestIndex);
    this.writeReply(queryKey, cached);
    return cached;
  }

  readReply<Reply>(queryKey: string): CachedReply<Reply> | undefined {
    const json = this.entries.get(REPLY_PREFIX + queryKey);
    return json ? (JSON.parse(json) as CachedReply<Reply>) : undefined;
  }

  writeReply(queryKey: string, { requestedAt, reply }: CachedReply<unknown>): void {
    this.setEntry(REPLY_PREFIX + queryKey, JSON.stringify({ requestedAt, reply }));
    if (this.entries.size <= MAX_REPLY_COUNT) return;
    const newestFirst = [...this.entries].sort(([, first], [, second]) =>
      first < second ? 1 : -1,
    );
    for (const [key] of newestFirst.slice(MAX_REPLY_COUNT)) this.setEntry(key, null);
  }

  deleteReply(queryKey: string): void {
    this.setEntry(REPLY_PREFIX + queryKey, null);
  }

  private setEntry(key: string, json: string | null): void {
    if (json === null) this.entries.delete(key);
    else this.entries.set(key, json);
    // A failed commit loses only the offline copy of data that the server has.
    this.store.commit(new Map([[key, json]])).catch(() => undefined);
  }
}
