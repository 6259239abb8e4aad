import { colorTokens, formatCount, MAX_PHOTO_COUNT } from '@longbed/shared';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { confirm, IconButton, MapNotice, PermissionState, useOverlayBackHandler } from '@/components';
import { useDevice, usePermission, type CameraHandle } from '@/device';
import { spacing } from '@/theme';

import { useCameraSession } from '../hooks/use-camera-session';
import type { LocalPhoto } from '../local-photo';
import { ReviewControls, ShutterControls } from './camera-controls';
import { DarkScreen } from './dark-screen';
import { PhotoImage } from './photo-image';

export type CaptureOptions = {
  title: string;
  /** Says what the photo should show. */
  hint?: string;
  maxCount?: number;
};

type CameraScreenProps = CaptureOptions & { onClose: (photos: LocalPhoto[]) => void };

export function CameraScreen({ title, hint, maxCount = MAX_PHOTO_COUNT, onClose }: CameraScreenProps) {
  const { camera } = useDevice();
  const { status: permissionStatus, request: requestPermission } = usePermission(camera.permission);
  const cameraRef = useRef<CameraHandle>(null);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { photos, status, ...session } = useCameraSession();
  const reviewedPhoto = status === 'reviewing' ? photos.at(-1) : undefined;
  const isGranted = permissionStatus === 'granted';
  // After a first refusal, Android reports the permission as undetermined again.
  const isDenied = permissionStatus === 'denied' || (hasRequestedPermission && !isGranted);

  useEffect(() => {
    if (permissionStatus !== 'undetermined' || hasRequestedPermission) return;
    void requestPermission().then(() => setHasRequestedPermission(true));
  }, [hasRequestedPermission, permissionStatus, requestPermission]);

  async function discardPhotos() {
    const isConfirmed =
      photos.length === 0 ||
      (await confirm({
        title: `Discard ${formatCount(photos.length, 'photo')}?`,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      }));
    if (isConfirmed) onClose([]);
  }

  useOverlayBackHandler(discardPhotos);

  const finishCapture = () => onClose(session.claimPhotos());

  const flashButton = (
    <IconButton
      icon={isFlashOn ? 'flash' : 'flash-off-outline'}
      label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
      color={isFlashOn ? 'warning' : 'text'}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );

  return (
    <DarkScreen
      title={title}
      closeLabel="Close camera"
      onClose={discardPhotos}
      headerRight={isGranted && !reviewedPhoto && flashButton}
    >
      {isDenied && (
        <View style={styles.denied}>
          <PermissionState
            icon="camera-outline"
            title="Camera access is off"
            message="Allow the camera in Settings, then come back to take this photo."
          />
        </View>
      )}
      {isGranted && (
        <>
          <View style={styles.viewfinder}>
            <camera.View
              ref={cameraRef}
              isFlashOn={isFlashOn}
              onReady={() => setIsReady(true)}
              onError={session.reportFailure}
              style={StyleSheet.absoluteFill}
            />
            {reviewedPhoto && (
              <View style={styles.review}>
                <PhotoImage photo={reviewedPhoto} contentFit="contain" />
              </View>
            )}
            {status === 'failed' && <MapNotice tone="danger" label="The camera didn’t work. Try again." />}
            {status === 'idle' && hint && <MapNotice tone="neutral" icon="scan-outline" label={hint} />}
            {reviewedPhoto && maxCount > 1 && (
              <MapNotice tone="neutral" icon="images-outline" label={`Photo ${photos.length} of up to ${maxCount}`} />
            )}
          </View>
          {reviewedPhoto ? (
            <ReviewControls
              photoCount={photos.length}
              onRetake={session.retakePhoto}
              onAddAnother={photos.length < maxCount ? session.keepPhoto : undefined}
              onDone={finishCapture}
            />
          ) : (
            <ShutterControls
              photos={photos}
              isReady={isReady}
              isCapturing={status === 'capturing'}
              onCapture={() => cameraRef.current && session.takePhoto(cameraRef.current)}
              onDone={finishCapture}
            />
          )}
        </>
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  denied: { flex: 1, padding: spacing.lg },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colorTokens.dark.card,
  },
  review: { position: 'absolute', inset: 0, backgroundColor: colorTokens.dark.card },
});
