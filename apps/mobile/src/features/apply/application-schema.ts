import { zCreateApplicationRequest, type DriverProfileResponse } from '@longbed/api-client';
import { z } from 'zod';

import { getServerNow } from '@/api/server-clock';
import { bankDetailsSchema, EMPTY_BANK_DETAILS } from '@/features/earnings/bank-details-schema';

export const serverRules = zCreateApplicationRequest.shape;

function isModelYear(text: string): boolean {
  const maxYear = new Date(getServerNow()).getFullYear() + 1;
  return /^\d{4}$/.test(text) && serverRules.truckYear.safeParse(Number(text)).success && Number(text) <= maxYear;
}

export const insuranceSchema = z.object({ insuranceExpiresOn: z.string().min(1, 'Choose the date on your card.') });

export const applicationSchema = z.object({
  legalName: z.string().trim().min(2, 'Enter your name as it’s on your license.'),
  dateOfBirth: z.string().min(1, 'Choose your date of birth.'),
  // The server requires it when several areas are active.
  serviceAreaId: z.string().optional(),
  truckMake: z.string().trim().min(1, 'Enter the make.'),
  truckModel: z.string().trim().min(1, 'Enter the model.'),
  truckYear: z.string().trim().refine(isModelYear, 'Enter a year, like 2021.'),
  plate: z
    .string()
    .refine((text) => /^[a-z\d]{2,8}$/i.test(text.replace(/[\s.\-·•]/g, '')), 'Use 2 to 8 letters and digits.'),
  ...insuranceSchema.shape,
  ...bankDetailsSchema.shape,
  hasConsentedToBackgroundCheck: z.boolean().refine(Boolean, 'We need your consent to run the check.'),
  hasAcceptedDriverTerms: z.boolean().refine(Boolean, 'Accept the terms to drive with Longbed.'),
});

export type ApplicationValues = z.input<typeof applicationSchema>;

export const STEP_NAMES = ['You', 'Truck', 'Insurance', 'Payouts'] as const;

export type StepName = (typeof STEP_NAMES)[number];

export const stepFields: Record<StepName, (keyof ApplicationValues)[]> = {
  You: ['legalName', 'dateOfBirth', 'serviceAreaId'],
  Truck: ['truckMake', 'truckModel', 'truckYear', 'plate'],
  Insurance: ['insuranceExpiresOn'],
  Payouts: [
    'accountHolderName',
    'routingNumber',
    'accountNumber',
    'hasConsentedToBackgroundCheck',
    'hasAcceptedDriverTerms',
  ],
};

/** The field beside which each of the server's refusals belongs. */
export const fieldsByErrorCode: Record<string, keyof ApplicationValues | undefined> = {
  underage: 'dateOfBirth',
  service_area_required: 'serviceAreaId',
  insurance_expired: 'insuranceExpiresOn',
  payment_token_refused: 'accountNumber',
};

/** A rejected applicant starts from their earlier answers. */
export function buildDefaultValues(profile: DriverProfileResponse | null): ApplicationValues {
  return {
    legalName: profile?.legalName ?? '',
    dateOfBirth: profile?.dateOfBirth ?? '',
    serviceAreaId: undefined,
    truckMake: profile?.truckMake ?? '',
    truckModel: profile?.truckModel ?? '',
    truckYear: String(profile?.truckYear ?? ''),
    plate: profile?.plate ?? '',
    insuranceExpiresOn: profile?.insuranceExpiresOn ?? '',
    ...EMPTY_BANK_DETAILS,
    hasConsentedToBackgroundCheck: false,
    hasAcceptedDriverTerms: false,
  };
}
