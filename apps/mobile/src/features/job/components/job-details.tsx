import type { JobResponse } from '@longbed/api-client';
import { formatPrice, formatStopDetails, joinDetails, sizeTierLabels } from '@longbed/shared';

import { Card, ItemCard, Section, Stack, StopList, Text } from '@/components';
import type { DraftStop, StopKind } from '@/features/addresses/draft-stop';
import { PhotoStrip } from '@/features/photos/components/photo-strip';

import { getJobPhotos } from '../job-fields';

type JobProps = { job: JobResponse };

function describeStop(name: string, stop: DraftStop) {
  return { title: stop.label, subtitle: joinDetails(name, formatStopDetails(stop), stop.contactName) };
}

export function JobStops({ job }: { job: Record<StopKind, DraftStop> }) {
  return (
    <Card>
      <StopList pickup={describeStop('Pickup', job.pickup)} dropoff={describeStop('Drop-off', job.dropoff)} />
    </Card>
  );
}

export function JobItem({ job }: JobProps) {
  return (
    <ItemCard
      sizeTier={job.sizeTier}
      title={job.itemDescription}
      subtitle={joinDetails(sizeTierLabels[job.sizeTier], `to ${job.dropoff.label}`)}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {formatPrice(job.fareCents)}
        </Text>
      }
    />
  );
}

const photoLabels = { item: 'Your photos', pickup: 'Pickup photos' };

export function JobPhotos({ job, purpose }: JobProps & { purpose: keyof typeof photoLabels }) {
  const photos = getJobPhotos(job, purpose);

  return photos.length > 0 ? <PhotoStrip label={photoLabels[purpose]} photos={photos} /> : null;
}

/** What the customer told the driver when booking. */
export function JobInstructions({ job }: JobProps) {
  return (
    <>
      <JobPhotos job={job} purpose="item" />
      <Section title="For the driver">
        <Stack>
          <Text>{job.hasLiftingHelp ? 'Someone will help lift.' : 'No one will be there to help lift.'}</Text>
          {job.note && <Text color="textSecondary">{job.note}</Text>}
        </Stack>
      </Section>
    </>
  );
}
