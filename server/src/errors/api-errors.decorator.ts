import { applyDecorators } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { type ErrorCode, errorReplySchema, errorStatusByCode } from './error.schema.js';

/** Documents the error codes of an operation, grouped by HTTP status. */
export function ApiErrors(...codes: ErrorCode[]): MethodDecorator {
  const codesByStatus = Map.groupBy(
    [...codes, 'service_unavailable' as const],
    (code) => errorStatusByCode[code],
  );
  return applyDecorators(
    ...[...codesByStatus].map(([status, statusCodes]) =>
      ApiResponse({
        status,
        description: statusCodes.map((code) => `\`${code}\``).join(', '),
        standardSchema: errorReplySchema,
      }),
    ),
  );
}
