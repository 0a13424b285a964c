import type { ValidateOptions } from 'yup';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Method and path, such as `PATCH /checkins/:id`. Queued writes store it, so it must be stable. */
export type RouteId = `${Method} /${string}`;

/** The part of a yup object schema that routes use. */
export interface InputSchema<Input> {
  fields: object;
  validateSync(value: unknown, options?: ValidateOptions): Input;
}

interface ReplyDeclaration<Reply> {
  status: number;
  /** Never set: it only carries the reply's type. */
  type?: Reply;
}

/**
 * One declaration serves the form, the queue and the server. The input is a flat object: fields
 * named in the path go there, and the others go in the query (GET, DELETE) or the JSON body.
 */
export interface Route<Input extends object = object, Reply = unknown> {
  id: RouteId;
  schema: InputSchema<Input>;
  reply: ReplyDeclaration<Reply>;
  /** The body is a file, so the input travels in the path and the query. */
  hasFileBody?: boolean;
}

/** A route whose writes can wait in the device's queue. */
export interface QueuedRoute<Input extends object = object, Reply = unknown> extends Route<
  Input,
  Reply
> {
  /** Names the write to the user while it is pending or refused. */
  label: string;
}

export type InputOf<Declared> = Declared extends Route<infer Input> ? Input : never;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export type Empty = Record<string, never>;

export function defineRoute<Input extends object, Reply>(route: Route<Input, Reply>) {
  return route;
}

export function defineQueuedRoute<Input extends object, Reply>(route: QueuedRoute<Input, Reply>) {
  return route;
}

export function defineReply<Reply = Empty>(status = 200): ReplyDeclaration<Reply> {
  return { status };
}

export function parseRouteId(routeId: RouteId): { method: Method; path: string } {
  const [method, path] = routeId.split(' ') as [Method, string];
  return { method, path };
}

export function hasJsonBody(route: Pick<Route, 'id' | 'hasFileBody'>): boolean {
  return !route.hasFileBody && !['GET', 'DELETE'].includes(parseRouteId(route.id).method);
}
