import { approveRenewal, refuseRenewal, type OpsDriverResponse, type PendingRenewal } from '@longbed/api-client';
import { formatFullDate } from '@longbed/shared';

import { Button, Card, ConfirmDialog, FactList, LocalTime, ReasonDialog, Row } from '@/components';

import { REASON_HINT } from './driver-labels';

export function RenewalCard({ driver, renewal }: { driver: OpsDriverResponse; renewal: PendingRenewal }) {
  const path = { driver_id: driver.id };
  const expiryDate = formatFullDate(renewal.expiresOn);

  return (
    <Card title="New insurance card">
      <FactList
        facts={[
          { label: 'Valid until', value: expiryDate },
          { label: 'Sent', value: <LocalTime timestamp={renewal.submittedAt} /> },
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
