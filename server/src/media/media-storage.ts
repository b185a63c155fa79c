import type { Readable } from 'node:stream';

export interface MediaKey {
  accountId: string;
  id: string;
}

export abstract class MediaStorage {
  /** Stores all of `content` or none of it. A full volume rejects with `ENOSPC` or `EDQUOT`. */
  abstract writeFile(key: MediaKey, content: Buffer): Promise<void>;
  abstract hasFile(key: MediaKey): Promise<boolean>;
  abstract openFile(key: MediaKey): Promise<Readable>;
  abstract deleteFile(key: MediaKey): Promise<void>;
  abstract deleteAccountFiles(accountId: string): Promise<void>;
}
