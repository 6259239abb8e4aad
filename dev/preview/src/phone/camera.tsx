import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraAdapter, CameraViewProps } from '@/device';

import { useDeviceStore } from '../device-store';
import { createPermission } from './permissions';
import { drawPicture, Scene } from './pictures';

function Viewfinder({ ref, onReady, style }: CameraViewProps) {
  const subject = useDeviceStore((state) => state.cameraSubject);
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ takePicture: () => drawPicture(subject) }));

  return (
    <View style={style}>
      <Scene subject={subject} />
    </View>
  );
}

export const camera: CameraAdapter = { permission: createPermission('camera'), View: Viewfinder };
