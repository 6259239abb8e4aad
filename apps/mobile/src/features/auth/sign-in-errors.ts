import { getErrorMessage, isServiceError } from '@/api/errors';

/** Returns the message to show beside the field, unless `error` belongs in the service banner. */
export function getInputErrorMessage(error: unknown): string | undefined {
  return error && !isServiceError(error) ? getErrorMessage(error) : undefined;
}
