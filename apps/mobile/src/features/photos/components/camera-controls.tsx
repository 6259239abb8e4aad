import { ActivityIndicator, View } from 'react-native';

import { Button, CountBadge, Pressable, Row, Stack } from '@/components';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import type { LocalPhoto } from '../local-photo';
import { PhotoImage } from './photo-image';

type ShutterControlsProps = {
  photos: LocalPhoto[];
  isReady: boolean;
  isCapturing: boolean;
  onCapture: () => void;
  onDone: () => void;
};

export function ShutterControls({ photos, isReady, isCapturing, onCapture, onDone }: ShutterControlsProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const lastPhoto = photos.at(-1);

  return (
    <Row gap="md" style={styles.controls}>
      <Stack isFlexible align="flex-start">
        {lastPhoto && (
          <View>
            <View style={styles.thumbnail}>
              <PhotoImage photo={lastPhoto} />
            </View>
            <View style={styles.count}>
              <CountBadge count={photos.length} isSolid />
            </View>
          </View>
        )}
      </Stack>
      <Pressable
        aria-label="Take photo"
        aria-busy={isCapturing}
        disabled={!isReady || isCapturing}
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>{isCapturing && <ActivityIndicator color={colors.onAccent} />}</View>
      </Pressable>
      <Stack isFlexible align="flex-end">
        {lastPhoto && <Button label="Done" size="small" disabled={isCapturing} onPress={onDone} />}
      </Stack>
    </Row>
  );
}

type ReviewControlsProps = {
  photoCount: number;
  onRetake: () => void;
  /** Absent once the limit is reached. */
  onAddAnother?: () => void;
  onDone: () => void;
};

export function ReviewControls({ photoCount, onRetake, onAddAnother, onDone }: ReviewControlsProps) {
  const styles = useStyles();

  return (
    <Stack gap="md" style={styles.controls}>
      <Row gap="md" align="stretch">
        <Button label="Retake" variant="outline" onPress={onRetake} style={styles.choice} />
        {onAddAnother && <Button label="Add another" variant="outline" onPress={onAddAnother} style={styles.choice} />}
      </Row>
      <Button label={photoCount === 1 ? 'Use photo' : `Use ${photoCount} photos`} onPress={onDone} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: { minHeight: 116, paddingHorizontal: spacing.lg },
  choice: { flex: 1, paddingHorizontal: spacing.xs },
  thumbnail: { width: 52, height: 52, overflow: 'hidden', borderRadius: radius.control },
  count: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
  shutterRing: {
    width: 78,
    height: 78,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radius.pill,
  },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.text },
}));
