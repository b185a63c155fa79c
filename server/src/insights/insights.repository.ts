import { Injectable } from '@nestjs/common';
import type { Executor } from '../database/connection.js';
import { insights } from '../database/tables.js';

export type Insight = typeof insights.$inferInsert;

@Injectable()
export class InsightsRepository {
  async insertInsights(executor: Executor, rows: Insight[]): Promise<void> {
    if (rows.length > 0) await executor.insert(insights).values(rows);
  }
}
