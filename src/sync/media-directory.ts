import type { FormFile } from '@/api/sync-api';

/** One account's files on this device, addressed by relative name. */
export interface MediaDirectory {
  /** Valid only for this launch, so it is never stored. */
  getUri(fileName: string): string;
  /** Resolves to the file's size in bytes. */
  copyFile(sourceUri: string, fileName: string): Promise<number>;
  writeFile(fileName: string, bytes: Uint8Array<ArrayBuffer>, contentType: string): Promise<void>;
  /** `null` when the file does not exist. */
  getFormFile(fileName: string, contentType: string): FormFile | null;
  /** Has no effect on a file that does not exist. */
  deleteFile(fileName: string): Promise<void>;
  deleteAll(): Promise<void>;
}
