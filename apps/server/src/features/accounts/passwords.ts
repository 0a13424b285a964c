import type { accountRoutes, Credentials } from '@diario/core/api/accounts';
import { ApiError, createRuleError } from '@diario/core/api/errors';
import type { InputOf } from '@diario/core/api/route';
import { hash, hashSync, verify } from '@node-rs/argon2';
import { limitFailures, resetRateLimits } from '../../http/rate-limits';
import type { PublicContext } from '../../http/router';
import { redeemCode, verifyCode } from './codes';
import { isCommonPassword } from './common-passwords';
import { getEmailLimit, listLimits } from './limits';
import { createSignIn } from './sign-ins';
import { findOrInsertUser } from './users';

/** The library's default algorithm is Argon2id; these are OWASP's minimum costs for it. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const DUMMY_PASSWORD_HASH = hashSync(crypto.randomUUID(), ARGON2_OPTIONS);

// Keyboards differ in whether "ã" is one code point or two.
const UNICODE_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM), ARGON2_OPTIONS);
}

/** Costs one Argon2 run even without `passwordHash`, so that its duration reveals no account. */
async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  const isMatch = await verify(
    passwordHash ?? DUMMY_PASSWORD_HASH,
    password.normalize(UNICODE_FORM),
  );
  return isMatch && passwordHash !== null;
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError(401, {
    code: 'invalid_credentials',
    message: 'E-mail ou senha incorretos. Confira e tente de novo.',
  });
}

/** Creates the account or replaces its password, and revokes its other sign-ins. */
export async function setPassword(
  { email, code, password }: InputOf<typeof accountRoutes.setPassword>,
  context: PublicContext,
): Promise<Credentials> {
  if (isCommonPassword(password) || password.toLowerCase() === email) {
    const message = 'Essa senha é muito comum. Escolha outra, como uma frase só sua.';
    throw createRuleError('common_password', message, 'password');
  }
  await verifyCode(context, email, code);
  const passwordHash = await hashPassword(password);

  return context.db.transaction().execute(async (db) => {
    const transaction = { ...context, db };
    await redeemCode(transaction, email, code);
    const { id } = await findOrInsertUser(transaction, { email });
    await db.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await db.deleteFrom('sign_ins').where('userId', '=', id).execute();
    await resetRateLimits(transaction, [getEmailLimit(context, 'wrongPassword', email)]);
    return createSignIn(transaction, id);
  });
}

export function signInWithPassword(
  { email, password }: InputOf<typeof accountRoutes.signInWithPassword>,
  context: PublicContext,
): Promise<Credentials> {
  return limitFailures(context, listLimits(context, 'wrongPassword', email), async () => {
    const user = await context.db
      .selectFrom('users')
      .select('passwordHash')
      .where('email', '=', email)
      .executeTakeFirst();
    const passwordHash = user?.passwordHash ?? null;
    if (!(await verifyPassword(passwordHash, password))) throw createInvalidCredentialsError();

    return context.db.transaction().execute(async (db) => {
      // A password that was replaced during the verification must not yield a sign-in.
      const { id } = await db
        .selectFrom('users')
        .select('id')
        .where((where) => where.and({ email, passwordHash }))
        .forShare()
        .executeTakeFirstOrThrow(() => createInvalidCredentialsError());
      return createSignIn({ ...context, db }, id);
    });
  });
}
