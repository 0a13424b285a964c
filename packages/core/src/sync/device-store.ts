import { UserFacingError } from '../api/errors';

/** A null value deletes the key. */
export type StoreChanges = ReadonlyMap<string, string | null>;

/** One account's durable key-value storage on the device. */
export interface DeviceStore {
  /** The entries whose key starts with `prefix`, read in one snapshot. */
  load(prefix: string): Promise<Map<string, string>>;
  /** Applies all changes or none, and resolves once they are durable. */
  commit(changes: StoreChanges): Promise<void>;
  /** Deletes the entries whose key starts with `prefix`. */
  clear(prefix: string): Promise<void>;
}

/** Coordinates the browser tabs that share one store. Phones run one instance and have none. */
export interface TabCoordinator {
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Notifies the other tabs' listeners, never this tab's. */
  broadcast(topic: string): void;
  subscribe(topic: string, listener: () => void): () => void;
}

export class StorageError extends UserFacingError {
  override readonly name = 'StorageError';

  constructor(options?: ErrorOptions) {
    super('Não foi possível salvar neste aparelho. Libere espaço e tente de novo.', options);
  }
}
