import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../accounts/account.repository.js';
import { AccountService } from '../accounts/account.service.js';
import { DatabaseService } from '../database/database.service.js';
import { ApiError } from '../errors/api.error.js';
import { RateLimitService } from '../rate-limits/rate-limit.service.js';
import { DAY_MS } from '../utils/duration.js';
import type { Entitlement } from './billing.schema.js';
import { hashOfferCode } from './offer-code.js';
import { OfferCodeRepository } from './offer-code.repository.js';

const PRODUCT_ID = 'scutebook.premium';

function createEntitlement(expiresAt: Date | null): Entitlement {
  return {
    productId: PRODUCT_ID,
    active: expiresAt !== null && expiresAt > new Date(),
    expiresAt: expiresAt?.toISOString() ?? null,
    source: 'offer_code',
  };
}

@Injectable()
export class BillingService {
  constructor(
    private readonly database: DatabaseService,
    private readonly offerCodeRepository: OfferCodeRepository,
    private readonly accountRepository: AccountRepository,
    private readonly accountService: AccountService,
    private readonly rateLimitService: RateLimitService,
  ) {}

  async getEntitlement(accountId: string): Promise<Entitlement> {
    const account = await this.accountRepository.findAccount(this.database.executor, accountId);
    return createEntitlement(account?.premiumExpiresAt ?? null);
  }

  /** Adds the code's duration to the time that is left. Repeating the call adds nothing. */
  async redeemOfferCode(accountId: string, code: string): Promise<Entitlement> {
    await this.rateLimitService.countRequest('redeemPerAccount', accountId);

    return this.accountService.runWithAccountLock(accountId, async (transaction, account) => {
      const offerCode = await this.offerCodeRepository.lockCode(transaction, hashOfferCode(code));
      if (offerCode?.redeemedBy === accountId) return createEntitlement(account.premiumExpiresAt);
      if (!offerCode || offerCode.isRedeemed) {
        throw new ApiError('invalid_offer_code', 'The offer code is unknown or already redeemed.');
      }

      const startMs = Math.max(Date.now(), account.premiumExpiresAt?.getTime() ?? 0);
      const premiumExpiresAt = new Date(startMs + offerCode.durationDays * DAY_MS);
      await this.offerCodeRepository.markRedeemed(transaction, offerCode.codeHash, accountId);
      await this.accountRepository.updateAccount(transaction, accountId, { premiumExpiresAt });
      return createEntitlement(premiumExpiresAt);
    });
  }
}
