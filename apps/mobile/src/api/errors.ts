import { getErrorCode, isNetworkError } from '@longbed/api-client';

import { errorMessages, NETWORK_ERROR_MESSAGE, UNKNOWN_ERROR_MESSAGE } from './error-messages';

export { getErrorCode, getErrorStatus, isNetworkError, isRetryableError } from '@longbed/api-client';

/** Returns the words that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  return isNetworkError(error) ? NETWORK_ERROR_MESSAGE : getCodeMessage(getErrorCode(error));
}

/** Returns the words that the user sees for a stored error `code`. */
export function getCodeMessage(code: string | undefined): string {
  return (code && errorMessages[code]) || UNKNOWN_ERROR_MESSAGE;
}
