import { type FieldErrors, type FieldValues, type Resolver, set } from 'react-hook-form';

import type { FormSchema } from '../../domain/fieldSchemas';

/** Validates a form with `schema`. `@hookform/resolvers` makes Metro bundle a second copy of the form library. */
export function createResolver<Input extends FieldValues, Output>(
  schema: FormSchema<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Input> = {};
    // In reverse, so that the first issue of each field is the one that remains.
    for (const { path, code, message } of [...result.error.issues].reverse()) {
      set(errors, path.join('.'), { type: code, message });
    }
    return { values: {}, errors };
  };
}
