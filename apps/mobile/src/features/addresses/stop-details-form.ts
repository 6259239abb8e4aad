import { zStopRequest } from '@longbed/api-client';
import { z } from 'zod';

import { formatIdentifier } from '@/features/auth/identifier';

import type { StopDetails } from './draft-stop';

const US_PHONE_DIGITS_PATTERN = /^1?[2-9]\d{2}[2-9]\d{6}$/;

const optionalText = z
  .string()
  .trim()
  .transform((text) => text || null);

function isAllowed(name: keyof StopDetails) {
  return (value: unknown) => zStopRequest.shape[name].safeParse(value).success;
}

/** Turns the form's text into `StopDetails`, within the limits of the API's schema. */
export const stopDetailsSchema = z.object({
  unit: optionalText.refine(isAllowed('unit'), 'Use a shorter unit.'),
  floor: optionalText
    .transform((text) => (text === null ? null : Number(text)))
    .refine(isAllowed('floor'), 'Enter a floor, like 3.'),
  hasElevator: z.boolean(),
  contactName: optionalText.refine(isAllowed('contactName'), 'Use a shorter name.'),
  contactPhone: optionalText
    .refine(isAllowed('contactPhone'), { error: 'Enter a 10-digit US phone number.', abort: true })
    .refine(
      (text) => text === null || US_PHONE_DIGITS_PATTERN.test(text.replace(/\D/g, '')),
      'Enter a 10-digit US phone number.',
    ),
});

export type StopDetailsValues = z.input<typeof stopDetailsSchema>;

export function toStopDetailsValues(details: StopDetails): StopDetailsValues {
  return {
    unit: details.unit ?? '',
    floor: String(details.floor ?? ''),
    hasElevator: details.hasElevator,
    contactName: details.contactName ?? '',
    contactPhone: formatIdentifier(details.contactPhone ?? ''),
  };
}
