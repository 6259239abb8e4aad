import { getToneTint, toneColorNames, type ColorName, type Tone } from '@longbed/shared';

import { createStyles, MIN_TARGET_SIZE, radius, spacing, useTheme } from '@/theme';

import { Button, type Action } from './button';
import { FadeIn } from './fade-in';
import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

function getLabelColor(tone: Tone): ColorName {
  return tone === 'neutral' ? 'text' : toneColorNames[tone];
}

type BannerProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
};

export function Banner({ tone = 'info', icon = toneIcons[tone], title, message, action }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <FadeIn role="alert" aria-live="polite" style={[styles.banner, { backgroundColor: getToneTint(colors, tone) }]}>
      <Icon name={icon} color={toneColorNames[tone]} />
      <Stack isFlexible style={styles.bannerText}>
        {Boolean(title) && (
          <Text variant="captionStrong" color={getLabelColor(tone)}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="caption">{message}</Text>}
      </Stack>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </FadeIn>
  );
}

type MapNoticeProps = { label: string; icon?: IconName; tone?: Tone };

/** A status pill that floats over a map. */
export function MapNotice({ label, tone = 'warning', icon = toneIcons[tone] }: MapNoticeProps) {
  const styles = useStyles();
  useAnnouncement(label);

  return (
    <FadeIn role="status" aria-live="polite" style={styles.notice}>
      <Icon name={icon} size={18} color={toneColorNames[tone]} />
      <Text variant="captionStrong" color={getLabelColor(tone)} style={styles.noticeText}>
        {label}
      </Text>
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  bannerText: { paddingVertical: spacing.md },
  action: { maxWidth: '42%', marginRight: -spacing.xs },
  notice: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  noticeText: { flexShrink: 1 },
}));
