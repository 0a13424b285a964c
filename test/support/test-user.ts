import { createSignIn } from '@diario/server/features/accounts/sign-ins';
import { insertUser } from '@diario/server/features/accounts/users';
import { createApiClient, requireSuccess } from './api-client';

/** A signed-in account, without the cost of mail and password hashing. A null name skips onboarding. */
export async function createTestUser(services, url, displayName = 'Ana Costa') {
  const id = crypto.randomUUID();
  const email = `${crypto.randomUUID()}@example.com`;
  await insertUser(services.db, { id, email, createdAt: services.clock.now().toISOString() });
  const { token, revocationToken } = await createSignIn(services, id);
  const user = { id, email, displayName, token, revocationToken, ...createApiClient(url, token) };
  if (displayName) await requireSuccess(user.put('/profile', { displayName, weeklyGoal: 3 }));
  return user;
}
