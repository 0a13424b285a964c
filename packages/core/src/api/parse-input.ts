import { ValidationError } from 'yup';
import { ApiError } from './errors';
import type { InputSchema } from './route';

/** Returns the normalized input, or throws a 422 that names each invalid field. */
export function parseInput<Input>(schema: InputSchema<Input>, values: object): Input {
  // yup would look an unknown key such as "constructor" up on Object.prototype and crash.
  const knownEntries = Object.entries(values).filter(
    ([name, value]) => Object.hasOwn(schema.fields, name) && value !== undefined,
  );
  try {
    return schema.validateSync(Object.fromEntries(knownEntries), {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner) if (path) fields[path] ??= message;
    throw new ApiError(422, {
      code: 'invalid',
      message: `Confira os dados. ${error.errors[0]}`,
      fields,
    });
  }
}
