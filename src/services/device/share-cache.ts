import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createId } from '@/utils/id';

import type { FileDescription } from '../sharing';

/** The receiving app may still be uploading a recent file. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/**
 * A file that does not exist yet, alone in a cache directory whose name starts with its creation
 * time. A backup is large, so expired directories are deleted here.
 */
export function createShareFile(fileName: string): File {
  const parent = new Directory(Paths.cache, 'shared');
  const directory = new Directory(parent, `${Date.now()}-${createId()}`);
  directory.create({ intermediates: true });
  for (const sibling of parent.list()) {
    if (parseInt(sibling.name, 10) < Date.now() - RETENTION_MS) sibling.delete();
  }
  return new File(directory, fileName);
}

export function openShareSheet(file: File, description: FileDescription): Promise<void> {
  const { contentType, fileName } = description;
  return shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
}
