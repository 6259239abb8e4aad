import { MAX_PHOTO_COUNT } from '@longbed/shared';
import type { ViewStyle } from 'react-native';

import { Icon, Pressable, Row, Section } from '@/components';
import { createStyles, radius } from '@/theme';

import type { DisplayPhoto } from '../local-photo';
import { PhotoTile } from './photo-tile';
import { showPhotoViewer } from './photo-viewer';

const TILE_SIZE = 72;

type PhotoStripProps = {
  /** With `onAdd`, the count follows it: "Photos · 1 of 4". */
  label?: string;
  photos: DisplayPhoto[];
  maxCount?: number;
  /** Replaces the tiles' square size. */
  tileStyle?: ViewStyle;
  onAdd?: () => void;
  onRemove?: (id: string) => void;
  onRetry?: (id: string) => void;
};

/** Square thumbnails that open the viewer, and a tile that adds another. */
export function PhotoStrip({
  label,
  photos,
  maxCount = MAX_PHOTO_COUNT,
  tileStyle,
  onAdd,
  onRemove,
  onRetry,
}: PhotoStripProps) {
  const styles = useStyles();

  const tiles = (
    <Row gap="sm">
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          name={`photo ${index + 1}`}
          onOpen={() => showPhotoViewer(photos, index)}
          onRetry={onRetry && (() => onRetry(photo.id))}
          onRemove={onRemove && (() => onRemove(photo.id))}
          style={tileStyle ?? styles.tile}
        />
      ))}
      {onAdd && photos.length < maxCount && (
        <Pressable aria-label="Add a photo" onPress={() => onAdd()} style={[styles.tile, styles.addTile]}>
          <Icon name="camera-outline" size={24} color="textSecondary" />
        </Pressable>
      )}
    </Row>
  );

  return label ? (
    <Section title={onAdd ? `${label} · ${photos.length} of ${maxCount}` : label}>{tiles}</Section>
  ) : (
    tiles
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, flexShrink: 1 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
}));
