import { ApiError } from '@diario/core/api/errors';
import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { getErrorMessage } from './error-message';

/**
 * A form checked by a route's schema. When `save` throws, the values stay, each field that the
 * error names shows its message, and `errorMessage` holds the text to show by the button.
 */
export function useSchemaForm<Values extends FieldValues>(
  schema: { __outputType: Values },
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: NoInfer<Values>) => Promise<unknown>,
) {
  const resolver = yupResolver(schema as AnyObjectSchema) as Resolver<Values>;
  const form = useForm<Values>({ resolver, defaultValues });

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const fields = error instanceof ApiError ? error.fields : undefined;
      for (const [name, message] of Object.entries(fields ?? {}))
        form.setError(name as Path<Values>, { message });
      form.setError('root', { message: getErrorMessage(error) });
    }
  });
  return {
    form,
    submit: () => submit(),
    // A getter, since reading `errors` makes the caller render again at each submit.
    get errorMessage() {
      return form.formState.errors.root?.message;
    },
  };
}
