import type { ColorName } from '@longbed/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { Card } from './card';
import { Icon, IconTile, type IconName } from './icon';
import { Stack } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import { TruckIllustration, type TruckLoad } from './truck-illustration';
import { useIsNarrow } from './use-is-narrow';

type RowTextProps = {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  /** Wraps the title to any number of lines instead of truncating it. */
  isTitleComplete?: boolean;
};

/** The title and subtitle of a row. It takes the row's remaining width. */
export function RowText({
  title,
  subtitle,
  titleColor,
  isTitleComplete = false,
  children,
}: RowTextProps & { children?: ReactNode }) {
  return (
    <Stack isFlexible>
      <Text variant="bodyStrong" color={titleColor} numberOfLines={isTitleComplete ? undefined : 2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {subtitle}
        </Text>
      )}
      {children}
    </Stack>
  );
}

type ListRowProps = RowTextProps & {
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasDivider?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function ListRow({
  icon,
  leading,
  trailing,
  hasDivider = false,
  hasChevron = false,
  onPress,
  accessibilityLabel,
  ...text
}: ListRowProps) {
  const styles = useStyles();
  const style = [styles.row, hasDivider && styles.divider];
  const content = (
    <>
      {icon ? <IconTile name={icon} /> : leading}
      <RowText {...text} />
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Pressable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </Pressable>
  ) : (
    <View style={style}>{content}</View>
  );
}

type ItemCardProps = RowTextProps & {
  sizeTier: TruckLoad;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A haul at a glance: the loaded truck, two lines, and a price or status. */
export function ItemCard({ sizeTier, trailing, onPress, ...text }: ItemCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();

  return (
    <Card onPress={onPress} style={styles.itemCard}>
      <TruckIllustration load={sizeTier} width={68} />
      <RowText {...text}>{isNarrow && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}</RowText>
      {!isNarrow && trailing}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
  itemCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
}));
