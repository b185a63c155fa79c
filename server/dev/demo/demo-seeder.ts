import type { INestApplicationContext } from '@nestjs/common';
import { ApiError } from '../../src/errors/api.error.js';
import { MediaService } from '../../src/media/media.service.js';
import { MAX_BATCH_RECORD_COUNT, type SyncRecord } from '../../src/sync/sync.schema.js';
import { SyncService } from '../../src/sync/sync.service.js';
import { TaxaService } from '../../src/taxa/taxa.service.js';
import { demoAreas } from './demo-areas.js';
import { DemoContext } from './demo-context.js';

/** Stores the demo collection through the services that a device's requests reach. */
export class DemoSeeder {
  constructor(
    private readonly app: INestApplicationContext,
    private readonly photoDirectory?: string,
  ) {}

  async seedEmptyAccount(accountId: string): Promise<void> {
    const { records } = await this.app.get(SyncService).pullRecords(accountId, { since: 0 });
    if (records.length > 0) return;

    const demo = new DemoContext(new Date(), {
      findTaxon: (taxonId) => this.app.get(TaxaService).findTaxon(taxonId),
      storeAsset: (id, content) => this.app.get(MediaService).storeAsset(accountId, content, id),
      photoDirectory: this.photoDirectory,
    });
    for (const addArea of demoAreas) await addArea(demo);

    for (let index = 0; index < demo.records.length; index += MAX_BATCH_RECORD_COUNT) {
      await this.pushBatch(accountId, demo.records.slice(index, index + MAX_BATCH_RECORD_COUNT));
    }
  }

  private async pushBatch(accountId: string, batch: SyncRecord[]): Promise<void> {
    const { rejected, superseded } = await this.app.get(SyncService).pushRecords(accountId, batch);
    const [problem] = [
      ...rejected.map(({ index, reason }) => `${batch[index]?.type} was rejected: ${reason}`),
      ...superseded.map(({ type }) => `${type} repeats the key of another`),
    ];
    if (problem) throw new ApiError('internal_error', `A demo ${problem}`);
  }
}
