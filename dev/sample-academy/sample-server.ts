import { accountRoutes } from '@diario/core/api/accounts';
import { buildRequest } from '@diario/core/api/http-client';
import { mediaRoutes } from '@diario/core/api/media';
import { profileRoutes } from '@diario/core/api/profile';
import type { Route } from '@diario/core/api/route';
import type { Clock } from '@diario/core/rules/clock';
import { connectDatabase } from '@diario/server/db/connect';
import { createSignIn } from '@diario/server/features/accounts/sign-ins';
import { insertUser } from '@diario/server/features/accounts/users';
import { createServer } from '@diario/server/server';
import type { Services } from '@diario/server/services';
import type { FastifyInstance, InjectOptions } from 'fastify';

/** Calls the real routes as one user, without a network. A refusal throws. */
export class SampleUser {
  constructor(
    readonly id: string,
    private readonly token: string,
    private readonly app: FastifyInstance,
  ) {}

  async callRoute<Input extends object, Reply>(
    route: Route<Input, Reply>,
    input: NoInfer<Input>,
    overrides: Pick<InjectOptions, 'body' | 'headers'> = {},
  ): Promise<Reply> {
    const { method, path, body } = buildRequest(route, input);
    const response = await this.app.inject({
      method,
      url: path,
      body: overrides.body ?? body,
      headers: {
        authorization: `Bearer ${this.token}`,
        'content-type': 'application/json',
        ...overrides.headers,
      },
    });
    if (response.statusCode >= 300) {
      throw new Error(`${route.id} failed with status ${response.statusCode}: ${response.body}`);
    }
    return response.json();
  }

  /** Calls `route` with a new `id`. */
  createItem<Input extends { id: string }, Reply>(
    route: Route<Input, Reply>,
    fields: NoInfer<Omit<Input, 'id'>>,
  ): Promise<Reply> {
    return this.callRoute(route, { ...fields, id: crypto.randomUUID() } as Input);
  }

  async uploadPhoto(techniqueId: string, jpeg: Buffer): Promise<void> {
    const headers = { 'content-type': 'image/jpeg', kind: 'photo', sizeBytes: jpeg.length };
    const input = { techniqueId, id: crypto.randomUUID() };
    await this.callRoute(mediaRoutes.upload, input, { body: jpeg, headers });
  }
}

export type SampleServer = ReturnType<typeof createSampleServer>;

/** A second server on the database and media store of `services`, which follows `clock`. */
export function createSampleServer(services: Services, clock: Clock) {
  const { DATABASE_URL, DATABASE_POOL_SIZE } = services.settings;
  const connection = connectDatabase(DATABASE_URL, DATABASE_POOL_SIZE);
  const { app } = createServer({ ...services, ...connection, clock });
  const signedInUsers: SampleUser[] = [];

  async function signInUser(userId: string): Promise<SampleUser> {
    const { token } = await createSignIn(services, userId);
    const user = new SampleUser(userId, token, app);
    signedInUsers.push(user);
    return user;
  }

  /** The account has no e-mail address, password or Google id, so nobody can sign in to it. */
  async function createUser(displayName: string): Promise<SampleUser> {
    const id = crypto.randomUUID();
    await insertUser(services.db, { id, createdAt: clock.now().toISOString() });
    const user = await signInUser(id);
    await user.callRoute(profileRoutes.save, { displayName, weeklyGoal: 3 });
    return user;
  }

  async function close(): Promise<void> {
    await Promise.all(signedInUsers.map((user) => user.callRoute(accountRoutes.signOut, {})));
    await app.close();
  }

  return { signInUser, createUser, close };
}
