import type { OpsJob, OpsJobSummary, Stop } from '@longbed/api-client';
import {
  formatDayTime,
  formatDuration,
  formatMiles,
  formatStopDetails,
  formatTime,
  joinDetails,
  sizeTierLabels,
} from '@longbed/shared';

import { Avatar, Card, FactList, LinkRow, Stack, Text, TextLink } from '@/components';
import { formatContact, formatIdentifier, formatPhone, getPersonName } from '@/format';

import styles from './job.module.css';

function StopItem({ kind, stop }: { kind: 'pickup' | 'dropoff'; stop: Stop }) {
  const contact = joinDetails(stop.contactName, stop.contactPhone && formatPhone(stop.contactPhone));
  return (
    <li>
      <span className={styles[kind]} role="img" aria-label={kind === 'pickup' ? 'Pickup' : 'Drop-off'} />
      <Stack gap={0}>
        <Text variant="strong">{stop.label}</Text>
        <Text variant="caption">{joinDetails(stop.neighborhood, formatStopDetails(stop))}</Text>
        <Text variant="caption">{contact}</Text>
      </Stack>
    </li>
  );
}

export function StopList({ job }: { job: OpsJobSummary }) {
  return (
    <ol className={styles.stops} aria-label="Stops">
      <StopItem kind="pickup" stop={job.pickup} />
      <StopItem kind="dropoff" stop={job.dropoff} />
    </ol>
  );
}

export function StopsCard({ job }: { job: OpsJob }) {
  const { eta } = job;
  return (
    <Card>
      <StopList job={job} />
      {eta && (
        <FactList
          facts={[
            { label: eta.stop === 'pickup' ? 'Due at pickup' : 'Due at drop-off', value: formatTime(eta.arrivesAt) },
          ]}
        />
      )}
    </Card>
  );
}

export function PeopleCard({ job }: { job: OpsJob }) {
  const { customer, driver, vehicle } = job;
  return (
    <Card title="People">
      <Stack gap={0}>
        <LinkRow
          to={`/jobs?personId=${customer.id}`}
          leading={<Avatar name={getPersonName(customer)} />}
          title={getPersonName(customer)}
          caption={formatContact(customer)}
          trailing="Customer"
        />
        {driver && (
          <LinkRow
            to={`/drivers/${driver.id}`}
            leading={<Avatar name={getPersonName(driver)} />}
            title={getPersonName(driver)}
            caption={joinDetails(vehicle?.plate, vehicle?.truck, formatContact(driver))}
            trailing="Driver"
          />
        )}
      </Stack>
    </Card>
  );
}

export function DetailsCard({ job }: { job: OpsJob }) {
  const auditLink = (
    <Text variant="caption">
      <TextLink to={`/audit-log?targetId=${job.id}`}>Audit log</TextLink>
    </Text>
  );
  return (
    <Card title="Booking" action={auditLink}>
      <FactList
        facts={[
          { label: 'Pickup', value: job.scheduledFor ? formatDayTime(job.scheduledFor) : 'Right away' },
          { label: 'Size', value: sizeTierLabels[job.sizeTier] },
          { label: 'Route', value: joinDetails(formatMiles(job.distanceKm), formatDuration(job.durationMin)) },
          { label: 'Help lifting', value: job.hasLiftingHelp ? 'Yes' : 'No' },
          job.cancellationCause && { label: 'Cancellation cause', value: formatIdentifier(job.cancellationCause) },
        ]}
      />
      {job.note && (
        <Stack gap={0}>
          <Text tone="neutral">Note for the driver</Text>
          <Text>{job.note}</Text>
        </Stack>
      )}
    </Card>
  );
}
