import { Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { fieldErrors, idField } from '@towfolk/domain/input';
import { invalid, Refusal } from './refusal.js';

// Bounds the reply: a 100 kB array can hold 50,000 invalid items.
const MAX_REPORTED_ISSUES = 100;

/** Replaces zod's default wording wherever a schema has no message of its own. */
const getFallbackMessage = ({ path }) =>
  path?.length ? 'This value isn’t valid.' : 'Send this request’s fields as a JSON object.';

/** Returns `input` as parsed by `schema`, or throws a 400 refusal. */
export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input, { error: getFallbackMessage });
  if (!error) return data;
  const fields = fieldErrors(error.issues.slice(0, MAX_REPORTED_ISSUES));
  if (Object.keys(fields).length) throw invalid(fields);
  throw new Refusal(400, 'invalid_input', error.issues[0].message);
}

class RefusingValidationPipe extends StandardSchemaValidationPipe {
  validate(input, schema) {
    return { value: parseOrRefuse(schema, input) };
  }
}

export const createValidationPipe = () => new RefusingValidationPipe();

export const IdParam = (name = 'id') => Param(name, { schema: idField });
