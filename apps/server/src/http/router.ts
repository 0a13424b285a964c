import { Readable } from 'node:stream';
import { parseRouteId, type Route, type RouteId } from '@diario/core/api/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Policy } from '../access/policy';
import {
  authenticateToken,
  createCallerLoader,
  type Caller,
  type CallerLoader,
} from '../features/accounts/sign-ins';
import {
  ReplayedWriteError,
  runDiaryTransaction,
  type DiaryTransaction,
} from '../features/sync/diary-transaction';
import type { Services } from '../services';
import { JsonText } from './json-text';
import { readBearerToken, readIdempotencyKey, readInput } from './request-input';
import { createUploadLimiter } from './upload-limiter';

export interface PublicContext extends Services {
  now: Date;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface CallerContext extends PublicContext {
  caller: Caller;
}

export type WriteContext = CallerContext & DiaryTransaction;

type Handler<Input, Reply, Context> = (
  input: NoInfer<Input>,
  context: NoInfer<Context>,
) => Promise<NoInfer<Reply | JsonText<Reply>>>;

interface WriteOptions<Input> {
  /** Other users whose diaries the handler may change. Runs before the lock and the policy. */
  listOtherUserIds?: (
    input: NoInfer<Input>,
    context: CallerContext,
  ) => string[] | Promise<string[]>;
}

/** A membership changes under its member's diary lock, so the roles hold while the version does. */
async function refreshCaller(context: WriteContext): Promise<WriteContext> {
  const { caller, diary, request } = context;
  if (diary.firstVersion === caller.diaryVersion + 1) return context;
  return { ...context, caller: await authenticateToken(context, readBearerToken(request)) };
}

/** For handlers that have slow work to do, such as receiving a file, before they take the lock. */
export function runWrite<Result>(
  context: CallerContext,
  write: (context: WriteContext) => Promise<Result>,
  otherUserIds?: string[],
): Promise<Result> {
  const { db, caller, now, request } = context;
  const options = {
    userId: caller.userId,
    now,
    otherUserIds,
    idempotencyKey: readIdempotencyKey(request),
  };
  return runDiaryTransaction(db, options, async (transaction) =>
    write(await refreshCaller({ ...context, ...transaction })),
  );
}

/** A repeated upload must succeed even where its checks, which precede the lock, would now fail. */
async function assertNotReplayed({ db, caller, request }: CallerContext): Promise<void> {
  const idempotencyKey = readIdempotencyKey(request);
  if (!idempotencyKey) return;
  const write = await db
    .selectFrom('diary_writes')
    .select('version')
    .where((where) => where.and({ userId: caller.userId, idempotencyKey, isCancelled: false }))
    .executeTakeFirst();
  if (write) throw new ReplayedWriteError();
}

/** Binds route declarations to handlers, in this order: token, schema, idempotency key, policy. */
export class Router {
  readonly routes = new Map<RouteId, Route>();
  private readonly runUpload = createUploadLimiter();
  /** Requests that arrive together share the statement that checks their tokens. */
  private readonly callerLoader: CallerLoader;

  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {
    this.callerLoader = createCallerLoader(services.db);
  }

  addPublicRoute<Input extends object, Reply>(
    route: Route<Input, Reply>,
    handle: Handler<Input, Reply, PublicContext>,
  ): void {
    this.registerHandler(route, (context) => handle(readInput(route, context.request), context));
  }

  addRoute<Input extends object, Reply, Grant>(
    route: Route<Input, Reply>,
    policy: Policy<NoInfer<Input>, Grant>,
    handle: Handler<Input, Reply, CallerContext & { grant: Grant }>,
  ): void {
    this.registerSignedIn(route, async (input, context) =>
      handle(input, { ...context, grant: await policy.authorize(input, context) }),
    );
  }

  /** The policy and the handler run in one transaction that honours `Idempotency-Key`. */
  addWriteRoute<Input extends object, Reply, Grant>(
    route: Route<Input, Reply>,
    policy: Policy<NoInfer<Input>, Grant>,
    handle: Handler<Input, Reply, WriteContext & { grant: Grant }>,
    { listOtherUserIds }: WriteOptions<Input> = {},
  ): void {
    this.registerSignedIn(route, async (input, callerContext) =>
      runWrite(
        callerContext,
        async (context) =>
          handle(input, { ...context, grant: await policy.authorize(input, context) }),
        await listOtherUserIds?.(input, callerContext),
      ),
    );
  }

  private registerSignedIn<Input extends object>(
    route: Route<Input>,
    handle: (input: Input, context: CallerContext) => Promise<unknown>,
  ): void {
    this.registerHandler(route, async (context) => {
      const token = readBearerToken(context.request);
      const caller = await authenticateToken(context, token, this.callerLoader);
      const input = readInput(route, context.request);
      const runHandler = () => handle(input, { ...context, caller });
      try {
        if (!route.hasFileBody) return await runHandler();
        await assertNotReplayed({ ...context, caller });
        return await this.runUpload(caller.userId, runHandler);
      } catch (error) {
        if (!(error instanceof ReplayedWriteError)) throw error;
        context.reply.code(200);
        return { replayed: true, id: 'id' in input ? input.id : undefined };
      }
    });
  }

  private registerHandler(
    route: Route,
    handle: (context: PublicContext) => Promise<unknown>,
  ): void {
    this.routes.set(route.id, route);
    const { method, path } = parseRouteId(route.id);

    const handler = async (request: FastifyRequest, reply: FastifyReply) => {
      reply.code(route.reply.status).header('cache-control', 'no-store');
      const result = await handle({
        ...this.services,
        now: this.services.clock.now(),
        request,
        reply,
      });
      if (result instanceof Readable) {
        reply.raw.setTimeout(this.services.settings.DOWNLOAD_STALL_TIMEOUT_SEC * 1000);
      }
      if (!(result instanceof JsonText)) return result;
      reply.type('application/json; charset=utf-8');
      return result.text;
    };

    this.app.register((scope, _options, done) => {
      if (route.hasFileBody) {
        // The handler streams `request.raw`, whatever type the client declares.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', (_request, _payload, next) => next(null));
      }
      scope.route({ method, url: path, handler, config: { hasFileBody: route.hasFileBody } });
      done();
    });
  }
}
