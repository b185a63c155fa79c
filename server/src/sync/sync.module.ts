import { Module } from '@nestjs/common';
import { AccountModule } from '../accounts/account.module.js';
import { RecordRepository } from './record.repository.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({
  imports: [AccountModule],
  controllers: [SyncController],
  providers: [SyncService, RecordRepository],
  exports: [SyncService],
})
export class SyncModule {}
