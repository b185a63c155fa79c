import { randomUUID } from 'node:crypto';
import { Injectable, StreamableFile } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import { AccountService } from '../accounts/account.service.js';
import { Settings } from '../config/settings.js';
import type { Executor } from '../database/connection.js';
import { DatabaseService } from '../database/database.service.js';
import { ApiError } from '../errors/api.error.js';
import { getRootCause } from '../errors/error-cause.js';
import { type MediaKey, MediaStorage } from './media-storage.js';
import { type MediaAsset, MediaRepository } from './media.repository.js';
import { MEDIA_CONTENT_TYPES, type UploadReply } from './media.schema.js';

async function detectContentType(content: Buffer): Promise<string> {
  // The detector throws on some corrupt archives, which are unsupported in any case.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  if (!fileType || !MEDIA_CONTENT_TYPES.includes(fileType.mime)) {
    throw new ApiError(
      'unsupported_media_type',
      'file: expected JPEG, PNG, WebP, HEIC or PDF content.',
    );
  }
  return fileType.mime;
}

@Injectable()
export class MediaService {
  constructor(
    private readonly database: DatabaseService,
    private readonly mediaRepository: MediaRepository,
    private readonly accountService: AccountService,
    private readonly mediaStorage: MediaStorage,
    private readonly settings: Settings,
  ) {}

  /** An asset is immutable: a second upload of `id` keeps the first content. */
  async storeAsset(
    accountId: string,
    content: Buffer | undefined,
    id: string = randomUUID(),
  ): Promise<UploadReply> {
    if (!content) throw new ApiError('invalid_request', 'file: a multipart file part is required.');
    const key = { accountId, id };
    const upload = {
      ...key,
      contentType: await detectContentType(content),
      byteCount: content.length,
    };

    await this.accountService.runWithAccountLock(accountId, async (transaction) => {
      const storedAsset = await this.findStoredAsset(transaction, key);
      if (!storedAsset) await this.writeContent(transaction, key, content);
      await this.mediaRepository.upsertAsset(transaction, {
        ...(storedAsset ?? upload),
        unreferencedSince: new Date(),
      });
    });
    return { remoteAssetId: id };
  }

  async openAsset(accountId: string, id: string): Promise<StreamableFile> {
    const asset = await this.findStoredAsset(this.database.executor, { accountId, id });
    if (!asset) throw new ApiError('not_found', `This account has no asset ${id}.`);
    return new StreamableFile(await this.mediaStorage.openFile(asset), {
      type: asset.contentType,
      length: asset.byteCount,
      disposition: 'attachment',
    });
  }

  /** Deletes the assets that no live record has referred to since `cutoff`. */
  deleteUnreferencedAssets(accountId: string, now: Date, cutoff: Date): Promise<void> {
    return this.accountService.runWithAccountLock(accountId, async (transaction) => {
      await this.mediaRepository.markUnreferencedAssets(transaction, accountId, now);
      const keys = await this.mediaRepository.deleteUnreferencedAssets(
        transaction,
        accountId,
        cutoff,
      );
      for (const key of keys) await this.mediaStorage.deleteFile(key);
    });
  }

  /** A row without its file, as after a partial restore, counts as absent. */
  private async findStoredAsset(
    executor: Executor,
    key: MediaKey,
  ): Promise<MediaAsset | undefined> {
    const asset = await this.mediaRepository.findAsset(executor, key);
    return asset && (await this.mediaStorage.hasFile(key)) ? asset : undefined;
  }

  private async writeContent(transaction: Executor, key: MediaKey, content: Buffer): Promise<void> {
    const limit = this.settings.storageLimits.mediaByteCount;
    const usedByteCount = await this.mediaRepository.sumOtherByteCounts(transaction, key);
    if (usedByteCount + content.length > limit) {
      throw new ApiError(
        'storage_limit_exceeded',
        `An account holds at most ${limit} bytes of media.`,
      );
    }
    try {
      await this.mediaStorage.writeFile(key, content);
    } catch (error) {
      const { code } = getRootCause(error);
      if (code !== 'ENOSPC' && code !== 'EDQUOT') throw error;
      throw new ApiError('storage_full', "The server's media volume is full. Retry later.", {
        cause: error,
      });
    }
  }
}
