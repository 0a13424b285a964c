import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MIN } from '@diario/core/api/accounts';
import { createRuleError } from '@diario/core/api/errors';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { createUnavailableError } from '../../http/errors';
import { consumeRateLimits, limitFailures, refundRateLimits } from '../../http/rate-limits';
import type { PublicContext } from '../../http/router';
import type { Services } from '../../services';
import { computeKeyedHash } from './keyed-hash';
import { listLimits } from './limits';

const MAX_ATTEMPTS_PER_CODE = 5;

function createInvalidCodeError() {
  const message =
    'Código incorreto ou vencido. Confira o e-mail mais recente ou peça outro código.';
  return createRuleError('invalid_code', message, 'code');
}

function computeCodeHashes(services: Services, email: string, code: string) {
  return {
    emailHash: computeKeyedHash(services, 'email', email),
    codeHash: computeKeyedHash(services, 'code', `${email}:${code}`),
  };
}

async function mailCode({ mailer, request }: PublicContext, email: string, code: string) {
  const paragraphs = [
    `Seu código é ${code}`,
    `Digite-o no Diário de Treino para criar sua conta ou trocar sua senha. Ele vale por ${CODE_LIFETIME_MIN} minutos. Não o passe a ninguém.`,
    'Se você não pediu este código, ignore esta mensagem.',
  ];
  try {
    await mailer.sendMail({
      to: email,
      subject: 'Seu código do Diário de Treino',
      text: paragraphs.join('\n\n'),
    });
  } catch (error) {
    // The error's message can quote the recipient, so only its codes are logged.
    const smtpError = error as { code?: string; responseCode?: number };
    request.log.error(
      { code: smtpError.code, responseCode: smtpError.responseCode },
      'SMTP failed',
    );
    throw createUnavailableError(
      'Não foi possível enviar o e-mail. Confira o endereço e tente de novo em instantes.',
    );
  }
}

/** Never reads `users`, so neither its reply nor its duration depends on an account existing. */
export async function sendCode(context: PublicContext, email: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = {
    ...computeCodeHashes(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(context.now.getTime() + CODE_LIFETIME_MIN * MINUTE_MS).toISOString(),
  };
  const limits = listLimits(context, 'codeRequest', email);
  const uses = await consumeRateLimits(context, limits);
  try {
    // Mailing comes first, so that a failure leaves the previous code valid.
    await mailCode(context, email, code);
    await context.db
      .insertInto('email_codes')
      .values(row)
      .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
      .execute();
  } catch (error) {
    await refundRateLimits(context, uses);
    throw error;
  }
}

/** Counts one attempt, and throws unless `code` is the address's current code. */
export function verifyCode(context: PublicContext, email: string, code: string): Promise<void> {
  const { emailHash, codeHash } = computeCodeHashes(context, email, code);
  return limitFailures(context, listLimits(context, 'wrongCode', email), async () => {
    const stored = await context.db
      .updateTable('email_codes')
      .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
      .where('emailHash', '=', emailHash)
      .where('expiresAt', '>', context.now.toISOString())
      .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
      .returning('codeHash')
      .executeTakeFirst();
    if (stored?.codeHash !== codeHash) throw createInvalidCodeError();
  });
}

/** Deletes a verified code, and throws if a parallel request has already used it. */
export async function redeemCode(services: Services, email: string, code: string): Promise<void> {
  await services.db
    .deleteFrom('email_codes')
    .where((where) => where.and(computeCodeHashes(services, email, code)))
    .returning('emailHash')
    .executeTakeFirstOrThrow(() => createInvalidCodeError());
}

export async function deleteCode(services: Services, email: string): Promise<void> {
  const emailHash = computeKeyedHash(services, 'email', email);
  await services.db.deleteFrom('email_codes').where('emailHash', '=', emailHash).execute();
}

export async function deleteExpiredCodes({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('email_codes').where('expiresAt', '<=', clock.now().toISOString()).execute();
}
