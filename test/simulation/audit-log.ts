/** What the users did and saw, and what the server committed. The invariants read it at the end. */
export class AuditLog {
  /** In order. A save has no `write` if the app was killed first or merged it into a create. */
  saves = [];
  replicas = new Set();
  loadedViews = [];
  /** Every entry of a device's store, at each start of the app. */
  storeSnapshots = [];
  /** Leaves out the requests that the user had sent again after a refusal. */
  committedKeys = new Set();
  refusedWritesByKey = new Map();
  private readonly writesByKey = new Map();
  private readonly writesByIdentity = new Map();

  constructor(readonly model) {}

  getWrite(key) {
    return this.writesByKey.get(key);
  }

  listWrites() {
    return [...new Set(this.writesByIdentity.values())];
  }

  /** `storeWrite` resolves with the key once the app tells the user that `input` is saved. */
  async recordSave(device, routeId, input, storeWrite) {
    const save = { device, routeId, input, isConfirmed: false };
    this.saves.push(save);
    const key = await storeWrite();
    return Object.assign(save, { key, write: this.getWrite(key), isConfirmed: true });
  }

  recordCommit(commit) {
    if (!commit.isRetry) this.committedKeys.add(commit.key);
    this.getWrite(commit.key).commits.push({ ...commit, index: this.model.states.length });
    this.model.applyWrite(commit);
  }

  observeView(device, view) {
    const { replica, queue, refusedWrites, isPreview } = view;
    if (!isPreview) this.loadedViews.push({ device, view });
    const hasReplica = replica.cursor && !isPreview;
    if (hasReplica && device.user.id === this.model.userId) this.replicas.add(replica.tables);
    for (const { key, routeId, input, savedAt, sequence } of queue) {
      // A write keeps its identity when its key is replaced, and its key when it is moved.
      const identity = [device.name, routeId, input.id, savedAt, sequence].join();
      const knownWrite = this.writesByKey.get(key) ?? this.writesByIdentity.get(identity);
      const write = knownWrite ?? { device, routeId, rowId: input.id, commits: [] };
      this.writesByIdentity.set(identity, write);
      this.writesByKey.set(key, write);
    }
    for (const { write, dependents } of refusedWrites) {
      this.refusedWritesByKey.set(write.key, write);
      for (const { key } of [write, ...dependents]) this.getWrite(key).wasBlocked = true;
    }
  }
}
