import path from 'node:path';

import { PROJECT_DIRECTORY } from '@dev/scripts/hash-files';

import { buildIfChanged } from './build-if-changed';

buildIfChanged({
  inputPatterns: ['server/{src,dev}/**', 'server/*.json'],
  outputDirectory: path.join(PROJECT_DIRECTORY, 'server/.build/static'),
  command: ['npm', '--prefix', 'server', 'run', 'build:dev'],
});
