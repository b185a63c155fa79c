import { z } from 'zod';

import { RECORD_TYPES } from '@/database/record-types';
import { MEDIA_CONTENT_TYPES } from '@/sync/media-library';

export const BACKUP_FORMAT = 'scutebook-backup';

/** Raise it when a record type or field is added: an older app would drop what it does not know. */
export const BACKUP_VERSION = 1;

export const MANIFEST_NAME = 'manifest.json';

/** The part of the manifest that every version keeps. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  /** Each entry is a JSON array of records of one type. */
  pages: z.array(z.object({ name: z.string(), type: z.enum(RECORD_TYPES) })),
  files: z.array(
    z.object({ name: z.string(), assetId: z.uuid(), contentType: z.enum(MEDIA_CONTENT_TYPES) }),
  ),
  /** Files that records refer to, but that the device did not have. */
  missingFileCount: z.int().min(0),
});

export type Manifest = z.output<typeof manifestSchema>;

/** Progress counts bytes of files. A page of records takes about as long as this many. */
export const PAGE_PROGRESS_BYTE_COUNT = 1_000_000;
