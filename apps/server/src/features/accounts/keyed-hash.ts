import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Services } from '../../services';

/** Codes and addresses are few enough to enumerate, so a hash without a key would not hide them. */
export function computeKeyedHash(
  { settings }: Services,
  purpose: 'code' | 'email' | 'ip' | 'grading',
  value: string,
): string {
  return createHmac('sha256', settings.JWT_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

/** Compares in constant time, so that the duration reveals no prefix of `expected`. */
export function isSameSignature(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
