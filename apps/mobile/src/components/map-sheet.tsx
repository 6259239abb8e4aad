import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { useBottomPadding } from './use-bottom-padding';
import { useMeasuredHeight } from './use-measured-height';

const HANDLE_HEIGHT = 24;
const HANDLE_HIT_SLOP = 10;
/** The share of `maxHeight` above which the collapsed sheet hides content to keep the map visible. */
const MAX_COLLAPSED_SHARE = 0.78;

export type MapSheetContent = {
  /** Visible while the sheet is collapsed. */
  children: ReactNode;
  /** Follows `children`, and is revealed by dragging the sheet up. */
  expandedContent?: ReactNode;
  /** Pinned to the bottom at every sheet position. */
  footer?: ReactNode;
  /** Lets the collapsed sheet cover the whole map rather than hide any of `children`. */
  isMapOptional?: boolean;
};

type MapSheetProps = MapSheetContent & {
  maxHeight: number;
  onCollapsedHeightChange: (height: number) => void;
};

export function MapSheet({
  children,
  expandedContent,
  footer,
  isMapOptional,
  maxHeight,
  onCollapsedHeightChange,
}: MapSheetProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const sheetRef = useRef<BottomSheet>(null);
  const [snapIndex, setSnapIndex] = useState(0);
  const [summaryHeight, measureSummary] = useMeasuredHeight();
  const [contentHeight, measureContent] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  const frameHeight = HANDLE_HEIGHT + footerHeight;
  const collapsedHeight = Math.max(
    frameHeight,
    Math.min(frameHeight + summaryHeight, isMapOptional ? maxHeight : Math.round(maxHeight * MAX_COLLAPSED_SHARE)),
  );
  const expandedHeight = Math.max(collapsedHeight, Math.min(frameHeight + contentHeight, maxHeight));
  const snapPoints = useMemo(() => [...new Set([collapsedHeight, expandedHeight])], [collapsedHeight, expandedHeight]);
  const isExpandable = snapPoints.length > 1;
  const isExpanded = snapIndex > 0;
  const isContentClipped = isExpanded
    ? frameHeight + contentHeight > expandedHeight
    : frameHeight + summaryHeight > collapsedHeight;

  useEffect(() => {
    onCollapsedHeightChange(collapsedHeight);
  }, [collapsedHeight, onCollapsedHeightChange]);

  // The library keeps its position when the snap point that it rests on is removed.
  useEffect(() => {
    if (isExpanded && !isExpandable) sheetRef.current?.snapToIndex(0);
  }, [isExpandable, isExpanded]);

  const grabber = <View style={styles.grabber} />;
  return (
    <>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        onChange={setSnapIndex}
      >
        {isExpandable ? (
          <Pressable
            role="button"
            aria-label={isExpanded ? 'Show less' : 'Show more'}
            hitSlop={HANDLE_HIT_SLOP}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
            style={styles.handle}
          >
            {grabber}
          </Pressable>
        ) : (
          <View style={styles.handle}>{grabber}</View>
        )}
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
          <View onLayout={measureContent} style={styles.content}>
            <View onLayout={measureSummary} style={styles.section}>
              {children}
            </View>
            {expandedContent && <View style={styles.section}>{expandedContent}</View>}
          </View>
          <View style={{ height: footerHeight }} />
        </BottomSheetScrollView>
      </BottomSheet>
      <View
        onLayout={measureFooter}
        style={[
          styles.footer,
          { paddingTop: footer ? 14 : 0, paddingBottom: bottomPadding },
          Boolean(footer) && isContentClipped && styles.footerEdge,
        ]}
      >
        {footer}
      </View>
    </>
  );
}

function SheetBackground() {
  const styles = useStyles();

  return <View style={styles.background} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 -1px 0 ${colors.border}, ${shadows.sheet}`,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  grabber: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  content: { gap: 14, paddingHorizontal: spacing.lg },
  section: { gap: 14 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.sheet,
  },
  footerEdge: { boxShadow: shadows.footerEdge },
}));
