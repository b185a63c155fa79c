import { z } from 'zod';

/** The HTTP status of each machine-readable error code. */
export const errorStatusByCode = {
  invalid_request: 400,
  invalid_offer_code: 400,
  unauthorized: 401,
  wrong_code: 401,
  expired_code: 401,
  not_found: 404,
  payload_too_large: 413,
  storage_limit_exceeded: 413,
  unsupported_media_type: 415,
  too_many_tries: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof errorStatusByCode;

const errorCodeSchema = z.enum(Object.keys(errorStatusByCode)).meta({ id: 'ErrorCode' });

export const errorReplySchema = z
  .object({ statusCode: z.int().min(400).max(599), code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorReply' });
