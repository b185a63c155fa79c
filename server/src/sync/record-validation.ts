import { z } from 'zod';
import { formatIssues, type ValidationIssue } from '../errors/format-issues.js';
import { idSchema } from '../records/field.schema.js';
import { recordDataSchemas } from '../records/record-data.schema.js';
import { MINUTE_MS } from '../utils/duration.js';
import { type Rejection, type SyncRecord, syncRecordSchema } from './sync.schema.js';

const MAX_NESTING_DEPTH = 16;
const MAX_ARRAY_LENGTH = 1000;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface IndexedRecord {
  index: number;
  record: SyncRecord;
}

type ValidationResult = { record: SyncRecord } | { reason: string };

const compiledRecordSchema = z.compile(syncRecordSchema);

function isIdField(schema: unknown): boolean {
  const isWrapper = schema instanceof z.ZodOptional || schema instanceof z.ZodNullable;
  return isWrapper ? isIdField(schema.unwrap()) : schema === idSchema;
}

const idFieldsByType = new Map(
  Object.entries(recordDataSchemas).map(([type, schema]) => [
    type,
    Object.entries(schema.shape).flatMap(([name, field]) => (isIdField(field) ? [name] : [])),
  ]),
);

function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}

/** Finds a value that `jsonb` refuses or changes, or that is too deep or long to validate. */
function findUnstorableValue(value: unknown, depth = 0): Required<ValidationIssue> | undefined {
  if (typeof value === 'string' && !isStorableText(value)) {
    return { path: [], message: 'contains NUL or a lone surrogate' };
  }
  if (typeof value === 'number' && !Number.isFinite(value)) {
    return { path: [], message: 'is not a finite number' };
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > MAX_NESTING_DEPTH) {
    return { path: [], message: `is nested deeper than ${MAX_NESTING_DEPTH} levels` };
  }
  if (Array.isArray(value) && value.length > MAX_ARRAY_LENGTH) {
    return { path: [], message: `has more than ${MAX_ARRAY_LENGTH} elements` };
  }

  for (const key of Object.keys(value)) {
    if (!isStorableText(key)) {
      return { path: [], message: 'has a key that contains NUL or a lone surrogate' };
    }
    const issue = findUnstorableValue(Reflect.get(value, key), depth + 1);
    if (issue) return { ...issue, path: [key, ...issue.path] };
  }
  return undefined;
}

function lowercaseIds(record: SyncRecord): SyncRecord {
  const { id, type, updatedAt, data, isCreateOnly, replacesSince } = record;
  const lowercasedData = data && { ...data };
  for (const field of idFieldsByType.get(type) ?? []) {
    const value = lowercasedData?.[field];
    if (lowercasedData && typeof value === 'string') lowercasedData[field] = value.toLowerCase();
  }
  return {
    id: id.toLowerCase(),
    type,
    updatedAt,
    data: lowercasedData,
    isCreateOnly,
    replacesSince,
  };
}

function validateRecord(input: unknown, now: Date): ValidationResult {
  const issue =
    findUnstorableValue(input) ?? compiledRecordSchema.safeParse(input).error?.issues[0];
  if (issue) return { reason: formatIssues([issue]) };

  // The input is used, because zod's output drops the fields that only a newer app knows.
  const record = input as SyncRecord;
  const updatedAtMs = Date.parse(record.updatedAt);
  if (updatedAtMs > now.getTime() + MAX_CLOCK_SKEW_MS) return { reason: 'clock_skew' };
  if (updatedAtMs < 0) return { reason: 'updatedAt: before 1970' };
  return { record: lowercaseIds(record) };
}

export function validateBatch(
  inputs: unknown[],
  now: Date,
): { valid: IndexedRecord[]; invalid: Rejection[] } {
  const valid: IndexedRecord[] = [];
  const invalid: Rejection[] = [];
  for (const [index, input] of inputs.entries()) {
    const result = validateRecord(input, now);
    if ('reason' in result) invalid.push({ index, reason: result.reason });
    else valid.push({ index, record: result.record });
  }
  return { valid, invalid };
}
