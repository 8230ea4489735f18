// Converts whatever a request throws into one error type.
import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from '../api';

const GATEWAY_FAILURE_STATUSES = [502, 504];

type ApiErrorCode = ErrorCode | 'no_connection' | 'unexpected';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** camelCase name of the request field that the server refused. */
    readonly field: string | null = null,
    /** HTTP status, or null without a response. */
    readonly status: number | null = null,
    /** Time until a rate-limited request may be repeated. */
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function parseApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<ErrorBody | null>(error)) {
    return new ApiError('unexpected', String(error));
  }
  if (!error.response) {
    return new ApiError('no_connection', error.message);
  }
  const { data, status } = error.response;
  if (typeof data?.code === 'string') {
    return new ApiError(data.code, data.message, data.field, status, data.retryAfterSeconds);
  }
  // A reverse proxy answers with its own page when it cannot reach the server.
  const code = GATEWAY_FAILURE_STATUSES.includes(status) ? 'no_connection' : 'unexpected';
  return new ApiError(code, error.message, null, status);
}
