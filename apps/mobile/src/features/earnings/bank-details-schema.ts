import { z } from 'zod';

const ROUTING_WEIGHTS = [3, 7, 1];

/** The ABA check: the digits, weighted 3, 7, 1 in turn, sum to a positive multiple of 10. */
function hasValidChecksum(routingNumber: string): boolean {
  const sum = Array.from(routingNumber).reduce(
    (total, digit, index) => total + Number(digit) * (ROUTING_WEIGHTS[index % ROUTING_WEIGHTS.length] ?? 0),
    0,
  );
  return sum > 0 && sum % 10 === 0;
}

export const bankDetailsSchema = z.object({
  accountHolderName: z.string().trim().min(1, 'Enter the name on the account.').max(100, 'That name is too long.'),
  routingNumber: z
    .string()
    .regex(/^\d{9}$/, 'A routing number has 9 digits.')
    .refine(hasValidChecksum, 'That routing number isn’t right. Check each digit.'),
  accountNumber: z.string().regex(/^\d{4,17}$/, 'An account number has 4 to 17 digits.'),
});

export type BankDetails = z.infer<typeof bankDetailsSchema>;

export const EMPTY_BANK_DETAILS: BankDetails = { accountHolderName: '', routingNumber: '', accountNumber: '' };
