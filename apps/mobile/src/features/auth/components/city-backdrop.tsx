import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

const WIDTH = 390;
const HEIGHT = 640;
const BLOCK_SIZES = [13, 17, 12, 20, 14, 11, 18];

/** Returns the offsets of parallel streets, with uneven blocks between them. */
function getStreetOffsets(length: number): number[] {
  const offsets = [];
  for (let offset = 4; offset < length; offset += BLOCK_SIZES[offsets.length % BLOCK_SIZES.length] ?? 0) {
    offsets.push(offset);
  }
  return offsets;
}

const STREETS = [
  ...getStreetOffsets(WIDTH).map((x, index) => `M${x} ${(index % 4) * 31 - 40}V${HEIGHT}`),
  ...getStreetOffsets(HEIGHT).map((y, index) => `M${(index % 3) * 47 - 47} ${y}H${WIDTH + 40 - (index % 5) * 28}`),
].join('');
const AVENUES =
  'M144 0V640M262 0V640M0 228H390M0 376H390M-10 156L400 356M-10 296L400 112M60 -10L330 640M-10 470L400 290M-10 330L400 530M380 -10L262 174';
const PARKS = 'M0 96c26 6 44 24 40 52s-16 40-40 58zM166 282h58v74h-58zM318 28l72-12v84l-52 8zM60 398h62v34H60z';
const WATER =
  'M282 22c16-10 30 2 28 16s22 16 18 30-26 10-36-2-24-34-10-44zM0 420c34 22 50 62 70 104s52 76 96 116H96C56 596 28 560 0 520z';
const CIRCLES = [
  { cx: 144, cy: 229, r: 7 },
  { cx: 262, cy: 174, r: 6 },
  { cx: 222, cy: 372, r: 7 },
  { cx: 48, cy: 184, r: 5 },
];

/** An imaginary street map that fades into the background. Sign-in has no session to load the real one with. */
export const CityBackdrop = memo(function CityBackdrop() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="city-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={colors.background} stopOpacity={0.1} />
            <Stop offset="0.92" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.mapLand} />
        <Path d={STREETS} stroke={colors.mapRoad} strokeWidth={1} />
        <Path d={PARKS} fill={colors.mapPark} />
        <Path d={WATER} fill={colors.mapWater} />
        <G stroke={colors.mapMainRoad} strokeWidth={2.2} fill={colors.mapLand}>
          <Path d={AVENUES} fill="none" />
          {CIRCLES.map((circle) => (
            <Circle key={circle.cx} {...circle} />
          ))}
        </G>
        <Rect width={WIDTH} height={HEIGHT + 1} fill="url(#city-fade)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '76%', overflow: 'hidden' },
});
