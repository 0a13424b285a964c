import { createApiClient, requireSuccess } from './api-client';

export const PASSWORD = 'raspagem da meia-guarda';

export function createEmail(domain = 'example.com') {
  return `${crypto.randomUUID()}@${domain}`;
}

export function readMailedCode(server, email) {
  return server.mails.findLast((mail) => mail.to === email)?.text.match(/\d{8}/)[0];
}

export async function requestCode(server, email) {
  await requireSuccess(server.anonymous.post('/auth/code', { email }));
  return readMailedCode(server, email);
}

/** Creates the account, or replaces its password, through the public routes. */
export async function signUp(server, { email = createEmail(), password = PASSWORD } = {}) {
  const code = await requestCode(server, email);
  const { token, revocationToken, userId } = await requireSuccess(
    server.anonymous.post('/auth/password', { email, code, password }),
  );
  const client = createApiClient(server.url, token);
  return { id: userId, email, password, code, token, revocationToken, ...client };
}

/** Rate limits follow the system clock, so a test ages their rows instead. */
export async function ageRateLimits(server, durationMs) {
  await server.services.pool.query('update rate_limits set expire = expire - $1', [durationMs]);
}

/** Sends `requestCount` requests at once, and returns the number of replies by status. */
export async function countParallelStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const countsByStatus = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}
