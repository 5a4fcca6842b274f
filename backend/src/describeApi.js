import 'reflect-metadata';
import { STATUS_CODES } from 'node:http';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { REPLY_SCHEMAS } from '@towfolk/domain/replies';
import { z } from 'zod';
import { TowfolkModule } from './towfolk.module.js';

const REFUSAL_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string', description: 'A stable identifier of the cause.' },
    message: { type: 'string', description: 'Text that can be shown to the user.' },
    fields: {
      type: 'object',
      description: 'A message for each invalid field, keyed by its dotted path.',
      additionalProperties: { type: 'string' },
    },
  },
};

// zod repeats each of these formats as a long regular expression.
const STANDARD_FORMATS = ['uuid', 'date', 'date-time'];

function removeRedundantPattern({ jsonSchema }) {
  if (STANDARD_FORMATS.includes(jsonSchema.format)) delete jsonSchema.pattern;
}

function convertZodSchema(zodSchema, { schemaType }) {
  // @nestjs/swagger takes 3.0 schemas and upgrades them to the document's version.
  const options = { target: 'openapi-3.0', io: schemaType, override: removeRedundantPattern };
  return { schema: z.toJSONSchema(zodSchema, options) };
}

function simplifyReplySchema({ jsonSchema }) {
  removeRedundantPattern({ jsonSchema });
  // Only the tests are strict: a client must accept the fields that a later version adds.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

function addReplySchemas({ paths, components }) {
  // Converted together, so that the routes share their components.
  const converted = z.toJSONSchema(z.object(REPLY_SCHEMAS), { override: simplifyReplySchema });
  const { properties, $defs } = JSON.parse(
    JSON.stringify(converted).replaceAll('#/$defs/', '#/components/schemas/'),
  );
  Object.assign(components.schemas, $defs);
  for (const [route, schema] of Object.entries(properties)) {
    const [method, path] = route.split(' ');
    const responses = paths[path]?.[method.toLowerCase()]?.responses;
    const response = responses?.[200] ?? responses?.[201];
    if (!response) throw new Error(`${route} has a reply schema but no 200 or 201 response`);
    response.content = { 'application/json': { schema } };
  }
}

/** @nestjs/swagger marks every body as required and leaves success responses undescribed. */
function completeOperation({ requestBody, responses }) {
  if (requestBody?.content['application/json']?.schema.default) requestBody.required = false;
  for (const [status, response] of Object.entries(responses)) {
    response.description ||= STATUS_CODES[status];
  }
}

/** Builds the OpenAPI document from the controllers and their zod schemas. */
export async function describeApi(version) {
  // Preview mode instantiates no provider, so the parts can be empty.
  const parts = {
    settings: {},
    clock: {},
    identityProvider: {},
    paymentGateway: {},
    calendarFetcher: {},
    log: {},
  };
  const app = await NestFactory.create(TowfolkModule.using(parts), {
    preview: true,
    logger: ['error'],
  });
  const config = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Towfolk API')
    .setVersion(version)
    .setDescription('Lists answer `{ items, nextCursor }`. Money is in cents. See docs/api.md.')
    .addBearerAuth({ type: 'http', description: 'From `POST /auth/google`.' }, 'app')
    .addBearerAuth({ type: 'http', description: 'From `POST /staff/auth/sign-in`.' }, 'staff')
    .addSecurityRequirements('app')
    .addGlobalResponse({
      status: '4XX',
      description: 'A refusal.',
      schema: { $ref: '#/components/schemas/Refusal' },
    })
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    standardSchemaConverter: convertZodSchema,
  });
  document.components.schemas.Refusal = REFUSAL_SCHEMA;
  addReplySchemas(document);
  Object.values(document.paths).flatMap(Object.values).forEach(completeOperation);
  return document;
}
