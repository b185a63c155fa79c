import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentIdentity, type Identity } from '../auth/auth.decorators.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import {
  type Entitlement,
  entitlementSchema,
  type RedeemRequest,
  redeemRequestSchema,
} from './billing.schema.js';
import { BillingService } from './billing.service.js';

@Controller('billing')
export class BillingController {
  constructor(private readonly billingService: BillingService) {}

  @Get('entitlement')
  @ApiOkResponse({ standardSchema: entitlementSchema })
  @ApiErrors('unauthorized')
  getEntitlement(@CurrentIdentity() identity: Identity): Promise<Entitlement> {
    return this.billingService.getEntitlement(identity.accountId);
  }

  @Post('redeem')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: entitlementSchema })
  @ApiErrors('invalid_request', 'invalid_offer_code', 'unauthorized', 'rate_limited')
  redeemOfferCode(
    @CurrentIdentity() identity: Identity,
    @Body({ schema: redeemRequestSchema }) body: RedeemRequest,
  ): Promise<Entitlement> {
    return this.billingService.redeemOfferCode(identity.accountId, body.code);
  }
}
