import type { JobMoney, JobPaymentStatus, OpsJob, OpsPayment } from '@longbed/api-client';
import { formatMoney, formatSignedMoney, joinDetails } from '@longbed/shared';

import { FactList, Pill, Row, Stack, Text, type StatusLook } from '@/components';
import { formatIdentifier, formatInTimezone } from '@/format';

import styles from './job.module.css';
import { AdjustPayDialog } from './money-actions';

const PAYMENT_LOOKS: Record<JobPaymentStatus, StatusLook> = {
  authorized: { label: 'Held on the card', tone: 'info' },
  renewal_due: { label: 'Renewing the hold', tone: 'info' },
  authorization_failed: { label: 'Hold failed', tone: 'danger' },
  capture_pending: { label: 'Capturing', tone: 'accent' },
  payment_failed: { label: 'Failed', tone: 'danger' },
  captured: { label: 'Captured', tone: 'success' },
  not_charged: { label: 'Not charged', tone: 'neutral' },
  written_off: { label: 'Written off', tone: 'neutral' },
};

type Transaction = { id: string; createdAt: string; title: string; detail: string | null; amount: string };

function describePayment({ id, createdAt, purpose, status, method, ...payment }: OpsPayment): Transaction {
  const card = `${method.brand} ${method.lastFour}`;
  return {
    id,
    createdAt,
    title: `${formatIdentifier(purpose)} ${status}`,
    detail: joinDetails(card, payment.declineReason && formatIdentifier(payment.declineReason)),
    amount: formatMoney(status === 'captured' ? payment.captureCents : payment.amountCents),
  };
}

function listTransactions({ payments, refunds, ledgerEntries }: JobMoney): Transaction[] {
  const transactions = [
    ...payments.map(describePayment),
    ...refunds.map((refund) => ({
      ...refund,
      title: `Refund ${refund.status}`,
      detail: refund.reason,
      amount: formatMoney(-refund.amountCents),
    })),
    ...ledgerEntries.map((entry) => ({
      ...entry,
      title: `Driver’s ${formatIdentifier(entry.kind).toLowerCase()}`,
      detail: joinDetails(entry.reason, entry.payoutId && 'in a payout'),
      amount: formatSignedMoney(entry.amountCents),
    })),
  ];
  return transactions.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function MoneyDetails({ job, money }: { job: OpsJob; money: JobMoney }) {
  const { chargeCents, fareCents, rating } = money;

  return (
    <>
      <FactList
        isNumeric
        facts={[
          { label: 'Fare', value: formatMoney(fareCents) },
          chargeCents !== null &&
            chargeCents !== fareCents && { label: 'Charged instead', value: formatMoney(chargeCents) },
          { label: 'Tip', value: formatMoney(money.tipCents) },
          { label: 'Driver earned', value: formatMoney(money.driverPayCents) },
          { label: 'Refunded', value: formatMoney(money.refundedCents) },
          { label: 'Payment', value: <Pill {...PAYMENT_LOOKS[money.paymentStatus]} /> },
          rating && { label: 'Rating', value: joinDetails(`${rating.stars} of 5`, rating.comment) },
        ]}
      />
      <ol className={styles.transactions} aria-label="Transactions">
        {listTransactions(money).map(({ id, createdAt, title, detail, amount }) => (
          <li key={id}>
            <Stack gap={0}>
              <Text>{title}</Text>
              <Text variant="caption">{joinDetails(formatInTimezone(createdAt, job.timezone), detail)}</Text>
            </Stack>
            <data value={amount}>{amount}</data>
          </li>
        ))}
      </ol>
      {money.drivers.length > 0 && (
        <Row>
          <AdjustPayDialog job={job} />
        </Row>
      )}
    </>
  );
}
