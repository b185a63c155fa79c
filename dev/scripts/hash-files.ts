import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const IGNORED_NAMES = ['node_modules', '__tests__', 'dist'];

/** A cache key for the names and contents of the project files that match `patterns`. */
export function hashFiles(patterns: string[]): string {
  const filePaths = globSync(patterns, {
    cwd: PROJECT_DIRECTORY,
    withFileTypes: true,
    exclude: (entry) => IGNORED_NAMES.includes(entry.name),
  })
    .filter((entry) => entry.isFile())
    .map((entry) => path.resolve(PROJECT_DIRECTORY, entry.parentPath, entry.name));

  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) {
    hash.update(path.relative(PROJECT_DIRECTORY, filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex').slice(0, 12);
}
