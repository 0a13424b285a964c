import { ValidationError } from 'yup';
import { formatNumber } from '../rules/format';
import { ApiError } from './errors';
import type { InputSchema } from './route';

/** yup checks every item of a list, even of one that exceeds its schema's maximum. */
const MAX_LIST_LENGTH = 1_000;

/** The part of a yup schema that gives a value's structure. */
interface SchemaShape {
  type?: string;
  fields?: object;
  innerType?: SchemaShape;
}

function createInputError(errors: { path?: string; message: string }[]): ApiError {
  const fields: Record<string, string> = {};
  for (const { path, message } of errors) if (path) fields[path] ??= message;
  const message = `Confira os dados. ${errors[0]?.message}`;
  return new ApiError(422, { code: 'invalid', message, fields });
}

/**
 * Drops undeclared keys and refuses undeclared nesting, both of which can crash yup: it looks keys
 * such as "constructor" up on `Object.prototype`, and calls an object's `toString` to cast it.
 */
function pickDeclaredValue(schema: SchemaShape, value: unknown, path: string): unknown {
  const { type, fields, innerType } = schema;
  if (typeof value !== 'object' || value === null || type === 'mixed') return value;

  if (innerType && Array.isArray(value)) {
    if (value.length > MAX_LIST_LENGTH) {
      const message = `A lista passa de ${formatNumber(MAX_LIST_LENGTH)} itens.`;
      throw createInputError([{ path, message }]);
    }
    return value.map((item, index) => pickDeclaredValue(innerType, item, `${path}[${index}]`));
  }
  if (!fields || Array.isArray(value)) {
    throw createInputError([{ path, message: 'Valor inválido.' }]);
  }

  const declared: Record<string, unknown> = {};
  for (const [name, field] of Object.entries(fields as Record<string, SchemaShape>)) {
    const fieldValue = (value as Record<string, unknown>)[name];
    if (fieldValue === undefined) continue;
    declared[name] = pickDeclaredValue(field, fieldValue, path ? `${path}.${name}` : name);
  }
  return declared;
}

/** Returns the normalized input, or throws a 422 that names each invalid field. */
export function parseInput<Input>(schema: InputSchema<Input>, values: object): Input {
  try {
    return schema.validateSync(pickDeclaredValue(schema, values, ''), { abortEarly: false });
  } catch (error) {
    throw ValidationError.isError(error) ? createInputError(error.inner) : error;
  }
}
