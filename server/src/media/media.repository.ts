import { Injectable } from '@nestjs/common';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { getFirstRow } from '../database/first-row.js';
import { mediaAssets, refersToMedia } from '../database/tables.js';
import type { MediaKey } from './media-storage.js';

export type MediaAsset = typeof mediaAssets.$inferSelect;

@Injectable()
export class MediaRepository {
  async findAsset(
    executor: Executor,
    { accountId, id }: MediaKey,
  ): Promise<MediaAsset | undefined> {
    const [asset] = await executor
      .select()
      .from(mediaAssets)
      .where(and(eq(mediaAssets.accountId, accountId), eq(mediaAssets.id, id)));
    return asset;
  }

  async upsertAsset(executor: Executor, asset: MediaAsset): Promise<void> {
    await executor
      .insert(mediaAssets)
      .values(asset)
      .onConflictDoUpdate({ target: [mediaAssets.accountId, mediaAssets.id], set: asset });
  }

  /** Sums the account's assets other than `id`. */
  async sumOtherByteCounts(executor: Executor, { accountId, id }: MediaKey): Promise<number> {
    const totals = await executor
      .select({ byteCount: sql`coalesce(sum(byte_count), 0)`.mapWith(Number) })
      .from(mediaAssets)
      .where(and(eq(mediaAssets.accountId, accountId), ne(mediaAssets.id, id)));
    return getFirstRow(totals).byteCount;
  }

  /** Sets `unreferenced_since` on assets that no live record refers to, and clears it on others. */
  async markUnreferencedAssets(transaction: Executor, accountId: string, now: Date): Promise<void> {
    await transaction.execute(sql`
      update media_assets
      set unreferenced_since = case when unreferenced_since is null then ${now}::timestamptz end
      where account_id = ${accountId} and (unreferenced_since is not null) = (id::text in (
        select lower(asset_id)
        from records, unnest(array[data ->> 'remoteAssetId', data ->> 'thumbnailAssetId']) as asset_id
        where account_id = ${accountId} and ${refersToMedia} and not is_deleted and asset_id is not null
      ))
    `);
  }

  deleteUnreferencedAssets(
    transaction: Executor,
    accountId: string,
    cutoff: Date,
  ): Promise<MediaKey[]> {
    return transaction
      .delete(mediaAssets)
      .where(and(eq(mediaAssets.accountId, accountId), lt(mediaAssets.unreferencedSince, cutoff)))
      .returning({ accountId: mediaAssets.accountId, id: mediaAssets.id });
  }
}
