import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { CurrentIdentity, type Identity } from '../auth/auth.decorators.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { type InsightsRequest, insightsRequestSchema } from './insights.schema.js';
import { InsightsService } from './insights.service.js';

@Controller('insights')
export class InsightsController {
  constructor(private readonly insightsService: InsightsService) {}

  @Post()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'Stored with the month and without the account.' })
  @ApiErrors('invalid_request', 'unauthorized', 'rate_limited')
  submitInsights(
    @CurrentIdentity() identity: Identity,
    @Body({ schema: insightsRequestSchema }) body: InsightsRequest,
  ): Promise<void> {
    return this.insightsService.submitInsights(identity.accountId, body);
  }
}
