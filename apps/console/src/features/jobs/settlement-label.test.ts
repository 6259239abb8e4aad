import { expect, it } from 'vitest';

import { formatSettlementLabel } from './settlement-label';

it('names the charge and the driver’s pay', () => {
  expect(formatSettlementLabel('Complete', { chargeCents: '40', driverPayCents: '$8.5' })).toBe(
    'Complete: charge $40.00, pay driver $8.50',
  );
});

it('names no amount while one is unreadable', () => {
  expect(formatSettlementLabel('Complete', { chargeCents: '40', driverPayCents: '' })).toBe('Complete');
});
