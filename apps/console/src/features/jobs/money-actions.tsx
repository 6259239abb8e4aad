import {
  adjustDriverPay,
  refundJob,
  settleCancelledJob,
  writeOffJob,
  zAdjustmentRequest,
  type JobMoney,
  type OpsJob,
} from '@longbed/api-client';
import { formatMoney } from '@longbed/shared';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  ActionDialog,
  buildMoneySchema,
  Button,
  ChoiceField,
  formatTypedMoney,
  MoneyField,
  ReasonDialog,
  ReasonField,
  reasonSchema,
  Row,
} from '@/components';
import { getPersonName } from '@/format';

import { findLateDriver, listJobDrivers } from './job-drivers';
import { formatSettlementLabel } from './settlement-label';

type MoneyDialogProps = { job: OpsJob; money: JobMoney };

const MAX_ADJUSTMENT_CENTS = zAdjustmentRequest.shape.amountCents.maxValue ?? Infinity;
const DIRECTION_LABELS = { add: 'Add to their pay', deduct: 'Deduct from their pay' };

const adjustmentSchema = z.object({
  driverId: z.string(),
  direction: z.string(),
  amountCents: buildMoneySchema(1, MAX_ADJUSTMENT_CENTS),
  reason: reasonSchema,
});

function FullRefundButton({ refundableCents }: { refundableCents: number }) {
  const { setValue } = useFormContext();
  return (
    <Row>
      <Button isSmall onClick={() => setValue('amountCents', formatMoney(refundableCents), { shouldValidate: true })}>
        Use the full amount
      </Button>
    </Row>
  );
}

function DriverField({ job }: { job: OpsJob }) {
  const optionLabels = Object.fromEntries(listJobDrivers(job).map((driver) => [driver.id, getPersonName(driver)]));
  return <ChoiceField name="driverId" label="Driver" optionLabels={optionLabels} />;
}

export function RefundDialog({ job, money: { refundableCents } }: MoneyDialogProps) {
  return (
    <ActionDialog
      trigger={
        <Button variant="primary" disabled={refundableCents === 0}>
          {refundableCents === 0 ? 'Refunded in full' : 'Refund…'}
        </Button>
      }
      title="Refund the customer"
      description="It goes back to the card that paid. The driver keeps their pay unless you adjust it."
      schema={z.object({ amountCents: buildMoneySchema(1, refundableCents), reason: reasonSchema })}
      defaultValues={{ amountCents: '', reason: '' }}
      confirmLabel={(text) => `Refund ${formatTypedMoney(text.amountCents)}`}
      successMessage="Refund sent"
      onConfirm={(values, id) => refundJob({ path: { job_id: job.id }, body: { id, ...values } })}
    >
      <MoneyField name="amountCents" label="Amount" hint={`Up to ${formatMoney(refundableCents)}.`} />
      <FullRefundButton refundableCents={refundableCents} />
      <ReasonField />
    </ActionDialog>
  );
}

export function WriteOffDialog({ job, money }: MoneyDialogProps) {
  const amount = formatMoney(money.dueCents);
  return (
    <ReasonDialog
      trigger={<Button>Write off…</Button>}
      title={`Write off ${amount}?`}
      description="Longbed stops collecting it and the customer can book again. The driver keeps their pay."
      confirmLabel={`Write off ${amount}`}
      successMessage="Charge written off"
      onConfirm={(body) => writeOffJob({ path: { job_id: job.id }, body })}
    />
  );
}

export function AdjustPayDialog({ job }: { job: OpsJob }) {
  return (
    <ActionDialog
      trigger={<Button isSmall>Adjust driver pay…</Button>}
      title="Adjust the driver’s pay"
      description="It counts toward their next payout. The customer’s charge stays the same."
      schema={adjustmentSchema}
      defaultValues={{ driverId: listJobDrivers(job)[0]?.id ?? '', direction: 'add', amountCents: '', reason: '' }}
      confirmLabel={(text) => `${text.direction === 'add' ? 'Add' : 'Deduct'} ${formatTypedMoney(text.amountCents)}`}
      successMessage="Driver pay adjusted"
      onConfirm={({ direction, amountCents, ...values }, id) =>
        adjustDriverPay({
          path: { job_id: job.id },
          body: { id, ...values, amountCents: direction === 'add' ? amountCents : -amountCents },
        })
      }
    >
      <DriverField job={job} />
      <ChoiceField name="direction" label="Change" optionLabels={DIRECTION_LABELS} />
      <MoneyField name="amountCents" label="Amount" hint={`Up to ${formatMoney(MAX_ADJUSTMENT_CENTS)}.`} />
      <ReasonField hint="The driver sees this beside the amount." />
    </ActionDialog>
  );
}

function AddedPayField({ money }: { money: JobMoney }) {
  const driverId = useWatch({ name: 'driverId' });
  const earnedCents = money.ledgerEntries
    .filter((entry) => entry.driverId === driverId)
    .reduce((total, entry) => total + entry.amountCents, 0);
  const hint = `They have earned ${formatMoney(earnedCents)} on this job so far.`;
  return <MoneyField name="driverPayCents" label="Add to the driver’s pay" hint={hint} />;
}

export function SettleDialog({ job, money }: MoneyDialogProps) {
  const { fareCents, capturedCents, chargeCents } = money;
  const schema = z.object({
    driverId: z.string(),
    chargeCents: buildMoneySchema(capturedCents, fareCents),
    driverPayCents: buildMoneySchema(0, MAX_ADJUSTMENT_CENTS),
    reason: reasonSchema,
  });

  return (
    <ActionDialog
      trigger={<Button>Settle…</Button>}
      title="Settle this haul"
      description="The driver loaded before hearing that the job was cancelled. Decide what the haul costs and pays."
      schema={schema}
      defaultValues={{
        driverId: findLateDriver(job)?.id ?? '',
        chargeCents: formatMoney(chargeCents ?? 0),
        driverPayCents: formatMoney(0),
        reason: '',
      }}
      confirmLabel={(text) => formatSettlementLabel('Settle', text, { isPayAdded: true })}
      successMessage="Haul settled"
      onConfirm={(values, id) => settleCancelledJob({ path: { job_id: job.id }, body: { id, ...values } })}
    >
      <MoneyField
        name="chargeCents"
        label="Total charge"
        hint={`${formatMoney(capturedCents)} is already captured. The fare is ${formatMoney(fareCents)}.`}
      />
      <DriverField job={job} />
      <AddedPayField money={money} />
      <ReasonField hint="The driver sees this beside the amount." />
    </ActionDialog>
  );
}
