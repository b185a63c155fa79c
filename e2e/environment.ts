import path from 'node:path';

const DEFAULT_DATABASE_URL = 'postgres://scutebook:scutebook@localhost:5432/scutebook';

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4100);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/**
 * The server address that the preview calls. Chromium maps it to `API_PORT`, so neither the export
 * nor Metro's cache depends on the ports of a run, and a test never reaches `npm run dev`.
 */
export const PREVIEW_API_HOST = 'localhost:3000';

export const OUTPUT_DIRECTORY = path.join(__dirname, 'output');
export const EXPORT_DIRECTORY = path.resolve(
  process.env.E2E_EXPORT_DIRECTORY ?? path.join(OUTPUT_DIRECTORY, 'preview'),
);

/** The PostgreSQL server of `DATABASE_URL`, with a database of the tests' own. */
export function getDatabaseUrl(nameSuffix = ''): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = (process.env.E2E_DATABASE_NAME ?? 'scutebook_e2e') + nameSuffix;
  return url.href;
}
