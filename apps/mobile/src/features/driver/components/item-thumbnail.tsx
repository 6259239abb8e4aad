import { View } from 'react-native';

import { Text } from '@/components';
import { PhotoTile } from '@/features/photos/components/photo-tile';
import { showPhotoViewer } from '@/features/photos/components/photo-viewer';
import type { DisplayPhoto } from '@/features/photos/local-photo';
import { createStyles, radius, spacing } from '@/theme';

type ItemThumbnailProps = { photos: DisplayPhoto[]; size: number };

/** Shows the first of `photos` and how many follow it. A tap opens them all. */
export function ItemThumbnail({ photos, size }: ItemThumbnailProps) {
  const styles = useStyles();
  const [firstPhoto, ...otherPhotos] = photos;
  if (!firstPhoto) return null;

  return (
    <View>
      <PhotoTile
        photo={firstPhoto}
        name={otherPhotos.length > 0 ? `${photos.length} item photos` : 'item photo'}
        onOpen={() => showPhotoViewer(photos, 0)}
        style={{ width: size, height: size }}
      />
      {otherPhotos.length > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="smallStrong">+{otherPhotos.length}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
