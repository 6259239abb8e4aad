import { z } from 'zod';

import { getCodeMessage } from '@/api/errors';

const US_PHONE_PATTERN = /^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/;
const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

function stripPhonePunctuation(text: string): string {
  return text.replace(/[^\p{L}\d+@]/gu, '');
}

/** Catches a typo before a request is sent. The server normalizes the identifier and has the last word. */
export const identifierSchema = z
  .string()
  .trim()
  .refine(
    (text) => EMAIL_PATTERN.test(text) || US_PHONE_PATTERN.test(stripPhonePunctuation(text)),
    getCodeMessage('invalid_identifier'),
  );

/** Formats a normalized phone number as `(202) 555-0142`, and leaves an email address unchanged. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(US_PHONE_PATTERN, '($1) $2-$3');
}
