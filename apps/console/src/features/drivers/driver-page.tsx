import { getOpsDriverOptions, type OpsDriverResponse } from '@longbed/api-client';
import { formatCount } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { useMatch, useParams } from 'react-router';

import {
  Banner,
  ButtonLink,
  Card,
  Columns,
  DetailSkeleton,
  FactList,
  LocalTime,
  Page,
  PhotoViewer,
  QueryState,
  Row,
  Stack,
  Text,
  type ViewerPhoto,
} from '@/components';
import { formatPhone, getPersonName } from '@/format';

import { DriverActions } from './driver-actions';
import { DRIVER_STATUS_LOOKS, formatTruck, hasBeenApproved } from './driver-labels';
import { DriverStatusPills } from './driver-status-pills';
import { EligibilityCard } from './eligibility-card';
import { RecentJobsCard } from './recent-jobs-card';
import { RenewalCard } from './renewal-card';

function listDocuments({ renewal, insurancePhotoUrl, truckPhotoUrl }: OpsDriverResponse): ViewerPhoto[] {
  const urlsByLabel = {
    'New insurance card': renewal?.photoUrl,
    'Insurance card': insurancePhotoUrl,
    Truck: truckPhotoUrl,
  };
  return Object.entries(urlsByLabel).flatMap(([label, url]) => (url ? [{ id: label, label, url }] : []));
}

function DetailsCard({ driver }: { driver: OpsDriverResponse }) {
  const { email, phone, ratingAverage, ratingCount } = driver;
  return (
    <Card title="Details">
      <FactList
        facts={[
          { label: 'Legal name', value: driver.legalName },
          { label: 'Truck', value: formatTruck(driver) },
          { label: 'Plate', value: <Text variant="mono">{driver.plate}</Text> },
          email && { label: 'Email', value: email },
          phone && { label: 'Phone', value: formatPhone(phone) },
          { label: 'Applied', value: <LocalTime timestamp={driver.submittedAt} format="date" /> },
          ratingAverage !== null && {
            label: 'Rating',
            value: `${ratingAverage.toFixed(2)} from ${formatCount(ratingCount, 'rating')}`,
          },
        ]}
      />
      <Row gap={8} canWrap>
        <ButtonLink isSmall to={`/jobs?personId=${driver.id}`}>
          Jobs
        </ButtonLink>
        <ButtonLink isSmall to={`/payouts?driverId=${driver.id}`}>
          Payouts
        </ButtonLink>
        <ButtonLink isSmall to={`/audit-log?targetId=${driver.id}`}>
          Audit log
        </ButtonLink>
      </Row>
    </Card>
  );
}

function DriverReview({ driver }: { driver: OpsDriverResponse }) {
  const documents = listDocuments(driver);
  const statusReason = driver.suspensionCause === 'insurance' ? 'their insurance expired.' : driver.statusReason;

  return (
    <>
      {statusReason && (
        <Banner tone="warning">
          {DRIVER_STATUS_LOOKS[driver.status].label}: {statusReason}
        </Banner>
      )}
      <Columns>
        <Stack gap={20}>
          <Card title="Documents">
            {documents.length > 0 ? (
              <PhotoViewer photos={documents} />
            ) : (
              <Text tone="neutral">No documents are on file.</Text>
            )}
          </Card>
          {hasBeenApproved(driver) && <RecentJobsCard driverId={driver.id} />}
        </Stack>
        <Stack gap={20}>
          {driver.renewal && <RenewalCard driver={driver} renewal={driver.renewal} />}
          <EligibilityCard driver={driver} />
          <DetailsCard driver={driver} />
        </Stack>
      </Columns>
    </>
  );
}

export function DriverPage() {
  const { driverId = '' } = useParams();
  const isApplication = useMatch('/applications/*') !== null;
  const query = useQuery(getOpsDriverOptions({ path: { driver_id: driverId } }));
  const { data: driver } = query;

  return (
    <Page
      key={driverId}
      title={driver ? getPersonName(driver) : isApplication ? 'Application' : 'Driver'}
      breadcrumb={isApplication ? { label: 'Applications', to: '/applications' } : { label: 'Drivers', to: '/drivers' }}
      badge={driver && <DriverStatusPills driver={driver} />}
      actions={driver && <DriverActions driver={driver} />}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(loadedDriver) => <DriverReview driver={loadedDriver} />}
      </QueryState>
    </Page>
  );
}
