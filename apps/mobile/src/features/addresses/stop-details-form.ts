import { zStopRequest } from '@longbed/api-client';
import { z } from 'zod';

import { formatIdentifier, isUsPhoneNumber } from '@/features/auth/identifier';

import type { StopDetails } from './draft-stop';

const optionalText = z
  .string()
  .trim()
  .transform((text) => text || null);

function createApiCheck(name: keyof StopDetails) {
  return (value: unknown) => zStopRequest.shape[name].safeParse(value).success;
}

/** Turns the form's text into `StopDetails`, within the limits of the API's schema. */
export const stopDetailsSchema = z.object({
  unit: optionalText.refine(createApiCheck('unit'), 'Use a shorter unit.'),
  floor: optionalText
    .transform((text) => (text === null ? null : Number(text)))
    .refine(createApiCheck('floor'), 'Enter a floor, like 3.'),
  hasElevator: z.boolean(),
  contactName: optionalText.refine(createApiCheck('contactName'), 'Use a shorter name.'),
  contactPhone: optionalText
    .refine(createApiCheck('contactPhone'), { error: 'Enter a 10-digit US phone number.', abort: true })
    .refine((text) => text === null || isUsPhoneNumber(text), 'Enter a 10-digit US phone number.'),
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
