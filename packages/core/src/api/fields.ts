import { array, boolean, number, object, setLocale, string } from 'yup';
import { MAX_DEGREE } from '../rules/belt-ladders';
import { isLocalDate } from '../rules/dates';
import { findPresetDiscipline } from '../rules/disciplines';
import { formatCount } from '../rules/format';
import { MAX_DURATION_MIN, MAX_LENGTH, MIN_DURATION_MIN } from '../rules/limits';
import { deduplicateNames } from '../rules/search';

const REQUIRED = 'Preencha este campo.';
const INVALID = 'Valor inválido.';

function formatMaxLength({ max }: { max: number }): string {
  return `Use no máximo ${formatCount(max, 'caractere')}.`;
}

// yup reads its locale when a schema is built, so schemas are built from this module's fields.
setLocale({
  mixed: {
    default: INVALID,
    required: REQUIRED,
    defined: REQUIRED,
    notNull: REQUIRED,
    oneOf: 'Escolha uma das opções.',
    notType: INVALID,
  },
  string: {
    length: ({ length }) => `Use ${formatCount(length, 'caractere')}.`,
    min: ({ min }) => `Use pelo menos ${formatCount(min, 'caractere')}.`,
    max: formatMaxLength,
    matches: INVALID,
    email: 'Digite um e-mail válido.',
  },
  number: {
    min: 'O mínimo é ${min}.',
    max: 'O máximo é ${max}.',
    integer: 'Use um número inteiro.',
  },
  array: { min: 'Escolha pelo menos ${min}.', max: 'Escolha no máximo ${max}.' },
});

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP_PATTERN = /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

/** Wraps `convert` as a yup transform, which also receives values of the wrong type. */
export function transformString(convert: (text: string) => string | null) {
  return (value: unknown) => (typeof value === 'string' ? convert(value) : value);
}

/** Removes what PostgreSQL cannot store: NUL and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '').trim();
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return (
    text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength)
  );
}

function isTimestamp(text: string): boolean {
  return (
    TIMESTAMP_PATTERN.test(text) &&
    isLocalDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

export function defineText(maxLength: number) {
  return string()
    .transform(transformString(sanitizeText))
    .test({
      name: 'max',
      params: { max: maxLength },
      message: formatMaxLength,
      test: (text) => isWithinLength(text ?? '', maxLength),
    });
}

/** Blank text becomes null. */
export function defineOptionalText(maxLength: number) {
  return defineText(maxLength)
    .transform(transformString((text) => text || null))
    .nullable();
}

export function defineInteger(min: number, max: number) {
  return number().typeError('Digite um número.').integer().min(min).max(max);
}

export function defineEnum<Value extends string>(values: readonly Value[]) {
  return string<Value>().oneOf(values);
}

export const booleanField = boolean();

export const idField = string()
  .transform(transformString((text) => text.toLowerCase()))
  .matches(UUID_PATTERN, 'Identificador inválido.');

export const nameField = defineText(MAX_LENGTH.name);

/** A list in which spellings of the same name count once. */
export function defineNameList(itemField: typeof nameField, maxCount: number) {
  return array(itemField.required())
    .transform((names: unknown) =>
      Array.isArray(names) && names.every((name) => typeof name === 'string')
        ? deduplicateNames(names)
        : names,
    )
    .max(maxCount);
}

export const disciplineField = nameField.transform(
  transformString((name) => findPresetDiscipline(name) ?? name),
);

export const beltField = nameField.required('Informe a graduação.');

export const degreeField = defineInteger(0, MAX_DEGREE);

export const durationField = defineInteger(MIN_DURATION_MIN, MAX_DURATION_MIN);

export const localDateField = string().test(
  'date',
  'Data inválida.',
  (text) => typeof text !== 'string' || isLocalDate(text),
);

export const timeOfDayField = string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Horário inválido.');

/** Accepts any UTC offset and yields a `Timestamp`. */
export const timestampField = string()
  .transform(transformString((text) => (isTimestamp(text) ? new Date(text).toISOString() : text)))
  .test(
    'timestamp',
    'Data e hora inválidas.',
    (text) => typeof text !== 'string' || isTimestamp(text),
  );

function isTimeZone(timeZone: string | undefined): boolean {
  try {
    new Intl.DateTimeFormat('pt-BR', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneField = nameField.test('timeZone', 'Fuso horário inválido.', isTimeZone);

export type Visibility = 'private' | 'academy';

export const visibilityField = defineEnum<Visibility>(['private', 'academy']);

export const emptySchema = object({});

export const idSchema = object({ id: idField.required() });

export const academyIdSchema = object({ academyId: idField.required() });
