import { getErrorCode, getErrorStatus, isNetworkError } from '@longbed/api-client';

import { errorMessages, NETWORK_ERROR_MESSAGE, UNKNOWN_ERROR_MESSAGE } from './error-messages';

export { getErrorCode, getErrorStatus, isNetworkError, isRetryableError } from '@longbed/api-client';

/** True after a network error or a 5xx: the input was not refused, and the request may have taken effect. */
export function isServiceError(error: unknown): boolean {
  return isNetworkError(error) || (getErrorStatus(error) ?? 0) >= 500;
}

/** Returns the words that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  return isNetworkError(error) ? NETWORK_ERROR_MESSAGE : getCodeMessage(getErrorCode(error));
}

/** Returns the words that the user sees for a stored error `code`. */
export function getCodeMessage(code: string | undefined): string {
  return (code && errorMessages[code]) || UNKNOWN_ERROR_MESSAGE;
}
