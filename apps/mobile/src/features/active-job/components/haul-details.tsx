import type { JobResponse } from '@longbed/api-client';
import { formatMoney, formatStopDetails, joinDetails } from '@longbed/shared';

import { AmountLines, Card, Divider, StopList } from '@/components';
import { CargoSummary } from '@/features/driver/components/cargo-summary';
import type { StopKind } from '@/features/driver/driver-state';

import { stopWordings } from '../stop-wordings';

function HaulStops({ job }: { job: JobResponse }) {
  function describeStop(stopKind: StopKind) {
    const stop = job[stopKind];
    return { title: stop.label, subtitle: joinDetails(stopWordings[stopKind].name, formatStopDetails(stop)) };
  }

  return (
    <Card>
      <StopList pickup={describeStop('pickup')} dropoff={describeStop('dropoff')} />
    </Card>
  );
}

/** The whole job, below the current step. */
export function HaulDetails({ job }: { job: JobResponse }) {
  return (
    <>
      <Divider />
      <CargoSummary cargo={job} />
      <HaulStops job={job} />
      <Card>
        <AmountLines
          lines={[
            { label: 'Customer', value: job.customerFirstName },
            { label: 'You earn, plus any tip', value: formatMoney(job.driverShareCents), isTotal: true },
          ]}
        />
      </Card>
    </>
  );
}
