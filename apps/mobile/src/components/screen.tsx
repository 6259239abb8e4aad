import { useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing, useTheme } from '@/theme';

import { BackButton } from './icon-button';
import { Row, Stack } from './layout';
import { OfflineBanner } from './states';
import { Text } from './text';
import { useBottomPadding } from './use-bottom-padding';
import { useMeasuredHeight } from './use-measured-height';

/** The height kept visible below the caret: the rest of its field and two lines of error. */
const CARET_CLEARANCE = 64;

type TitleBarProps = {
  /** Without a title the screen has no title bar and no Back button. */
  title?: string;
  subtitle?: string;
  /** Applies to the title and to the subtitle. */
  maxTitleLineCount?: number;
  onBack?: () => void;
  headerRight?: ReactNode;
};

type BodyProps = {
  children: ReactNode;
  /** Pinned to the bottom, above the keyboard when it is open. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
};

type ScreenProps = TitleBarProps &
  BodyProps & {
    /** Fixed below the title bar, such as a step indicator or filters. */
    header?: ReactNode;
    /** Drawn behind everything else. */
    backdrop?: ReactNode;
    /** False when `children` scroll by themselves, as a list does. */
    isScrollable?: boolean;
    /** False when `children` report a lost connection in their own words. */
    hasOfflineBanner?: boolean;
  };

export function Screen({
  backdrop,
  header,
  isScrollable = true,
  hasOfflineBanner = true,
  children,
  footer,
  onRefresh,
  ...titleBarProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Body = isScrollable ? ScrollingBody : FixedBody;

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      {backdrop}
      <Stack gap="sm" style={styles.header}>
        {Boolean(titleBarProps.title) && <TitleBar {...titleBarProps} />}
        {header}
        {hasOfflineBanner && <OfflineBanner />}
      </Stack>
      <Body footer={footer} onRefresh={onRefresh}>
        {children}
      </Body>
    </View>
  );
}

function TitleBar({ title, subtitle, maxTitleLineCount = 2, onBack, headerRight }: TitleBarProps) {
  const styles = useStyles();

  return (
    <Row gap="xs" style={styles.titleBar}>
      <BackButton variant="plain" onPress={onBack} />
      <Stack isFlexible>
        <Text variant="heading" role="heading" numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={maxTitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {headerRight}
    </Row>
  );
}

function ScrollingBody({ children, footer, onRefresh }: BodyProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomPadding = useBottomPadding();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const [viewportHeight, measureViewport] = useMeasuredHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && (
            <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} tintColor={colors.textSecondary} />
          )
        }
        onLayout={measureViewport}
        onContentSizeChange={(_width, height) => setContentHeight(Math.floor(height))}
        style={styles.body}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : bottomPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
          <View
            onLayout={measureFooter}
            style={[
              styles.footer,
              styles.stickyFooter,
              contentHeight > viewportHeight && styles.footerEdge,
              { paddingBottom: bottomPadding },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

function FixedBody({ children, footer }: BodyProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={spacing.md - bottomPadding} style={styles.body}>
      <View style={[styles.body, { paddingBottom: bottomPadding }]}>
        <View style={[styles.body, styles.content]}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: { zIndex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  titleBar: { marginLeft: -spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  stickyFooter: { backgroundColor: colors.background },
  footerEdge: { boxShadow: shadows.footerEdge },
}));
