import type { MapPadding, MapScene } from '@longbed/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/device';
import { spacing } from '@/theme';

import { IconButton } from './icon-button';

type RecenterableMapProps = Omit<MapScene, 'onDragStart'> & { padding: MapPadding };

/** A map that offers to return to its camera after the user has dragged it. A new `cameraKey` returns too. */
export function RecenterableMap({ cameraKey: sceneKey = '', ...scene }: RecenterableMapProps) {
  const { Map } = useDevice();
  const [recenterCount, setRecenterCount] = useState(0);
  const [draggedCameraKey, setDraggedCameraKey] = useState<string>();
  const cameraKey = `${sceneKey}/${recenterCount}`;

  return (
    <>
      <Map {...scene} cameraKey={cameraKey} onDragStart={() => setDraggedCameraKey(cameraKey)} />
      {draggedCameraKey === cameraKey && (
        <View style={[styles.recenter, { bottom: scene.padding.bottom + spacing.lg }]}>
          <IconButton
            icon="locate"
            label="Recenter map"
            variant="floating"
            onPress={() => setRecenterCount(recenterCount + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ recenter: { position: 'absolute', right: spacing.lg } });
