import Ionicons from '@expo/vector-icons/Ionicons';
import { getToneTint, toneColorNames, type ColorName, type Tone } from '@longbed/shared';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

type IconTileProps = { name: IconName; tone?: Tone; size?: number; isRound?: boolean };

export function IconTile({ name, tone, size = 36, isRound = false }: IconTileProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? radius.pill : radius.control,
          backgroundColor: tone ? getToneTint(colors, tone) : colors.subtle,
        },
      ]}
    >
      <Icon name={name} size={size / 2} color={tone ? toneColorNames[tone] : 'text'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
