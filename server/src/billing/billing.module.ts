import { Module } from '@nestjs/common';
import { AccountModule } from '../accounts/account.module.js';
import { RateLimitModule } from '../rate-limits/rate-limit.module.js';
import { BillingController } from './billing.controller.js';
import { BillingService } from './billing.service.js';
import { OfferCodeRepository } from './offer-code.repository.js';

@Module({
  imports: [AccountModule, RateLimitModule],
  controllers: [BillingController],
  providers: [BillingService, OfferCodeRepository],
})
export class BillingModule {}
