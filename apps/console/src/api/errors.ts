import { getErrorResponse, isNetworkError } from '@longbed/api-client';

const NETWORK_ERROR_MESSAGE = 'We can’t reach the server. Check your connection and try again.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong on the server. Try again.';

/** An agent's words for each `code` of the server's error responses. */
const ERROR_MESSAGES: Record<string, string> = {
  background_check_not_clear: 'Record a clear background check first.',
  charge_out_of_range: 'The charge must be between what is already captured and the fare.',
  code_expired: 'That code has expired or was tried too often. Send a new one.',
  conflict: 'Someone changed this a moment ago. Take another look.',
  driver_state_changed: 'This driver’s status changed a moment ago. Take another look.',
  driver_account_deleted: 'This driver deleted their account and can no longer be paid.',
  driver_not_on_job: 'That driver never held this job.',
  email_unavailable: 'We can’t send email right now. Try again in a moment.',
  forbidden: 'This account has no ops access.',
  insurance_expired: 'That insurance has expired. The driver needs to upload a current card.',
  invalid_identifier: 'Enter an email address or a US phone number.',
  invalid_request: 'The address or something you entered isn’t valid.',
  invalid_settlement: 'Those amounts don’t fit this job. Neither can be more than the fare.',
  job_state_changed: 'This job moved on a moment ago. Take another look.',
  not_found: 'We couldn’t find that record. Check the link.',
  own_record: 'You’re a party to this record, so another agent has to handle it.',
  payload_too_large: 'That file is too large.',
  payment_outcome_unknown: 'The payment provider hasn’t answered. Try again: it won’t be sent twice.',
  payment_pending: 'A payment on this job is still processing. Try again in a moment.',
  phone_sign_in_unavailable: 'We can’t text codes. Use your email address.',
  photo_not_found: 'An attached photo is no longer stored. Remove it and attach it again.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  refund_declined: 'The payment provider declined the refund.',
  refund_partly_declined: 'Only part of the refund went through. Check the job before you send the rest.',
  refund_exceeds_capture: 'That’s more than is left to refund. Another agent may have just refunded this job.',
  request_id_reused: 'Your earlier attempt went through. Check the job before you send another.',
  unavailable: 'The server is briefly unavailable. Try again in a moment.',
  underage: 'This applicant is too young to drive.',
  wrong_code: 'That code isn’t right. Check it and try again.',
};

/** A chosen file cannot be used. `message` is in the agent's words. */
export class InvalidFileError extends Error {}

export function getErrorMessage(error: unknown): string {
  if (error instanceof InvalidFileError) return error.message;
  if (isNetworkError(error)) return NETWORK_ERROR_MESSAGE;
  const response = getErrorResponse(error);
  // The server words this one for agents, with the position of the fault.
  if (response?.code === 'invalid_boundary') return response.message;
  return ERROR_MESSAGES[response?.code ?? ''] ?? UNKNOWN_ERROR_MESSAGE;
}
