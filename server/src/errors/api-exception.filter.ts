import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { isForeignKeyViolation, isTransientDatabaseError } from '../database/database-error.js';
import { ApiError, createUnauthorizedError } from './api.error.js';
import { summarizeError } from './error-cause.js';
import type { ErrorCode } from './error.schema.js';

const codeByFrameworkStatus: Partial<Record<number, ErrorCode>> = {
  400: 'invalid_request',
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  503: 'service_unavailable',
};

/** Nest throws `HttpException`; Express's router and body parser set `status` on an `Error`. */
function getFrameworkStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'status' in error ? Number(error.status) : 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Error) {
    const code = codeByFrameworkStatus[getFrameworkStatus(error)];
    if (code) return new ApiError(code, error.message);
  }
  // Every foreign key refers to an account or a session, so it was deleted during this request.
  if (isForeignKeyViolation(error)) return createUnauthorizedError();
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable. Retry the request.');
  }
  return new ApiError('internal_error', 'The request failed because of a server error.');
}

/** Gives every failure the reply `{ statusCode, code, message }`. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { statusCode, code, message, retryAfterSeconds } = convertToApiError(error);
    if (statusCode >= 500) this.logger.error({ msg: message, cause: summarizeError(error) });

    const response = host.switchToHttp().getResponse<Response>();
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.status(statusCode).json({ statusCode, code, message });
  }
}
