import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { AccountService } from '../accounts/account.service.js';
import { SessionService } from '../auth/session.service.js';
import { SignInService } from '../auth/sign-in.service.js';
import { summarizeError } from '../errors/error-cause.js';
import { MediaService } from '../media/media.service.js';
import { RateLimitService } from '../rate-limits/rate-limit.service.js';
import { SyncService } from '../sync/sync.service.js';
import { DAY_MS } from '../utils/duration.js';

const RETENTION_MS = 30 * DAY_MS;

/** Every step is idempotent, so several instances can run it at once and any can be cut short. */
@Injectable()
export class MaintenanceService implements OnModuleDestroy {
  private readonly logger = new Logger(MaintenanceService.name);
  private isShuttingDown = false;

  constructor(
    private readonly accountService: AccountService,
    private readonly syncService: SyncService,
    private readonly mediaService: MediaService,
    private readonly signInService: SignInService,
    private readonly sessionService: SessionService,
    private readonly rateLimitService: RateLimitService,
  ) {}

  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM, { timeZone: 'UTC' })
  runDailyMaintenance(): Promise<void> {
    return this.deleteExpiredData(new Date()).catch((error: unknown) => this.logFailure(error));
  }

  async deleteExpiredData(now: Date): Promise<void> {
    await this.signInService.deleteExpiredCodes(now);
    await this.sessionService.deleteExpiredSessions(now);
    await this.rateLimitService.deleteExpiredCounters(now);
    await this.accountService.retryMediaDeletions();

    const cutoff = new Date(now.getTime() - RETENTION_MS);
    for (const accountId of await this.accountService.listAccountIds()) {
      if (this.isShuttingDown) return;
      try {
        await this.syncService.eraseDeletedData(accountId, cutoff);
        await this.mediaService.deleteUnreferencedAssets(accountId, now, cutoff);
      } catch (error) {
        this.logFailure(error);
      }
    }
  }

  private logFailure(error: unknown): void {
    this.logger.error({ msg: 'A maintenance step failed.', cause: summarizeError(error) });
  }
}
