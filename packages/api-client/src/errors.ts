import { isAxiosError } from 'axios';

import type { ErrorResponse } from './generated/types.gen';

/** Returns the HTTP status of a failed request, or undefined when no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
}

/** Returns the `code` of the server's error response. */
export function getErrorCode(error: unknown): string | undefined {
  return getErrorResponse(error)?.code;
}

/** True when a request timed out or did not reach the server. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** True when the same request may succeed later: a network error, 408, 429 or 5xx. */
export function isRetryableError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return isNetworkError(error) || status === 408 || status === 429 || status >= 500;
}
