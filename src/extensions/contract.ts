import { z } from 'zod';

import { recordSchemas } from '@/database/record-types';
import { WEIGHT_UNITS } from '@/utils/weight-unit';

// targets/_shared/Contract.swift declares the same fields. CI compares the two files.

/** Raise it when a field is removed or changes its meaning. */
export const CONTRACT_VERSION = 1;

/** What Today shows on `date`, if no record changes until then. */
export const snapshotDaySchema = z.object({
  date: z.iso.date(),
  /** The day's tasks are the first `dueCount` of the snapshot's. */
  dueCount: z.int(),
  /** The first `overdueCount` of them are late. */
  overdueCount: z.int(),
  spokenSummary: z.string(),
});

export const snapshotTaskSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  detail: z.string(),
  animalId: z.uuid().nullable(),
  /** It is answered with Ate or Refused instead of Done. */
  isFeeding: z.boolean(),
});

export const snapshotAnimalSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  speciesName: z.string(),
  /** What a `logFeeding` command logs, or "" when the food is unknown. */
  meal: z.string(),
});

export const snapshotSchema = z.object({
  version: z.literal(CONTRACT_VERSION),
  /** `null` when signed out. */
  accountId: z.string().nullable(),
  weightUnit: z.enum(WEIGHT_UNITS),
  days: z.array(snapshotDaySchema),
  /** The earliest first. A long list is truncated, and `dueCount` stays exact. */
  tasks: z.array(snapshotTaskSchema),
  animals: z.array(snapshotAnimalSchema),
  /** It exceeds the length of `animals` when the watch's copy is truncated. */
  animalCount: z.int(),
});

const commandBaseSchema = z.object({
  version: z.literal(CONTRACT_VERSION),
  id: z.uuid(),
  accountId: z.string(),
  createdAt: z.iso.datetime({ offset: true }),
});

export const commandSchema = z.discriminatedUnion('type', [
  commandBaseSchema.extend({ type: z.literal('completeTask'), taskId: z.uuid() }),
  commandBaseSchema.extend({
    type: z.literal('logFeeding'),
    animalId: z.uuid(),
    accepted: recordSchemas.feeding.shape.accepted,
    /** The feed task that the keeper answered, if any. */
    taskId: z.uuid().optional(),
  }),
  commandBaseSchema.extend({
    type: z.literal('logWeight'),
    animalId: z.uuid(),
    value: z.number().positive(),
    unit: z.enum(WEIGHT_UNITS),
  }),
]);

/** The acknowledgement of a command. Its sender stops resending it. */
export const receiptSchema = z.object({
  commandId: z.string(),
  /** Why nothing was saved, in the keeper's words. `null` when the command was applied. */
  rejectionReason: z.string().nullable(),
});

export type Snapshot = z.output<typeof snapshotSchema>;
export type SnapshotDay = z.output<typeof snapshotDaySchema>;
export type SnapshotTask = z.output<typeof snapshotTaskSchema>;
export type SnapshotAnimal = z.output<typeof snapshotAnimalSchema>;
export type Command = z.output<typeof commandSchema>;
export type Receipt = z.output<typeof receiptSchema>;

export const SIGNED_OUT_SNAPSHOT: Snapshot = {
  version: CONTRACT_VERSION,
  accountId: null,
  weightUnit: 'g',
  days: [],
  tasks: [],
  animals: [],
  animalCount: 0,
};
