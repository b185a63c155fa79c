import { type DynamicModule, Module } from '@nestjs/common';
import { CodeGenerator } from '../auth/code-generator.js';
import { Mailer } from '../mail/mailer.js';
import { MediaStorage } from '../media/media-storage.js';
import { Settings } from './settings.js';

/** Everything that differs between the release, development and tests. */
export interface AppServices {
  settings: Settings;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  codeGenerator: CodeGenerator;
}

@Module({})
export class ServicesModule {
  static register(services: AppServices): DynamicModule {
    const providers = [
      { provide: Settings, useValue: services.settings },
      { provide: Mailer, useValue: services.mailer },
      { provide: MediaStorage, useValue: services.mediaStorage },
      { provide: CodeGenerator, useValue: services.codeGenerator },
    ];
    return { module: ServicesModule, global: true, providers, exports: providers };
  }
}
