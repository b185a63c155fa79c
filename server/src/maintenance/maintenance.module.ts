import { Module } from '@nestjs/common';
import { AccountModule } from '../accounts/account.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { MediaModule } from '../media/media.module.js';
import { RateLimitModule } from '../rate-limits/rate-limit.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { MaintenanceService } from './maintenance.service.js';

@Module({
  imports: [AccountModule, AuthModule, MediaModule, RateLimitModule, SyncModule],
  providers: [MaintenanceService],
})
export class MaintenanceModule {}
