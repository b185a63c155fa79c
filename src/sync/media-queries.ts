import { sql, type SelectQueryBuilder } from 'kysely';

import { toSqlList } from '@/database/sql-list';
import type { Database, MediaFile, Tables } from '@/database/tables';

// Both media queues derive from the records. Saving a photo or a document therefore queues its
// files in the same transaction, deleting it withdraws them, and Undo queues them again.

const ASSET_REFERENCES = sql`(
  select thumbnailAssetId as assetId, 0 as priority from photo where thumbnailAssetId is not null
  union all select remoteAssetId, 1 from photo where remoteAssetId is not null
  union all select remoteAssetId, 2 from document where remoteAssetId is not null)`;

export const REFERENCED_ASSET_IDS = sql<string>`(select assetId from ${ASSET_REFERENCES})`;

/** Files that a record refers to and that the server lacks, rejected ones included. */
export function selectUnsentFiles(
  database: Database,
): SelectQueryBuilder<Tables, 'mediaFile', object> {
  return database
    .selectFrom('mediaFile')
    .where('isUploaded', '=', 0)
    .where('assetId', 'in', REFERENCED_ASSET_IDS);
}

/** The smallest files come first, which puts thumbnails before photos. */
export function loadNextUploads(
  database: Database,
  deferredIds: readonly string[],
  limit: number,
): Promise<MediaFile[]> {
  return selectUnsentFiles(database)
    .selectAll()
    .where('rejectionReason', 'is', null)
    .where('assetId', 'not in', toSqlList(deferredIds))
    .orderBy('byteCount')
    .limit(limit)
    .execute();
}

/** Files on screen come first, then thumbnails, photos and documents, each newest first. */
export async function loadNextDownloads(
  database: Database,
  visibleIds: readonly string[],
  deferredIds: readonly string[],
  limit: number,
): Promise<{ assetId: string }[]> {
  const { rows } = await sql<{ assetId: string }>`
    select assetId from ${ASSET_REFERENCES}
    where assetId not in (select assetId from mediaFile) and assetId not in ${toSqlList(deferredIds)}
    group by assetId
    order by assetId in ${toSqlList(visibleIds)} desc, min(priority), assetId desc
    limit ${limit}`.execute(database);
  return rows;
}

export async function countMissingFiles(database: Database): Promise<number> {
  const { rows } = await sql<{ fileCount: number }>`
    select count(distinct assetId) as fileCount from ${ASSET_REFERENCES}
    where assetId not in (select assetId from mediaFile)`.execute(database);
  return rows[0]?.fileCount ?? 0;
}
