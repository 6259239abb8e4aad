import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { createStyles, spacing, useTheme } from '@/theme';

import { Card, type CardProps } from './card';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

/** The warm, glowing card. A screen has at most one. */
export function GlowCard({ children, style, ...cardProps }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const washId = useId();
  const glowId = useId();

  return (
    <Card style={[styles.glowCard, style]} {...cardProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={washId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.glowStart} />
              <Stop offset="0.8" stopColor={colors.glowEnd} />
            </LinearGradient>
            <RadialGradient id={glowId} cx="0.95" cy="0" r="0.85">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${washId})`} />
          <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
        </Svg>
      </View>
      <View>{children}</View>
    </Card>
  );
}

type AmountCardProps = Omit<CardProps, 'children'> & {
  label: string;
  amount: string;
  caption?: string;
  trailing?: ReactNode;
};

export function AmountCard({ label, amount, caption, trailing, ...cardProps }: AmountCardProps) {
  const styles = useStyles();

  return (
    <GlowCard {...cardProps}>
      <Row gap="md" justify="space-between">
        <Stack gap="xs" style={styles.summary}>
          <Text variant="label" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="amount" color="accentText" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </Stack>
        {trailing}
        {!trailing && cardProps.onPress && <Icon name="chevron-forward" color="textSecondary" />}
      </Row>
    </GlowCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  glowCard: { overflow: 'hidden', borderColor: colors.accentBorder, paddingVertical: spacing.lg },
  summary: { flexShrink: 1 },
}));
