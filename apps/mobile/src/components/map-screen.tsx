import type { MapPadding } from '@longbed/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConnectionState } from '@/realtime/connection-store';
import { createStyles, MIN_TARGET_SIZE, spacing } from '@/theme';

import { MapNotice } from './banner';
import { MapSheet, type MapSheetContent } from './map-sheet';
import { useMeasuredHeight } from './use-measured-height';

/** A map cannot fit its camera into less than this, so its padding leaves this height even under a taller sheet. */
const MIN_MAP_HEIGHT = 100;

type MapScreenProps = MapSheetContent & {
  /** `padding` is the part of the map that the top controls and the collapsed sheet cover. */
  renderMap: (padding: MapPadding) => ReactNode;
  topLeft?: ReactNode;
  /** Defaults to a "Reconnecting" notice while the server is unreachable. */
  topCenter?: ReactNode;
  topRight?: ReactNode;
  /** A new value collapses the sheet and resets its scroll position. */
  sheetKey?: string;
};

/** A full-bleed map with floating controls and a draggable sheet. */
export function MapScreen({ renderMap, topLeft, topCenter, topRight, sheetKey, ...sheetContent }: MapScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isReconnecting = useConnectionState() === 'reconnecting';
  const [screenHeight, measureScreen] = useMeasuredHeight();
  const [sheetHeight, setSheetHeight] = useState(0);

  const controlsTop = insets.top + spacing.sm;
  const controlsBottom = controlsTop + MIN_TARGET_SIZE;
  const bottomPadding = Math.min(sheetHeight, Math.max(0, screenHeight - controlsBottom - MIN_MAP_HEIGHT));
  const padding = useMemo(
    () => ({ top: controlsBottom, right: 0, bottom: bottomPadding, left: 0 }),
    [bottomPadding, controlsBottom],
  );
  const hasSideControl = Boolean(topLeft ?? topRight);

  return (
    <View onLayout={measureScreen} style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{renderMap(padding)}</View>
      <View style={[styles.controls, { top: controlsTop }]}>
        {hasSideControl && <View style={styles.side}>{topLeft}</View>}
        <View style={styles.center}>
          {topCenter || (isReconnecting && <MapNotice icon="cloud-offline-outline" label="Reconnecting" />)}
        </View>
        {hasSideControl && <View style={topRight ? styles.side : styles.spacer}>{topRight}</View>}
      </View>
      <MapSheet
        key={sheetKey}
        maxHeight={screenHeight - controlsBottom - spacing.sm}
        onCollapsedHeightChange={setSheetHeight}
        {...sheetContent}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  side: { minWidth: MIN_TARGET_SIZE },
  // It centers a short notice, and gives its width to a long one.
  spacer: { width: MIN_TARGET_SIZE, flexShrink: 1000 },
  center: { flexGrow: 1, flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));
