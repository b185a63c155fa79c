import { Module } from '@nestjs/common';
import { RateLimitModule } from '../rate-limits/rate-limit.module.js';
import { TaxaModule } from '../taxa/taxa.module.js';
import { InsightsController } from './insights.controller.js';
import { InsightsRepository } from './insights.repository.js';
import { InsightsService } from './insights.service.js';

@Module({
  imports: [RateLimitModule, TaxaModule],
  controllers: [InsightsController],
  providers: [InsightsService, InsightsRepository],
})
export class InsightsModule {}
