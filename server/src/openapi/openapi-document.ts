import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  type OpenAPIObject,
  type StandardSchemaConversionResult,
  SwaggerModule,
} from '@nestjs/swagger';
import { z } from 'zod';

/** Converts requests and replies alike, so that a schema used in both is one component. */
function convertSchema(schema: unknown): StandardSchemaConversionResult {
  const {
    $schema: _dialect,
    $defs: components,
    ...jsonSchema
  } = z.toJSONSchema(schema as z.ZodType, {
    io: 'input',
    override: (context) => {
      // zod repeats each string format as a long pattern, which generated clients would copy.
      if (context.jsonSchema.format) delete context.jsonSchema.pattern;
    },
  });
  return { schema: jsonSchema, components };
}

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const configuration = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Scutebook')
    .setVersion('1.0.0')
    .setDescription(
      'The same origin serves socket.io. Connect with the token in `handshake.auth.token`; ' +
        'the `changed` event, `{ cursor }`, follows each push that stored a record.',
    )
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .build();
  return SwaggerModule.createDocument(app, configuration, {
    operationIdFactory: (_controllerName, methodName) => methodName,
    standardSchemaConverter: convertSchema,
  });
}
