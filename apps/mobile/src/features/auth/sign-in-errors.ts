import { getErrorMessage, getErrorStatus, isNetworkError } from '@/api/errors';

/** True when the request failed through no fault of what the user entered. */
export function isServiceError(error: unknown): boolean {
  return isNetworkError(error) || (getErrorStatus(error) ?? 0) >= 500;
}

/** Returns the message to show beside the field, unless `error` belongs in the service banner. */
export function getInputErrorMessage(error: unknown): string | undefined {
  return error && !isServiceError(error) ? getErrorMessage(error) : undefined;
}
