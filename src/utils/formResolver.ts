import type { FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a form whose fields are not nested. With `@hookform/resolvers`, Metro would bundle
 * React Hook Form twice: as CommonJS and as an ES module.
 */
export function createFormResolver<Values extends FieldValues>(
  schema: v.GenericSchema<Values>,
): Resolver<Values> {
  return values => {
    const result = v.safeParse(schema, values);
    if (result.success) {
      return { values: result.output, errors: {} };
    }
    const errors = Object.entries(v.flatten(result.issues).nested ?? {}).map(([name, messages]) => [
      name,
      { type: 'validate', message: messages?.[0] },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}
