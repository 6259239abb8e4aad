import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Row } from './layout';
import { Text } from './text';

export function Logo() {
  const { colors } = useTheme();

  return (
    <Row style={styles.logo}>
      <Svg aria-hidden width={36} height={36} viewBox="0 0 36 36">
        <Rect width={36} height={36} rx={10} fill={colors.accent} />
        <Path d="M7 17h11v-5.5h5.5l3.2 5.5h2.3v6H7z" fill={colors.onAccent} />
        <G fill={colors.onAccent} stroke={colors.accent} strokeWidth={1.4}>
          <Circle cx={12.5} cy={23} r={3} />
          <Circle cx={24} cy={23} r={3} />
        </G>
      </Svg>
      <Text variant="display" style={styles.wordmark}>
        Longbed
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  logo: { gap: 10 },
  wordmark: { fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
});
