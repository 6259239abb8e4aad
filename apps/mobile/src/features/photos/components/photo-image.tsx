import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { useDevice } from '@/device';
import { motion, spacing } from '@/theme';

import type { DisplayPhoto } from '../local-photo';

type PhotoImageProps = {
  photo: DisplayPhoto;
  contentFit?: ImageProps['contentFit'];
  /** Shown below the placeholder when the photo fails to load. */
  errorMessage?: string;
};

/** Fills its parent. The cache key is the photo's id, because a signed URL changes. */
export function PhotoImage({ photo, contentFit = 'cover', errorMessage }: PhotoImageProps) {
  const { files } = useDevice();
  const [failedUri, setFailedUri] = useState<string>();
  const hasFailed = failedUri === photo.uri;
  // A stored local URI may date from before an app update moved the documents directory.
  const uri = photo.uri.startsWith('file:') ? files.resolveUri(photo.uri) : photo.uri;

  return (
    <View style={styles.frame}>
      {hasFailed && <Icon name="image-outline" size={errorMessage ? 40 : 24} color="textSecondary" />}
      {hasFailed && errorMessage && (
        <Text color="textSecondary" align="center" style={styles.error}>
          {errorMessage}
        </Text>
      )}
      <Image
        source={{ uri, cacheKey: photo.id }}
        accessibilityLabel=""
        contentFit={contentFit}
        transition={motion.pressDurationMs}
        onError={() => setFailedUri(photo.uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  error: { paddingHorizontal: spacing.xl },
});
