import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';
import { RateLimitService } from '../rate-limits/rate-limit.service.js';
import { TaxaService } from '../taxa/taxa.service.js';
import { type Insight, InsightsRepository } from './insights.repository.js';
import { type InsightsRequest, speciesGroupSchema } from './insights.schema.js';

@Injectable()
export class InsightsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly insightsRepository: InsightsRepository,
    private readonly rateLimitService: RateLimitService,
    private readonly taxaService: TaxaService,
  ) {}

  /** Stores one row for each species, because a whole species list could identify a keeper. */
  async submitInsights(
    accountId: string,
    { quality, trends = [] }: InsightsRequest,
  ): Promise<void> {
    await this.rateLimitService.countRequest('insightsPerAccount', accountId);

    const month = `${new Date().toISOString().slice(0, 'YYYY-MM'.length)}-01`;
    const rows = trends.map((trend): Insight => ({
      month,
      kind: 'trend',
      data: { ...trend, species: this.isKnownSpecies(trend.species) ? trend.species : 'other' },
    }));
    if (quality) rows.push({ month, kind: 'quality', data: quality });
    await this.insightsRepository.insertInsights(this.database.executor, rows);
  }

  private isKnownSpecies(species: string): boolean {
    return (
      speciesGroupSchema.safeParse(species).success ||
      this.taxaService.findTaxon(species) !== undefined
    );
  }
}
