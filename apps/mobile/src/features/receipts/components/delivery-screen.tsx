import type { JobResponse } from '@longbed/api-client';
import { formatTime, joinDetails } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton, IconTile, Row, Screen, Stack, Text, useIsShortScreen } from '@/components';
import { getJobPhotos } from '@/features/job/job-fields';
import { PaymentPrompt } from '@/features/payments/components/payment-prompt';
import { PhotoGrid } from '@/features/photos/components/photo-grid';

// By photo count: the fewer share the width, the taller each one is, so that little of it is cropped.
const PHOTO_HEIGHTS: Record<number, number> = { 1: 180, 2: 120, 3: 80, 4: 80 };
/** On a short screen, this keeps the tip options in view. */
const SHORT_SCREEN_PHOTO_HEIGHT = 96;

type DeliveryScreenProps = { job: JobResponse; footer?: ReactNode; children: ReactNode };

/** The part of Complete & Pay that the job alone can fill: the heading, the delivery photos and a failed payment. */
export function DeliveryScreen({ job, footer, children }: DeliveryScreenProps) {
  const navigation = useNavigation();
  const photos = getJobPhotos(job, 'delivery');
  const photoHeight = useIsShortScreen() ? SHORT_SCREEN_PHOTO_HEIGHT : PHOTO_HEIGHTS[photos.length];

  const header = (
    <Row gap="md">
      <IconTile name="checkmark" tone="success" size={44} isRound />
      <Stack isFlexible>
        <Text variant="title" role="heading">
          Delivered
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(job.deliveredAt && formatTime(job.deliveredAt), job.dropoff.label)}
        </Text>
      </Stack>
      <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <PaymentPrompt job={job} />
      <PhotoGrid photos={photos} height={photoHeight} />
      {children}
    </Screen>
  );
}
