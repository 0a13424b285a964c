import type { Route } from './route';

export interface CallOptions {
  idempotencyKey?: string;
  /** For bulk operations, which may exceed the default timeout. */
  timeoutMs?: number;
}

/** A route, or just its id where a stored write is replayed. */
export type RouteReference<Input extends object, Reply> = Pick<Route, 'id'> &
  Partial<Route<Input, Reply>>;

export interface DataClient {
  /** Rejects with `ApiError` on a refusal and with `OfflineError` when the server doesn't reply. */
  call<Input extends object, Reply>(
    route: RouteReference<Input, Reply>,
    input: NoInfer<Input>,
    options?: CallOptions,
  ): Promise<Reply>;
}
