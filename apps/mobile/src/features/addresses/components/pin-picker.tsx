import type { Place } from '@longbed/api-client';
import { joinDetails, type Coordinate, type MapPadding } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getCodeMessage } from '@/api/errors';
import {
  BackButton,
  Button,
  Card,
  ErrorBanner,
  IconButton,
  IconTile,
  MapScreen,
  RowText,
  Skeleton,
  Stack,
  StatusPill,
  Text,
  useIsNarrow,
} from '@/components';
import { useDevice } from '@/device';
import { spacing } from '@/theme';

import {
  createPinnedStop,
  isCorrectionOf,
  toCoordinate,
  type DraftStop,
  type PinOrigin,
  type StopKind,
} from '../draft-stop';
import { useLocalArea } from '../hooks/use-local-area';
import { useUserPosition } from '../hooks/use-user-position';
import { getReverseLookupOptions } from '../reverse-lookup';
import { CenterPin } from './center-pin';

const ADDRESS_ZOOM = 17;

function getAddressCamera(coordinate: Coordinate) {
  return { center: toCoordinate(coordinate), zoom: ADDRESS_ZOOM };
}

type PinPickerProps = {
  title: string;
  kind: StopKind;
  /** Without it, the pin starts at the user, or at the center of the area when they are not in it. */
  origin?: PinOrigin;
  onConfirm: (stop: DraftStop) => void;
};

/** A full screen on which the user moves the map under a pin. */
export function PinPicker({ title, kind, origin, onConfirm }: PinPickerProps) {
  const { Map } = useDevice();
  const { position, locateUser } = useUserPosition();
  const { area, areaCamera, isInside } = useLocalArea(origin?.stop ?? position);
  // Set at the first drag at the latest, so that a late GPS fix cannot move the map from under the pin.
  const [fixedCamera, setFixedCamera] = useState(origin && getAddressCamera(origin.stop));
  // Set at the first drag, so that a longer address, which grows the sheet, cannot move the pin off the door.
  const [fixedPadding, setFixedPadding] = useState<MapPadding>();
  const [draggedCenter, setDraggedCenter] = useState<Coordinate>();
  const [isDragging, setIsDragging] = useState(false);
  const [recenterCount, setRecenterCount] = useState(0);

  const camera = fixedCamera ?? (position && isInside ? getAddressCamera(position) : areaCamera);
  const center = draggedCenter ?? camera?.center;
  const lookup = useQuery(getReverseLookupOptions(center));
  const place = isDragging ? undefined : lookup.data;
  const stop = place && createPinnedStop(place, origin);

  function movePin(newCamera: typeof camera) {
    setFixedCamera(newCamera);
    setFixedPadding(undefined);
    setDraggedCenter(undefined);
    setIsDragging(false);
    setRecenterCount((count) => count + 1);
  }

  function fixViewport(padding: MapPadding) {
    setFixedCamera(camera);
    setFixedPadding(fixedPadding ?? padding);
  }

  async function moveToUser() {
    const fix = await locateUser();
    if (fix) movePin(getAddressCamera(fix));
  }

  return (
    <MapScreen
      topLeft={<BackButton />}
      topRight={
        <IconButton icon="locate" label="Move the pin to my location" variant="floating" onPress={moveToUser} />
      }
      renderMap={(padding) => (
        <>
          <Map
            camera={camera ?? { fit: [] }}
            cameraKey={recenterCount}
            padding={fixedPadding ?? padding}
            boundary={area?.boundary}
            userPosition={position}
            onDragStart={() => {
              fixViewport(padding);
              setIsDragging(true);
            }}
            onCenterChange={(newCenter) => {
              fixViewport(padding);
              setDraggedCenter(newCenter);
              setIsDragging(false);
            }}
          />
          <CenterPin kind={kind} padding={fixedPadding ?? padding} isLifted={isDragging} />
        </>
      )}
      footer={<Button label="Use this spot" disabled={!place?.inServiceArea} onPress={() => stop && onConfirm(stop)} />}
    >
      <Stack>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">
          {origin?.source === 'house_number' && isCorrectionOf(origin, center ?? origin.stop)
            ? 'We only know roughly where that number is. Move the map to put the pin on the door.'
            : 'Move the map to put the pin on the door.'}
        </Text>
      </Stack>
      {lookup.isError && !lookup.isFetching ? (
        <ErrorBanner error={lookup.error} onRetry={() => lookup.refetch()} />
      ) : (
        <PinAddressCard place={place} label={stop?.label} onShowArea={() => movePin(areaCamera)} />
      )}
    </MapScreen>
  );
}

type PinAddressCardProps = { place?: Place; label?: string; onShowArea: () => void };

function PinAddressCard({ place, label, onShowArea }: PinAddressCardProps) {
  const isIconShown = !useIsNarrow();

  if (!place || !label) {
    return (
      <Card accessibilityLabel="Looking up the address" style={styles.card}>
        {isIconShown && <IconTile name="location-outline" />}
        <Stack gap="sm" isFlexible>
          <Skeleton width="60%" height={14} />
          <Skeleton width="40%" height={10} />
        </Stack>
      </Card>
    );
  }
  return (
    <Card testID="pin-address" style={styles.card}>
      {place.inServiceArea ? (
        <>
          {isIconShown && <IconTile name="location-outline" />}
          <RowText title={label} subtitle={joinDetails(place.neighborhood, place.postcode)} />
          <StatusPill label="In our area" tone="success" />
        </>
      ) : (
        <>
          <RowText
            title={getCodeMessage('out_of_service_area')}
            titleColor="warning"
            subtitle="We haul inside the orange line."
          />
          <Button label="Show" variant="text" aria-label="Show the area" onPress={onShowArea} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 70, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
});
