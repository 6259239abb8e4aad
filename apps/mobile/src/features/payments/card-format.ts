import type { CardSummary, PaymentMethodResponse } from '@longbed/api-client';
import { number as inspectCardNumber } from 'card-validator';

import { getServerNow } from '@/api/server-clock';

const UNKNOWN_CARD_TYPE = { niceType: undefined, gaps: [4, 8, 12], lengths: [19], code: { size: 3 } };

export function keepDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the name, digit groups and security code size of the brand that `cardNumber` starts with. */
export function getCardType(cardNumber: string) {
  return inspectCardNumber(keepDigits(cardNumber)).card ?? UNKNOWN_CARD_TYPE;
}

/** Groups the digits as they are printed on the card. */
export function formatCardNumber(text: string): string {
  const { gaps, lengths } = getCardType(text);
  const digits = keepDigits(text).slice(0, Math.max(...lengths));
  return Array.from(digits, (digit, index) => (gaps.includes(index) ? ` ${digit}` : digit)).join('');
}

/** Rewrites typed or autofilled text (`429`, `1/29`, `04/2029`) as MM/YY. */
export function formatExpiry(text: string): string {
  const digits = keepDigits(text.trim().replace(/^([2-9]|1(?=\s*\/))/, '0$1'));
  const year = digits.slice(2).replace(/^20(?=\d\d)/, '');
  return year ? `${digits.slice(0, 2)}/${year.slice(0, 2)}` : digits;
}

export function maskNumber(name: string, lastFour: string): string {
  return `${name} ···· ${lastFour}`;
}

export function formatCard({ brand, lastFour }: CardSummary): string {
  return maskNumber(brand, lastFour);
}

/** A card works through the last day of its expiry month. */
export function describeExpiry({ expiryMonth, expiryYear }: PaymentMethodResponse): string {
  const isExpired = getServerNow() >= new Date(expiryYear, expiryMonth).getTime();
  return `${isExpired ? 'Expired' : 'Expires'} ${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
}
