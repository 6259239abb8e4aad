import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components';
import { useDevice } from '@/device';
import { motion } from '@/theme';

import type { DisplayPhoto } from '../local-photo';

type PhotoImageProps = { photo: DisplayPhoto; contentFit?: ImageProps['contentFit'] };

/** Fills its parent. The cache key is the photo's id, because a signed URL changes. */
export function PhotoImage({ photo, contentFit = 'cover' }: PhotoImageProps) {
  const { files } = useDevice();
  const [failedUri, setFailedUri] = useState<string>();
  // A stored local URI may date from before an app update moved the documents directory.
  const uri = photo.uri.startsWith('file:') ? files.resolveUri(photo.uri) : photo.uri;

  return (
    <View style={styles.frame}>
      {failedUri === photo.uri && <Icon name="image-outline" size={24} color="textSecondary" />}
      <Image
        source={{ uri, cacheKey: photo.id }}
        alt=""
        contentFit={contentFit}
        transition={motion.pressDurationMs}
        onError={() => setFailedUri(photo.uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
