import { Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { fieldErrors, idField } from '@towfolk/domain/input';
import { invalid, Refusal } from './refusal.js';

function refuseIssues(issues) {
  const fields = fieldErrors(issues);
  return Object.keys(fields).length
    ? invalid(fields)
    : new Refusal(400, 'invalid_input', issues[0].message);
}

export const createValidationPipe = () =>
  new StandardSchemaValidationPipe({ exceptionFactory: refuseIssues });

/** For input that no route decorator sees, like a socket event's. */
export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw refuseIssues(error.issues);
  return data;
}

export const IdParam = (name = 'id') => Param(name, { schema: idField });
