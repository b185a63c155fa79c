import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module.js';
import { environmentSchema } from '../config/environment.js';
import { createReleaseServices } from '../config/release-services.js';
import { createOpenApiDocument } from '../openapi/openapi-document.js';
import { resolvePackagePath } from '../utils/package-path.js';

// Preview mode instantiates no provider, so these addresses are never contacted.
const environment = environmentSchema.parse({
  DATABASE_URL: 'postgres://localhost',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'scutebook@localhost',
  MEDIA_DIRECTORY: '.media',
});

const app = await NestFactory.create(AppModule.register(createReleaseServices(environment)), {
  preview: true,
  logger: ['error'],
});
const document = createOpenApiDocument(app);
await writeFile(resolvePackagePath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
