import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { EXPORT_DIRECTORY, PREVIEW_PORT } from '../environment';
import { buildIfChanged } from './build-if-changed';
import { resolvePreviewFile } from './preview-files';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
  '.svg': 'image/svg+xml',
};

const EXPORT_OPTIONS = ['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];

// The export must call `PREVIEW_API_HOST`, the preview's default.
delete process.env.API_URL;
delete process.env.EXPO_PUBLIC_API_PORT;

buildIfChanged({
  inputPatterns: ['{src,assets}/**', 'dev/*', 'dev/!(scripts|testing)/**', '*.{ts,js,json}'],
  outputDirectory: EXPORT_DIRECTORY,
  command: ['npx', 'expo', 'export', ...EXPORT_OPTIONS, 'dev'],
});

createServer((request, response) => {
  const filePath = resolvePreviewFile(request.url ?? '/');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'max-age=600' });
  createReadStream(filePath).pipe(response);
}).listen(PREVIEW_PORT, '127.0.0.1');
