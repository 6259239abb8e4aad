import { listJobChatsOptions, type OfferStatus, type OpsJobPhoto, type OpsOffer } from '@longbed/api-client';
import { formatTime, formatTimestamp, joinDetails } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';

import { Card, LinkRow, PhotoGallery, Pill, QueryState, Skeleton, Stack, Text, type StatusLook } from '@/components';
import { MessageList } from '@/features/support/message-list';
import { formatIdentifier, formatMeters, getPersonName } from '@/format';

import styles from './job.module.css';

const OFFER_LOOKS: Record<OfferStatus, StatusLook> = {
  pending: { label: 'Waiting', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'No answer', tone: 'neutral' },
  cancelled: { label: 'Withdrawn', tone: 'neutral' },
};

function describePhoto({ purpose, takenAt, distanceFromStopM }: OpsJobPhoto): string {
  const distance = distanceFromStopM === null ? 'position unknown' : `${formatMeters(distanceFromStopM)} from the stop`;
  return joinDetails(formatTime(takenAt), purpose !== 'item' && distance);
}

/** Groups by purpose and owner, since a replaced driver's photos are kept. */
export function PhotoGroups({ photos }: { photos: OpsJobPhoto[] }) {
  const groups = Map.groupBy(photos, (photo) => `${photo.purpose}-${photo.owner.id}`);

  return (
    <div className={styles.photoGroups}>
      {[...groups].map(([key, groupPhotos]) => {
        const firstPhoto = groupPhotos[0]!;
        const title = formatIdentifier(firstPhoto.purpose);
        const viewerPhotos = groupPhotos.map((photo, index) => ({
          ...photo,
          label: `${title} photo ${index + 1}`,
          caption: describePhoto(photo),
        }));
        return (
          <Stack key={key} gap={8}>
            <Text variant="caption">{joinDetails(title, describePhoto(firstPhoto))}</Text>
            <PhotoGallery title={`${title} photos by ${getPersonName(firstPhoto.owner)}`} photos={viewerPhotos} />
          </Stack>
        );
      })}
    </div>
  );
}

export function PhotosCard({ photos }: { photos: OpsJobPhoto[] }) {
  return (
    <Card title="Photos">
      {photos.length > 0 ? <PhotoGroups photos={photos} /> : <Text tone="neutral">No photos were taken.</Text>}
    </Card>
  );
}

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
              `${formatMeters(pickupDistanceM)} from the pickup`,
            )}
            trailing={<Pill {...OFFER_LOOKS[status]} />}
          />
        ))}
      </Stack>
    </Card>
  );
}

export function ChatsCard({ jobId, timezone }: { jobId: string; timezone: string }) {
  const query = useQuery({
    ...listJobChatsOptions({ path: { job_id: jobId } }),
    select: (chats) => chats.filter((chat) => chat.messages.length > 0),
  });

  return (
    <Card title="Chat">
      <QueryState query={query} skeleton={<Skeleton height={44} />}>
        {(chats) =>
          chats.length === 0 ? (
            <Text tone="neutral">The customer and the driver haven’t written to each other.</Text>
          ) : (
            chats.map(({ driver, messages }) => (
              <Stack key={driver.id} gap={8}>
                {chats.length > 1 && <Text variant="strong">With {getPersonName(driver)}</Text>}
                <MessageList
                  messages={messages}
                  timezone={timezone}
                  isOutgoing={(message) => message.senderId === driver.id}
                />
              </Stack>
            ))
          )
        }
      </QueryState>
    </Card>
  );
}
