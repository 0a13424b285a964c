import { isNameVariant } from '@diario/core/rules/people';
import { expect, test } from 'vitest';

test.each([
  ['João Melo', 'JOAO MELO', true],
  ['Ana Paula Costa', 'Ana Costa', true],
  ['Ana', 'Ana Costa', true],
  ['Ana Lima', 'Ana Costa', false],
  ['Ana Costa', 'Mariana Costa', false],
])('isNameVariant(%j, %j) is %s', (first, second, expected) => {
  expect(isNameVariant(first, second)).toBe(expected);
});
