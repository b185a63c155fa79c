import { createRequire } from 'node:module';
import path from 'node:path';

// Sources, the release build and the dev build sit at different depths below package.json.
const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('#package.json'));

export function resolvePackagePath(relativePath: string): string {
  return path.join(packageDirectory, relativePath);
}
