import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStyles, radius, spacing, useTheme } from '@/theme';

import { Row, Stack } from './layout';
import { RowText } from './list-row';

const MARKER_SIZE = 12;

/** A blue circle for the pickup and an amber square for the drop-off, as on the map. */
export function StopMarker({ kind }: { kind: 'pickup' | 'dropoff' }) {
  const styles = useStyles();

  return <View style={[styles.marker, styles[kind]]} />;
}

/** The dotted line between two markers. It fills the column's remaining height. */
export function StopConnector() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.connector}>
      <Svg width={2} height="100%" style={styles.dots}>
        <Line
          x1={1}
          x2={1}
          y1={0}
          y2="100%"
          stroke={colors.textSecondary}
          strokeOpacity={0.6}
          strokeWidth={2}
          strokeDasharray="2 3"
        />
      </Svg>
    </View>
  );
}

type StopText = { title: string; subtitle?: string | null };

export function StopList({ pickup, dropoff }: { pickup: StopText; dropoff: StopText }) {
  const styles = useStyles();

  return (
    <Stack gap="md">
      <Row gap="md" align="stretch">
        <View style={[styles.rail, styles.pickupRail]}>
          <StopMarker kind="pickup" />
          <StopConnector />
        </View>
        <RowText isTitleComplete {...pickup} />
      </Row>
      <Row gap="md" align="stretch">
        <View style={styles.rail}>
          <StopMarker kind="dropoff" />
        </View>
        <RowText isTitleComplete {...dropoff} />
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  pickup: { borderRadius: radius.pill, backgroundColor: colors.pickup },
  dropoff: { borderRadius: 3, backgroundColor: colors.dropoff },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs },
  dots: { position: 'absolute' },
  rail: { alignItems: 'center', paddingTop: 6 },
  pickupRail: { marginBottom: -spacing.md - 6 },
}));
