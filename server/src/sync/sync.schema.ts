import { z } from 'zod';
import { idSchema, instantSchema } from '../records/field.schema.js';
import { recordDataSchemas, type RecordType } from '../records/record-data.schema.js';

export const MAX_BATCH_RECORD_COUNT = 1000;

function getComponentName(type: string): string {
  return `${type.charAt(0).toUpperCase()}${type.slice(1)}Record`;
}

function createRecordSchema(type: string, dataSchema: z.ZodObject) {
  return z
    .object({
      id: idSchema,
      type: z.literal(type),
      updatedAt: instantSchema,
      data: dataSchema.nullable().describe('null is a tombstone.'),
      isCreateOnly: z.boolean().optional().describe('Push only: a live stored record stays.'),
      replacesSince: instantSchema
        .optional()
        .describe('Push only, with isCreateOnly: an unedited version this recent does not stay.'),
    })
    .meta({ id: getComponentName(type) });
}

type RecordSchema = ReturnType<typeof createRecordSchema>;

const recordSchemas = Object.entries(recordDataSchemas).map(([type, dataSchema]) =>
  createRecordSchema(type, dataSchema),
) as [RecordSchema, ...RecordSchema[]];

export const syncRecordSchema = z.discriminatedUnion('type', recordSchemas).meta({
  id: 'SyncRecord',
  discriminator: {
    propertyName: 'type',
    mapping: Object.fromEntries(
      Object.keys(recordDataSchemas).map((type) => [
        type,
        `#/components/schemas/${getComponentName(type)}`,
      ]),
    ),
  },
});

/** `data` is open, because it can hold fields that only a newer app knows. */
export interface SyncRecord {
  id: string;
  type: RecordType;
  updatedAt: string;
  data: Record<string, unknown> | null;
  isCreateOnly?: boolean;
  replacesSince?: string;
}

/** Elements are documented as records but validated one by one, so that one cannot fail a batch. */
export const pushRequestSchema = z
  .object({
    records: z
      .array(z.unknown().meta({ $ref: '#/components/schemas/SyncRecord' }))
      .max(MAX_BATCH_RECORD_COUNT),
  })
  .meta({ id: 'PushRequest' });
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectionSchema = z
  .object({
    index: z.int().min(0).max(MAX_BATCH_RECORD_COUNT),
    reason: z.string().describe('`clock_skew`, or a short text that names the field.'),
  })
  .meta({ id: 'Rejection' });
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushReplySchema = z
  .object({ rejected: z.array(rejectionSchema), superseded: z.array(syncRecordSchema) })
  .meta({ id: 'PushReply' });

export interface PushReply {
  rejected: Rejection[];
  superseded: SyncRecord[];
}

/** `z.coerce` would also read an empty string as 0 and `0x10` as 16. */
function parseDigits(value: unknown): unknown {
  return typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value;
}

export const pullQuerySchema = z.object({
  since: z.preprocess(parseDigits, z.int().min(0)).describe('The last `cursor`; 0 at first.'),
  epoch: idSchema.optional().describe('The `epoch` that came with that cursor.'),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullReplySchema = z
  .object({
    records: z.array(syncRecordSchema),
    cursor: z.int().min(0),
    hasMore: z.boolean(),
    epoch: idSchema.describe('Changes after a restore: pull from 0, then push what is missing.'),
    serverTime: instantSchema,
  })
  .meta({ id: 'PullReply' });

export interface PullReply extends Omit<z.infer<typeof pullReplySchema>, 'records'> {
  records: SyncRecord[];
}
