import {
  approveDriver,
  approveRenewal,
  refuseRenewal,
  reinstateDriver,
  rejectDriver,
  suspendDriver,
  type OpsDriverResponse,
  type PendingRenewal,
} from '@longbed/api-client';
import { formatFullDate } from '@longbed/shared';

import { Button, Card, ConfirmDialog, FactList, ReasonDialog, Row } from '@/components';
import { formatDateTime, getPersonName } from '@/format';

const REASON_HINT = 'They see this reason in the app.';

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

export function RenewalCard({ driver, renewal }: { driver: OpsDriverResponse; renewal: PendingRenewal }) {
  const path = { driver_id: driver.id };
  const expiryDate = formatFullDate(renewal.expiresOn);

  return (
    <Card title="New insurance card">
      <FactList
        facts={[
          { label: 'Valid until', value: expiryDate },
          { label: 'Sent', value: formatDateTime(renewal.submittedAt) },
        ]}
      />
      <Row gap={8} canWrap>
        <ConfirmDialog
          trigger={<Button variant="primary">Approve card…</Button>}
          title="Approve the new card?"
          description={`Check that the card shows ${driver.legalName} and runs until ${expiryDate}. It replaces the one on file.`}
          confirmLabel="Approve card"
          successMessage="Insurance renewed"
          onConfirm={() => approveRenewal({ path })}
        />
        <ReasonDialog
          trigger={<Button>Refuse…</Button>}
          title="Refuse the new card?"
          description="The driver is asked to upload another."
          hint={REASON_HINT}
          confirmLabel="Refuse card"
          successMessage="Card refused"
          onConfirm={(body) => refuseRenewal({ path, body })}
        />
      </Row>
    </Card>
  );
}
