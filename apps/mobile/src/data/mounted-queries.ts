interface MountedQuery {
  key: string;
  /** False if the query is paused or ignores syncs, and while another screen is on top. */
  isActive: () => boolean;
}

/** Lets a refetch of the queries that nobody sees wait until they are shown again. */
export class MountedQueries {
  private readonly queries = new Set<MountedQuery>();
  private staleKeys = new Set<string>();

  /** Returns the function that removes `query`. */
  addQuery(query: MountedQuery): () => void {
    this.queries.add(query);
    return () => this.queries.delete(query);
  }

  /** Marks as stale, and returns, the keys that only inactive queries use. */
  markInactiveKeysStale(): ReadonlySet<string> {
    this.staleKeys = new Set(Array.from(this.queries, ({ key }) => key));
    for (const { key, isActive } of this.queries) {
      if (isActive()) this.staleKeys.delete(key);
    }
    return this.staleKeys;
  }

  /** Returns whether `key` was stale, in which case the caller must refetch it. */
  takeStaleKey(key: string): boolean {
    return this.staleKeys.delete(key);
  }
}
