import { getInitials } from '@longbed/shared';
import { View } from 'react-native';

import { createStyles, fonts, radius } from '@/theme';

import { Text } from './text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        color="onAccent"
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
