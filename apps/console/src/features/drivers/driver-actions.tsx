import {
  approveDriver,
  reinstateDriver,
  rejectDriver,
  suspendDriver,
  type OpsDriverResponse,
} from '@longbed/api-client';

import { Button, ConfirmDialog, ReasonDialog } from '@/components';
import { getPersonName } from '@/format';

import { REASON_HINT } from './driver-labels';

export function DriverActions({ driver }: { driver: OpsDriverResponse }) {
  const path = { driver_id: driver.id };
  const name = getPersonName(driver);
  const { isOldEnough, isInsured, isCheckClear } = driver.checklist;
  const isEligible = isOldEnough && isInsured && isCheckClear;
  const eligibilityProps = {
    disabled: !isEligible,
    title: isEligible ? undefined : 'Complete the eligibility checklist first',
  };

  return (
    <>
      {driver.status === 'submitted' && (
        <>
          <ReasonDialog
            trigger={<Button variant="danger">Reject…</Button>}
            title={`Reject ${name}’s application?`}
            description="They can fix what’s wrong and apply again."
            hint={REASON_HINT}
            confirmLabel="Reject application"
            successMessage="Application rejected"
            onConfirm={(body) => rejectDriver({ path, body })}
          />
          <ConfirmDialog
            trigger={
              <Button variant="primary" {...eligibilityProps}>
                Approve…
              </Button>
            }
            title={`Approve ${name}?`}
            description="They can go Online and take jobs right away."
            confirmLabel="Approve driver"
            successMessage="Driver approved"
            onConfirm={() => approveDriver({ path })}
          />
        </>
      )}
      {driver.status === 'approved' && (
        <ReasonDialog
          trigger={<Button variant="danger">Suspend…</Button>}
          title={`Suspend ${name}?`}
          description="Offers stop at once. They finish a job that’s under way, and their payouts continue."
          hint={REASON_HINT}
          confirmLabel="Suspend driver"
          successMessage="Driver suspended"
          onConfirm={(body) => suspendDriver({ path, body })}
        />
      )}
      {driver.status === 'suspended' && (
        <ConfirmDialog
          trigger={<Button {...eligibilityProps}>Reinstate…</Button>}
          title={`Reinstate ${name}?`}
          description="They can go Online again right away."
          confirmLabel="Reinstate driver"
          successMessage="Driver reinstated"
          onConfirm={() => reinstateDriver({ path })}
        />
      )}
    </>
  );
}
