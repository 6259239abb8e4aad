import { z } from 'zod';

import { getCodeMessage } from '@/api/errors';

const US_PHONE_PATTERN = /^(?:\+?1)?([2-9]\d{2})([2-9]\d{2})(\d{4})$/;
const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

/** Ignores spaces and punctuation. */
export function isUsPhoneNumber(text: string): boolean {
  return US_PHONE_PATTERN.test(text.replace(/[^\p{L}\d+@]/gu, ''));
}

/** Catches a typo before a request is sent. The server normalizes and validates the identifier again. */
export const identifierSchema = z
  .string()
  .trim()
  .refine((text) => EMAIL_PATTERN.test(text) || isUsPhoneNumber(text), getCodeMessage('invalid_identifier'));

/** Formats a normalized phone number as `(202) 555-0142`, and leaves an email address unchanged. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(US_PHONE_PATTERN, '($1) $2-$3');
}
