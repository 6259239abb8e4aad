import { formatTypedMoney } from '@/components/form-schemas';

type TypedAmounts = { chargeCents?: string; driverPayCents?: string };

/**
 * `Complete: charge $40.00, pay driver $34.00`. Only `action` while either text is not an amount.
 * With `isPayAdded`, the charge is still a total, but the pay comes on top of what the driver already has.
 */
export function formatSettlementLabel(
  action: string,
  { chargeCents, driverPayCents }: TypedAmounts,
  { isPayAdded = false } = {},
): string {
  const charge = formatTypedMoney(chargeCents);
  const driverPay = formatTypedMoney(driverPayCents);
  if (!charge || !driverPay) return action;
  return isPayAdded
    ? `${action}: ${charge} in total, driver +${driverPay}`
    : `${action}: charge ${charge}, pay driver ${driverPay}`;
}
