import { isAxiosError } from 'axios';

import type { ErrorCode } from './generated/types.gen';
import { zErrorReply } from './generated/zod.gen';

/** `unreachable` means that no reply arrived: no network, a timeout or an aborted request. */
export type ApiErrorCode = ErrorCode | 'unreachable';

/** For a reply without the server's error body, such as one from a reverse proxy. */
const CODE_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

/** A failed request. Unlike an `AxiosError`, it holds no token and no request body. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    detail = '',
  ) {
    super(`Request failed with ${code} ${detail}`.trim());
  }
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) return new ApiError('unreachable');
  const { data, status } = error.response;
  const reply = zErrorReply.safeParse(data).data;
  const code = reply?.code ?? CODE_BY_STATUS[status] ?? 'service_unavailable';
  return new ApiError(code, `(status ${status})`);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
