import type { ErrorResponse } from '@longbed/api-client';
import { isAxiosError } from 'axios';

import { errorMessages, NETWORK_ERROR_MESSAGE, UNKNOWN_ERROR_MESSAGE } from './error-messages';

/** Returns the HTTP status of a failed request, or undefined when no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the `code` of the server's error response. */
export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data?.code : undefined;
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

/** Returns the words that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  return isNetworkError(error) ? NETWORK_ERROR_MESSAGE : getCodeMessage(getErrorCode(error));
}

/** Returns the words that the user sees for a stored error `code`. */
export function getCodeMessage(code: string | undefined): string {
  return (code && errorMessages[code]) || UNKNOWN_ERROR_MESSAGE;
}
