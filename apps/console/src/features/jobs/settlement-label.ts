import { formatTypedMoney } from '@/components/form-schemas';

type TypedAmounts = { chargeCents?: string; driverPayCents?: string };

/** `Complete: charge $40.00, pay driver $34.00`. Only `action` while either text is not an amount. */
export function formatSettlementLabel(action: string, { chargeCents, driverPayCents }: TypedAmounts): string {
  const charge = formatTypedMoney(chargeCents);
  const driverPay = formatTypedMoney(driverPayCents);
  return charge && driverPay ? `${action}: charge ${charge}, pay driver ${driverPay}` : action;
}
