import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { ApiError } from './api.error.js';
import { formatIssues } from './format-issues.js';

/**
 * Validates a parameter against its `schema`. Nest's `StandardSchemaValidationPipe` also deletes
 * keys such as `prototype` at any depth, but the unknown fields of a record must stay untouched.
 */
export class ValidationPipe implements PipeTransform {
  async transform(value: unknown, { schema, type, data }: ArgumentMetadata): Promise<unknown> {
    if (!schema) return value;
    const result = await schema['~standard'].validate(value);
    if (result.issues) {
      throw new ApiError(
        'invalid_request',
        `Invalid ${data ?? type}. ${formatIssues(result.issues)}`,
      );
    }
    return result.value;
  }
}
