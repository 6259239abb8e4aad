import type { EarningsSummary, PaymentMethodResponse, ReceiptResponse } from '@longbed/api-client';
import MockAdapter from 'axios-mock-adapter';

import { tokenizationClient } from '@/features/payments/tokenization';

import { fillFields } from './form-actions';
import { httpMock } from './http';

const TOKENIZATION_URL = 'https://vendor.test/tokens';

export const vendorMock = new MockAdapter(tokenizationClient);

/** Makes the payment vendor answer every card and bank account with the token "token-1". */
export function mockTokenization() {
  httpMock.onGet('/config').reply(200, { paymentTokenizationUrl: TOKENIZATION_URL });
  vendorMock.onPost(TOKENIZATION_URL).reply(200, { token: 'token-1' });
}

export function mockCards(...cards: PaymentMethodResponse[]) {
  httpMock.onGet('/payment-methods').reply(200, { items: cards, nextCursor: null });
}

export function fillCard(number = '5555555555554444') {
  return fillFields({ 'Card number': number, Expires: '1234', 'Security code': '123', 'Billing ZIP code': '20002' });
}

export function buildCard(overrides: Partial<PaymentMethodResponse> = {}): PaymentMethodResponse {
  return {
    id: 'card-1',
    brand: 'Visa',
    lastFour: '4242',
    expiryMonth: 12,
    expiryYear: 2034,
    isDefault: true,
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<ReceiptResponse> = {}): ReceiptResponse {
  return {
    lines: [{ kind: 'fare', label: 'Fare', amountCents: 7600 }],
    totalCents: 7600,
    breakdown: { baseCents: 2500, distanceCents: 1632, sizeCents: 3500, roundingCents: -32, minimumCents: 0 },
    dueCents: 0,
    cards: [{ brand: 'Visa', lastFour: '4242' }],
    tipOptions: {
      presets: [
        { percent: 10, amountCents: 760 },
        { percent: 15, amountCents: 1140 },
        { percent: 20, amountCents: 1520 },
      ],
      maxCents: 20_000,
      availableUntil: '2027-01-17T15:22:00-05:00',
    },
    rating: null,
    canReportDamage: true,
    ...overrides,
  };
}

export function buildEarnings(overrides: Partial<EarningsSummary> = {}): EarningsSummary {
  return {
    today: { totalCents: 7600, tripCount: 1, fareShareCents: 6460, tipCents: 1140, otherCents: 0 },
    nextPayout: { date: '2027-01-19', amountCents: 30_105 },
    account: { bankName: 'Test Bank', lastFour: '6789' },
    failedPayoutCents: 0,
    ...overrides,
  };
}

afterEach(() => vendorMock.reset());
