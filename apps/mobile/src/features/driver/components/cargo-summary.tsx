import type { OfferResponse } from '@longbed/api-client';
import { sizeTierLabels } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { Row, Stack, StatusPill, Text, TruckIllustration, useIsShortScreen } from '@/components';
import { toDisplayPhotos } from '@/features/photos/local-photo';
import { spacing } from '@/theme';

import { ItemThumbnail } from './item-thumbnail';

type CargoSummaryProps = { cargo: Pick<OfferResponse, 'itemDescription' | 'sizeTier' | 'hasLiftingHelp' | 'photos'> };

/** What is to be moved: its photos, description, size, and whether the driver lifts it alone. */
export function CargoSummary({ cargo }: CargoSummaryProps) {
  const thumbnailSize = useIsShortScreen() ? 52 : 72;
  const photos = toDisplayPhotos(cargo.photos.filter(({ purpose }) => purpose === 'item'));

  return (
    <Row gap="md">
      {photos.length > 0 ? (
        <ItemThumbnail photos={photos} size={thumbnailSize} />
      ) : (
        <TruckIllustration load={cargo.sizeTier} width={thumbnailSize} />
      )}
      <Stack isFlexible gap="xs">
        <Text variant="bodyStrong">{cargo.itemDescription}</Text>
        <Row style={styles.facts}>
          <StatusPill label={sizeTierLabels[cargo.sizeTier]} tone="info" />
          <Text variant="caption" color="textSecondary">
            {cargo.hasLiftingHelp ? 'Someone will help lift' : 'No one to help lift'}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs } });
