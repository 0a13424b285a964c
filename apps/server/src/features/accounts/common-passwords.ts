import { dictionary } from '@zxcvbn-ts/language-common';

/** Common in Brazil or obvious for this app, and absent from the zxcvbn list. */
const LOCAL_PASSWORDS = [
  '123mudar',
  'brasil123',
  'corinthians',
  'diariodetreino',
  'faixapreta',
  'jiujitsu123',
  'minhasenha',
  'mudar123',
  'senha1234',
  'senha12345',
  'senha123456',
  'senha@123',
];

const COMMON_PASSWORDS = new Set([...dictionary['passwords-common'], ...LOCAL_PASSWORDS]);

// The zxcvbn list omits most repeats and sequences, which that library finds by pattern.
const REPEAT_PATTERN = /^(.{1,4})\1+$/su;
const SEQUENCES = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

export function isCommonPassword(password: string): boolean {
  const lowercase = password.toLowerCase();
  return (
    COMMON_PASSWORDS.has(lowercase) ||
    REPEAT_PATTERN.test(lowercase) ||
    SEQUENCES.some((sequence) => sequence.includes(lowercase))
  );
}
