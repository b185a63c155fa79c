import path from 'node:path';

import { getDatabaseUrl, OUTPUT_DIRECTORY } from '../environment';

export const DATABASE_URL = getDatabaseUrl('_simulation');
export const MEDIA_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'simulation/media');

export const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
export const SEED_COUNT = Number(process.env.SEED_COUNT ?? 10);
