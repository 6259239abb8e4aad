import { expect, it } from 'vitest';

import { formatAuditDetails } from './audit-text';

it.each([
  [{ amount_cents: 1200, result: 'clear' }, 'Amount $12.00 · Result: clear'],
  [{ assignee_id: '7f3a92c1-0000-4000-8000-000000000000' }, 'Assignee 7F3A-92C1'],
  [{ assignee_id: null }, ''],
])('formats the details %o as "%s"', (details, expectedText) => {
  expect(formatAuditDetails(details)).toBe(expectedText);
});
