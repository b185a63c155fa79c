import {
  type DynamicModule,
  type MiddlewareConsumer,
  Module,
  type NestModule,
} from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { LoggerModule } from 'nestjs-pino';
import { AccountModule } from './accounts/account.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BillingModule } from './billing/billing.module.js';
import { type AppServices, ServicesModule } from './config/services.module.js';
import { DatabaseModule } from './database/database.module.js';
import { ApiExceptionFilter } from './errors/api-exception.filter.js';
import { ValidationPipe } from './errors/validation.pipe.js';
import { EventsModule } from './events/events.module.js';
import { HealthModule } from './health/health.module.js';
import { InsightsModule } from './insights/insights.module.js';
import { MaintenanceModule } from './maintenance/maintenance.module.js';
import { MediaModule } from './media/media.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TaxaModule } from './taxa/taxa.module.js';

const PUSH_BODY_LIMIT = '32mb';
const BODY_LIMIT = '100kb';

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** The defaults would log headers, query strings and client addresses. */
const logSerializers = {
  req: (request: Request) => ({ method: request.method, path: request.url.split('?')[0] }),
  res: (response: Response) => ({ statusCode: response.statusCode }),
  err: (error: Error) => ({ name: error.name }),
};

@Module({})
export class AppModule implements NestModule {
  static register(services: AppServices): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ServicesModule.register(services),
        LoggerModule.forRoot({
          pinoHttp: { level: services.settings.logLevel, serializers: logSerializers },
        }),
        ScheduleModule.forRoot(),
        DatabaseModule,
        AuthModule,
        AccountModule,
        SyncModule,
        EventsModule,
        MediaModule,
        TaxaModule,
        InsightsModule,
        BillingModule,
        HealthModule,
        MaintenanceModule,
      ],
      providers: [
        { provide: APP_FILTER, useClass: ApiExceptionFilter },
        { provide: APP_PIPE, useClass: ValidationPipe },
      ],
    };
  }

  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(express.json({ limit: PUSH_BODY_LIMIT })).forRoutes('sync/push');
    consumer.apply(disableCaching, express.json({ limit: BODY_LIMIT })).forRoutes('{*path}');
  }
}
