import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { getRootCause } from '../errors/error-cause.js';
import type { MediaKey, MediaStorage } from './media-storage.js';

/** Creates `rootDirectory`, and throws unless it is writable. */
export async function prepareMediaDirectory(rootDirectory: string): Promise<void> {
  try {
    await mkdir(rootDirectory, { recursive: true });
    await access(rootDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY is not writable: ${getRootCause(error).message}`, {
      cause: error,
    });
  }
}

/** Stores each asset as `<rootDirectory>/<accountId>/<id>`. Both ids are validated UUIDs. */
export class DirectoryMediaStorage implements MediaStorage {
  constructor(private readonly rootDirectory: string) {}

  async writeFile(key: MediaKey, content: Buffer): Promise<void> {
    const filePath = this.getFilePath(key);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
    try {
      await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async hasFile(key: MediaKey): Promise<boolean> {
    try {
      return (await stat(this.getFilePath(key))).isFile();
    } catch (error) {
      if (getRootCause(error).code === 'ENOENT') return false;
      throw error;
    }
  }

  async openFile(key: MediaKey): Promise<Readable> {
    return (await open(this.getFilePath(key))).createReadStream();
  }

  deleteFile(key: MediaKey): Promise<void> {
    return rm(this.getFilePath(key), { force: true });
  }

  deleteAccountFiles(accountId: string): Promise<void> {
    return rm(path.join(this.rootDirectory, accountId), { recursive: true, force: true });
  }

  private getFilePath({ accountId, id }: MediaKey): string {
    return path.join(this.rootDirectory, accountId, id);
  }
}
