import { statSync } from 'node:fs';
import path from 'node:path';

import { EXPORT_DIRECTORY, PREVIEW_URL } from '../environment';

/** The exported file for `url`, or `index.html` when `url` is a route of the app. */
export function resolvePreviewFile(url: string): string {
  const { pathname } = new URL(url, PREVIEW_URL);
  // Normalizing an absolute path removes every `..`, so the result stays in the export.
  const filePath = path.join(EXPORT_DIRECTORY, path.normalize(decodeURIComponent(pathname)));
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
}
