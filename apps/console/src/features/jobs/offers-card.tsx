import type { OfferStatus, OpsOffer } from '@longbed/api-client';
import { formatMiles, formatTimestamp, joinDetails } from '@longbed/shared';

import { Card, LinkRow, Pill, Stack, Text, type StatusLook } from '@/components';
import { getPersonName } from '@/format';

const OFFER_LOOKS: Record<OfferStatus, StatusLook> = {
  pending: { label: 'Waiting', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'No answer', tone: 'neutral' },
  cancelled: { label: 'Withdrawn', tone: 'neutral' },
};

export function OffersCard({ offers }: { offers: OpsOffer[] }) {
  return (
    <Card title="Offers">
      <Stack gap={0}>
        {offers.length === 0 && <Text tone="neutral">No driver has been offered this job.</Text>}
        {offers.map(({ id, driver, status, sentAt, pickupDistanceM }) => (
          <LinkRow
            key={id}
            to={`/drivers/${driver.id}`}
            title={getPersonName(driver)}
            caption={joinDetails(
              formatTimestamp(sentAt, 'h:mm:ss A'),
              `${formatMiles(pickupDistanceM / 1000)} from the pickup`,
            )}
            trailing={<Pill {...OFFER_LOOKS[status]} />}
          />
        ))}
      </Stack>
    </Card>
  );
}
