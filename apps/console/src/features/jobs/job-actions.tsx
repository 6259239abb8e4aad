import { cancelOpsJob, completeOpsJob, replaceOpsJobDriver, type OpsJob } from '@longbed/api-client';
import { formatMoney } from '@longbed/shared';
import { z } from 'zod';

import {
  ActionDialog,
  buildMoneySchema,
  Button,
  MoneyField,
  ReasonDialog,
  ReasonField,
  reasonSchema,
} from '@/components';
import { getPersonName } from '@/format';

import { OpenThreadDialog } from './open-thread-dialog';
import { formatSettlementLabel } from './settlement-label';

function buildEndJobSchema(job: OpsJob) {
  const amountSchema = buildMoneySchema(0, job.fareCents);
  return z.object({ chargeCents: amountSchema, driverPayCents: amountSchema, reason: reasonSchema });
}

function EndJobFields({ job }: { job: OpsJob }) {
  return (
    <>
      {job.driver && (
        <>
          <MoneyField
            name="chargeCents"
            label="Charge the customer"
            hint={`The fare is ${formatMoney(job.fareCents)}.`}
          />
          <MoneyField
            name="driverPayCents"
            label="Pay the driver"
            hint={`Their full share is ${formatMoney(job.driverShareCents)}.`}
          />
        </>
      )}
      <ReasonField />
    </>
  );
}

function CancelDialog({ job }: { job: OpsJob }) {
  return (
    <ActionDialog
      trigger={<Button variant="danger">Cancel job…</Button>}
      title="Cancel this job?"
      description={`The ${formatMoney(job.fareCents)} hold on the card is released${job.driver ? ', apart from any charge' : ''}. This can’t be undone.`}
      schema={buildEndJobSchema(job)}
      defaultValues={{ chargeCents: formatMoney(0), driverPayCents: formatMoney(0), reason: '' }}
      confirmLabel={(text) => (job.driver ? formatSettlementLabel('Cancel', text) : 'Cancel at no charge')}
      successMessage="Job cancelled"
      onConfirm={(body) => cancelOpsJob({ path: { job_id: job.id }, body })}
    >
      <EndJobFields job={job} />
    </ActionDialog>
  );
}

function CompleteDialog({ job }: { job: OpsJob }) {
  return (
    <ActionDialog
      trigger={<Button>Complete…</Button>}
      title="Mark this job delivered?"
      description="For a driver who can’t finish in the app. No delivery photo is needed. This can’t be undone."
      schema={buildEndJobSchema(job)}
      defaultValues={{
        chargeCents: formatMoney(job.fareCents),
        driverPayCents: formatMoney(job.driverShareCents),
        reason: '',
      }}
      confirmLabel={(text) => formatSettlementLabel('Complete', text)}
      successMessage="Job completed"
      onConfirm={(body) => completeOpsJob({ path: { job_id: job.id }, body })}
    >
      <EndJobFields job={job} />
    </ActionDialog>
  );
}

export function JobActions({ job }: { job: OpsJob }) {
  const { allowedActions, driver } = job;

  return (
    <>
      <OpenThreadDialog job={job} />
      {allowedActions.includes('replace_driver') && driver && (
        <ReasonDialog
          trigger={<Button>Replace driver…</Button>}
          title={`Replace ${getPersonName(driver)}?`}
          description={`They lose this job and aren’t paid for it. The search restarts at the same ${formatMoney(job.fareCents)} fare.`}
          confirmLabel="Replace driver"
          successMessage="Looking for another driver"
          onConfirm={(body) => replaceOpsJobDriver({ path: { job_id: job.id }, body })}
        />
      )}
      {allowedActions.includes('ops_complete') && <CompleteDialog job={job} />}
      {allowedActions.includes('ops_cancel') && <CancelDialog job={job} />}
    </>
  );
}
