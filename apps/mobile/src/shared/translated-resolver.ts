import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** Checks a form with one of the core's schemas, whose messages are codes for `translate`. */
export function translatedResolver<Typed extends FieldValues, Clean, Code extends string>(
  schema: z.ZodType<Clean, Typed>,
  translate: (code: Code) => string,
): Resolver<Typed, unknown, Clean> {
  const resolve = zodResolver(schema);
  return async (...input) => {
    const result = await resolve(...input);
    for (const error of Object.values(result.errors) as FieldError[]) {
      error.message = translate(error.message as Code);
    }
    return result;
  };
}
