import { MAX_FILE_BYTE_COUNT } from '@/api/sync-api';
import type { MediaLibrary } from '@/sync/media-library';

import { RuleError } from '../rule-error';
import type { DocumentInput } from './documents';

export interface DocumentFile {
  uri: string;
  title: string;
  contentType: string;
  /** `null` when the picker does not report it. */
  byteCount: number | null;
}

export interface ImportedFiles {
  inputs: DocumentInput[];
  failures: { title: string; error: unknown }[];
}

/** Copies each file into the media library. A file that fails does not stop the others. */
export async function importDocumentFiles(
  media: MediaLibrary,
  files: readonly DocumentFile[],
): Promise<ImportedFiles> {
  const result: ImportedFiles = { inputs: [], failures: [] };
  for (const { uri, title, contentType, byteCount } of files) {
    try {
      if (byteCount === 0) throw new RuleError('documents.empty');
      // The library checks the size too, but only after it has copied the file.
      if ((byteCount ?? 0) > MAX_FILE_BYTE_COUNT) throw new RuleError('sync.fileError.tooLarge');
      result.inputs.push({ title, remoteAssetId: await media.importFile(uri, contentType) });
    } catch (error) {
      result.failures.push({ title, error });
    }
  }
  return result;
}
