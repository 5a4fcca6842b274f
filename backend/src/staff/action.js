import { applyDecorators, Bind, Body, HttpCode, Post } from '@nestjs/common';
import { StaffEmail } from '../http/access.js';
import { IdParam } from '../http/validation.js';

/** `POST :id/<name>`, whose handler takes the agent's address, the id and the body, if it has one. */
export const Action = (name, schema) =>
  applyDecorators(
    Post(`:id/${name}`),
    HttpCode(204),
    Bind(StaffEmail(), IdParam(), ...(schema ? [Body({ schema })] : [])),
  );
