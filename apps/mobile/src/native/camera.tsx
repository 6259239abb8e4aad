import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { CameraAdapter, CameraViewProps } from '@/device';

import { createPermission } from './permission';

function Viewfinder({ ref, isFlashOn, onReady, onError, style }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error('takePicture was called on an unmounted camera');
      const { uri, width, height } = await cameraRef.current.takePictureAsync({ quality: 0.9 });
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      flash={isFlashOn ? 'on' : 'off'}
      // The app is locked to portrait, and a truck bed is often photographed sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
      style={style}
    />
  );
}

export const camera: CameraAdapter = {
  permission: createPermission(
    () => Camera.getCameraPermissionsAsync(),
    () => Camera.requestCameraPermissionsAsync(),
  ),
  View: Viewfinder,
};
