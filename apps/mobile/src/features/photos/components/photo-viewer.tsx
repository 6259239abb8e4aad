import { colorTokens } from '@longbed/shared';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { presentOverlay, Pressable, Row, useMeasuredHeight } from '@/components';
import { radius, spacing } from '@/theme';

import type { DisplayPhoto } from '../local-photo';
import { DarkScreen } from './dark-screen';
import { PhotoImage } from './photo-image';

const MAX_ZOOM_SCALE = 4;

type PhotoViewerProps = { photos: DisplayPhoto[]; initialIndex: number; onClose: () => void };

/** Opens a full-screen pager, which zooms by pinch and double tap. Resolves when it closes. */
export function showPhotoViewer(photos: DisplayPhoto[], initialIndex: number): Promise<void> {
  return presentOverlay<void>(
    (close) => <PhotoViewer photos={photos} initialIndex={initialIndex} onClose={() => close()} />,
    undefined,
  );
}

function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { width } = useWindowDimensions();
  const [height, measurePager] = useMeasuredHeight();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <DarkScreen title={`Photo ${currentIndex + 1} of ${photos.length}`} closeLabel="Close photo" onClose={onClose}>
      <View onLayout={measurePager} style={styles.pager}>
        {/* An Android modal is a separate window, which the app's gesture root does not cover. */}
        <GestureHandlerRootView>
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={initialIndex}
            maxScale={MAX_ZOOM_SCALE}
            gap={spacing.lg}
            keyExtractor={({ id }) => id}
            onIndexChange={setCurrentIndex}
            renderItem={(photo) => (
              <View style={{ width, height }}>
                <PhotoImage
                  photo={photo}
                  contentFit="contain"
                  errorMessage={'This photo didn’t load.\nCheck your connection, then open it again.'}
                />
              </View>
            )}
          />
        </GestureHandlerRootView>
      </View>
      {photos.length > 1 && (
        <Row gap="sm" justify="center" style={styles.thumbnails}>
          {photos.map((photo, index) => (
            <Pressable
              key={photo.id}
              aria-label={`Show photo ${index + 1}`}
              aria-selected={index === currentIndex}
              onPress={() => galleryRef.current?.setIndex(index)}
              style={[styles.thumbnail, index === currentIndex && styles.currentThumbnail]}
            >
              <PhotoImage photo={photo} />
            </Pressable>
          ))}
        </Row>
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  thumbnails: { flexWrap: 'wrap' },
  thumbnail: {
    width: 56,
    height: 56,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
    backgroundColor: colorTokens.dark.subtle,
  },
  currentThumbnail: { borderColor: colorTokens.dark.accent },
});
