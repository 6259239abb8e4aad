import type { OpsJobPhoto } from '@longbed/api-client';
import { formatTime, joinDetails } from '@longbed/shared';

import { Card, PhotoGallery, Stack, Text } from '@/components';
import { formatIdentifier, formatMeters, getPersonName } from '@/format';

import styles from './job.module.css';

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
      {photos.length > 0 ? <PhotoGroups photos={photos} /> : <Text tone="neutral">This job has no photos.</Text>}
    </Card>
  );
}
