import { subDays } from 'date-fns/subDays';
import { sql, type Expression, type SqlBool } from 'kysely';

import { MAX_FILE_BYTE_COUNT, type Download } from '@/api/sync-api';
import { toSqlList } from '@/database/sql-list';
import type { Database, MediaFile } from '@/database/tables';
import { RuleError } from '@/domain/rule-error';
import { createId } from '@/utils/id';

import type { MediaDirectory } from './media-directory';
import { REFERENCED_ASSET_IDS } from './media-queries';

/** The types that the server accepts. */
const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['image/heic', 'heic'],
  ['image/heif', 'heif'],
  ['application/pdf', 'pdf'],
]);

export const MEDIA_CONTENT_TYPES = [...EXTENSIONS.keys()];

export function getFileExtension(contentType: string): string | undefined {
  return EXTENSIONS.get(contentType);
}

/** An unreferenced file stays this long, for Undo and for a record that another device revives. */
const ORPHAN_RETENTION_DAYS = 7;

/** One account's photo and document files, with an index in memory for synchronous lookup. */
export class MediaLibrary {
  private readonly listenersByAssetId = new Map<string, Set<() => void>>();

  private constructor(
    private readonly database: Database,
    readonly directory: MediaDirectory,
    private readonly fileNames: Map<string, string>,
  ) {}

  static async open(database: Database, directory: MediaDirectory): Promise<MediaLibrary> {
    // Start-up waits for this, and one text leaves SQLite much faster than a row for each file.
    const { entriesJson } = await database
      .selectFrom('mediaFile')
      .select(sql<string>`json_group_array(json_array(assetId, fileName))`.as('entriesJson'))
      .executeTakeFirstOrThrow();
    return new MediaLibrary(database, directory, new Map(JSON.parse(entriesJson)));
  }

  /**
   * Copies a picked file into the library and returns its new asset id. Call it outside an
   * action. Saving a photo or document with that id queues the upload; no other step is needed.
   * Throws `RuleError` for a type or size that the server would refuse.
   */
  async importFile(sourceUri: string, contentType: string): Promise<string> {
    const extension = EXTENSIONS.get(contentType);
    if (!extension) throw new RuleError('sync.fileError.unsupportedType');

    const assetId = createId();
    const fileName = `${assetId}.${extension}`;
    try {
      const byteCount = await this.directory.copyFile(sourceUri, fileName);
      if (byteCount > MAX_FILE_BYTE_COUNT) throw new RuleError('sync.fileError.tooLarge');
      await this.registerFile({ assetId, fileName, contentType, byteCount, isUploaded: 0 });
    } catch (error) {
      await this.directory.deleteFile(fileName);
      throw error;
    }
    return assetId;
  }

  /** Stores content under a known asset id. `isUploaded` says whether the server has it. */
  async storeFile(assetId: string, content: Download, isUploaded: boolean): Promise<void> {
    const { bytes, contentType } = content;
    const extension = EXTENSIONS.get(contentType);
    if (!extension) throw new RuleError('sync.fileError.unsupportedType');

    const fileName = `${assetId}.${extension}`;
    await this.directory.writeFile(fileName, bytes, contentType);
    const byteCount = bytes.length;
    await this.registerFile({
      assetId,
      fileName,
      contentType,
      byteCount,
      isUploaded: isUploaded ? 1 : 0,
    });
  }

  /** `null` until the file is on this device. */
  getUri(assetId: string): string | null {
    const fileName = this.fileNames.get(assetId);
    return fileName ? this.directory.getUri(fileName) : null;
  }

  /** Calls `listener` when the file arrives. A subscribed file is downloaded before others. */
  subscribe(assetId: string, listener: () => void): () => void {
    const listeners = this.listenersByAssetId.get(assetId) ?? new Set();
    this.listenersByAssetId.set(assetId, listeners.add(listener));
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.listenersByAssetId.delete(assetId);
    };
  }

  getSubscribedAssetIds(): string[] {
    return [...this.listenersByAssetId.keys()];
  }

  /** Deletes files that no record has referred to for a week. Run it once for each launch. */
  async deleteOrphans(now: Date): Promise<void> {
    const updateFiles = this.database.updateTable('mediaFile');
    await updateFiles
      .set({ orphanedAt: null })
      .where('orphanedAt', 'is not', null)
      .where('assetId', 'in', REFERENCED_ASSET_IDS)
      .execute();
    await updateFiles
      .set({ orphanedAt: now.toISOString() })
      .where('orphanedAt', 'is', null)
      .where('assetId', 'not in', REFERENCED_ASSET_IDS)
      .execute();

    const expiry = subDays(now, ORPHAN_RETENTION_DAYS).toISOString();
    await this.deleteUnreferencedFiles(sql`orphanedAt < ${expiry}`);
  }

  /** Deletes imported files at once, when the save that they were for did not happen. */
  async discardFiles(assetIds: readonly string[]): Promise<void> {
    await this.deleteUnreferencedFiles(sql`assetId in ${toSqlList(assetIds)}`);
  }

  private async deleteUnreferencedFiles(condition: Expression<SqlBool>): Promise<void> {
    const deletedFiles = await this.database
      .deleteFrom('mediaFile')
      .where(condition)
      .where('assetId', 'not in', REFERENCED_ASSET_IDS)
      .returning(['assetId', 'fileName'])
      .execute();
    for (const { assetId, fileName } of deletedFiles) {
      this.fileNames.delete(assetId);
      await this.directory.deleteFile(fileName);
    }
  }

  private async registerFile(
    file: Omit<MediaFile, 'rejectionReason' | 'orphanedAt' | 'isResend'>,
  ): Promise<void> {
    await this.database
      .insertInto('mediaFile')
      .orReplace()
      .values({ ...file, isResend: 0 })
      .execute();
    this.fileNames.set(file.assetId, file.fileName);
    this.listenersByAssetId.get(file.assetId)?.forEach((listener) => listener());
  }
}
