import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hashFiles, PROJECT_DIRECTORY } from '@dev/scripts/hash-files';

interface Build {
  inputPatterns: string[];
  outputDirectory: string;
  command: [executable: string, ...parameters: string[]];
}

/** Runs `command` unless `outputDirectory` was built from the same input files. */
export function buildIfChanged({ inputPatterns, outputDirectory, command }: Build): void {
  const inputHash = hashFiles(inputPatterns);
  const hashPath = path.join(outputDirectory, '.input-hash');
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash) return;

  const [executable, ...parameters] = command;
  console.error(`Running ${command.join(' ')}`);
  rmSync(hashPath, { force: true });
  try {
    execFileSync(executable, parameters, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
  } catch (error) {
    // tsc reports its errors on standard output.
    if (error instanceof Error && 'stdout' in error) console.error(error.stdout);
    process.exit(1);
  }
  writeFileSync(hashPath, inputHash);
}
