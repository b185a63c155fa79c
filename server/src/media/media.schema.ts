import { z } from 'zod';
import { idSchema } from '../records/field.schema.js';

export const MAX_MEDIA_BYTE_COUNT = 25 * 1024 * 1024;

export const MEDIA_CONTENT_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
  'application/pdf',
];

export const assetIdSchema = idSchema.toLowerCase();

/** Multer removes `file` from the body before validation, so it is optional only at run time. */
export const uploadRequestSchema = z
  .object({
    remoteAssetId: assetIdSchema.optional().describe('Generated when absent.'),
    file: z.string().meta({ format: 'binary' }).optional(),
  })
  .meta({ id: 'UploadRequest', required: ['file'] });
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export const uploadReplySchema = z.object({ remoteAssetId: idSchema }).meta({ id: 'UploadReply' });
export type UploadReply = z.infer<typeof uploadReplySchema>;
