import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

export function InsuranceCardIllustration() {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={132} height={84} viewBox="0 0 132 84">
      <Rect x={1} y={1} width={130} height={82} rx={10} fill={colors.card} stroke={colors.accent} strokeWidth={2} />
      <Path d="M1 22V11A10 10 0 0 1 11 1h110a10 10 0 0 1 10 10v11z" fill={colors.accent} />
      <Path d="M16 39h60M16 53h46M16 67h54" stroke={colors.textSecondary} strokeWidth={5} strokeLinecap="round" />
      <Path d="m103 35 15 5v11c0 10-6 17-15 21-9-4-15-11-15-21V40z" fill={colors.accent} />
      <Path d="m96 52 5 5 9-10" fill="none" stroke={colors.card} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
