import type { OpsDriverSummary } from '@longbed/api-client';

import { Pill, Row } from '@/components';

import { DRIVER_STATUS_LOOKS } from './driver-labels';

export function DriverStatusPills({ driver }: { driver: OpsDriverSummary }) {
  return (
    <Row gap={6}>
      <Pill {...DRIVER_STATUS_LOOKS[driver.status]} />
      {driver.isOnline && <Pill tone="accent" label="Online" />}
    </Row>
  );
}
