import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { TowfolkModule } from './towfolk.module.js';

const REFUSAL = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string', description: 'Fit to show.' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

/** The OpenAPI document, from the routes and their schemas. */
export async function describeApi() {
  // A preview builds no provider, so the parts can be empty.
  const parts = { settings: {}, clock: {}, identityProvider: {}, paymentGateway: {}, log: {} };
  const app = await NestFactory.create(TowfolkModule.using(parts), {
    preview: true,
    logger: ['error'],
  });
  const outline = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Towfolk API')
    .setVersion('1.0.0')
    .setDescription('Lists answer `{ items, nextCursor }`. Money is in cents.')
    .addBearerAuth(undefined, 'app')
    .addBearerAuth(undefined, 'staff')
    .addSecurityRequirements('app')
    .addGlobalResponse({
      status: '4XX',
      description: 'A refusal.',
      schema: { $ref: '#/components/schemas/Refusal' },
    })
    .build();
  const document = SwaggerModule.createDocument(app, outline);
  document.components.schemas.Refusal = REFUSAL;
  return document;
}
