import { useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FullScreenModal, Pressable, Row, useMeasuredHeight } from '@/components';
import { createStyles, radius } from '@/theme';

import type { DisplayPhoto } from '../local-photo';
import { DarkScreen } from './dark-screen';
import { PhotoImage } from './photo-image';

const MAX_ZOOM_SCALE = 4;

type PhotoViewerProps = { photos: DisplayPhoto[]; initialIndex?: number; onClose: () => void };

/** A full-screen pager that is open while it is mounted. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [height, measurePager] = useMeasuredHeight();
  const pagerRef = useRef<FlatList<DisplayPhoto>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <FullScreenModal animationType="fade" onRequestClose={onClose}>
      <DarkScreen title={`Photo ${currentIndex + 1} of ${photos.length}`} closeLabel="Close photo" onClose={onClose}>
        <View onLayout={measurePager} style={styles.pager}>
          <FlatList
            ref={pagerRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={photos}
            initialScrollIndex={initialIndex}
            getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
            onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
            renderItem={({ item }) => (
              <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={{ width, height }}>
                <PhotoImage photo={item} contentFit="contain" />
              </ScrollView>
            )}
            style={StyleSheet.absoluteFill}
          />
        </View>
        {photos.length > 1 && (
          <Row gap="sm" justify="center" style={styles.thumbnails}>
            {photos.map((photo, index) => (
              <Pressable
                key={photo.id}
                aria-label={`Show photo ${index + 1}`}
                onPress={() => pagerRef.current?.scrollToIndex({ index })}
                style={[styles.thumbnail, index === currentIndex && styles.currentThumbnail]}
              >
                <PhotoImage photo={photo} />
              </Pressable>
            ))}
          </Row>
        )}
      </DarkScreen>
    </FullScreenModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pager: { flex: 1 },
  thumbnails: { flexWrap: 'wrap' },
  thumbnail: {
    width: 56,
    height: 56,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  currentThumbnail: { borderColor: colors.accent },
}));
