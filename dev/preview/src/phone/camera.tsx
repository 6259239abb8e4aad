import { useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { CameraAdapter, CameraViewProps } from '@/device';

import { useDeviceStore } from '../device-store';
import { createPermission } from './permissions';
import { drawPicture, getSceneUrl } from './pictures';

function Viewfinder({ ref, onReady, style }: CameraViewProps) {
  const subject = useDeviceStore((state) => state.cameraSubject);
  const sceneUrl = useMemo(() => getSceneUrl(subject), [subject]);
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ takePicture: () => drawPicture(subject) }));

  return (
    <View style={style}>
      <Image source={{ uri: sceneUrl }} resizeMode="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

export const camera: CameraAdapter = { permission: createPermission('camera'), View: Viewfinder };
