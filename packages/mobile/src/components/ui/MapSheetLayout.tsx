// A full-screen map under floating buttons and a sheet that snaps to its summary.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { createThemedStyles } from './createThemedStyles';
import { Row } from './Layout';
import { ScreenFooter } from './Screen';
import { GoBackControl, ScreenBannerContext, useBottomInset } from './screenChrome';
import { IsInSheetContext, SHEET_HANDLE_HEIGHT, SheetBackground, SheetHandle } from './sheetParts';

/** Bounds of the height limit of the collapsed sheet, as shares of the map area. */
const COLLAPSED_LIMIT_FRACTIONS = { minimum: 0.45, maximum: 0.66 };
/** The height of map between the floating buttons and the collapsed sheet, within those bounds. */
const MIN_VISIBLE_MAP_HEIGHT = 160;

/** The heights covered by the floating buttons with the banner, and by the collapsed sheet. */
export interface MapPadding {
  top: number;
  bottom: number;
}

interface MapSheetLayoutProps {
  renderMap: (padding: MapPadding) => ReactNode;
  /** Floating buttons, opposite the back button. */
  actions?: ReactNode;
  /** The part of the sheet that is always visible. */
  summary: ReactNode;
  footer?: ReactNode;
  /** True when the summary matters more than the map, which may then shrink further. */
  isSummaryPreferred?: boolean;
  /** The part of the sheet that dragging reveals. */
  children?: ReactNode;
}

function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A screen that is covered by another may report a height of 0; keep its last real height.
  return [height, ({ nativeEvent }) => setHeight(Math.ceil(nativeEvent.layout.height) || height)];
}

function computeCollapsedLimit(areaHeight: number, controlsHeight: number): number {
  const { minimum, maximum } = COLLAPSED_LIMIT_FRACTIONS;
  const availableHeight = areaHeight - controlsHeight - MIN_VISIBLE_MAP_HEIGHT;
  return Math.min(Math.max(availableHeight, areaHeight * minimum), areaHeight * maximum);
}

export function MapSheetLayout({
  renderMap,
  actions,
  summary,
  footer,
  isSummaryPreferred = false,
  children,
}: MapSheetLayoutProps) {
  const styles = useStyles();
  const banner = useContext(ScreenBannerContext);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [areaHeight, measureArea] = useMeasuredHeight();
  const [buttonRowHeight, measureButtonRow] = useMeasuredHeight();
  const [overlayHeight, measureOverlay] = useMeasuredHeight();
  const [summaryHeight, measureSummary] = useMeasuredHeight();
  const [contentHeight, measureContent] = useMeasuredHeight();

  const controlsHeight = top + buttonRowHeight;
  const collapsedHeight = Math.round(
    Math.min(
      SHEET_HANDLE_HEIGHT + summaryHeight,
      isSummaryPreferred
        ? areaHeight * COLLAPSED_LIMIT_FRACTIONS.maximum
        : computeCollapsedLimit(areaHeight, controlsHeight),
    ),
  );
  const expandedHeight = Math.min(SHEET_HANDLE_HEIGHT + contentHeight, areaHeight - controlsHeight);
  const snapPoints = useMemo(() => {
    const collapsed = Math.max(SHEET_HANDLE_HEIGHT, collapsedHeight);
    // Always two snap points, so that the current index stays valid when the content shrinks.
    return [collapsed, Math.max(collapsed + 1, expandedHeight)];
  }, [collapsedHeight, expandedHeight]);
  const hasRoomForBanner = areaHeight - collapsedHeight - overlayHeight >= MIN_VISIBLE_MAP_HEIGHT;
  const topPadding = hasRoomForBanner ? overlayHeight : controlsHeight;
  const padding = useMemo(
    () => ({ top: topPadding, bottom: collapsedHeight }),
    [topPadding, collapsedHeight],
  );

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <View style={styles.area} onLayout={measureArea}>
        <View style={StyleSheet.absoluteFill}>{renderMap(padding)}</View>
        <View style={[styles.overlay, { paddingTop: top }]} onLayout={measureOverlay}>
          <Row align="flex-start" style={styles.controls} onLayout={measureButtonRow}>
            <GoBackControl variant="floating" />
            <Row gap="sm" flex={1} justify="flex-end" style={styles.overlay}>
              {actions}
            </Row>
          </Row>
          {banner}
        </View>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={snapPoints}
          animateOnMount={false}
          enableDynamicSizing={false}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <IsInSheetContext value>
              <View onLayout={measureContent}>
                <View style={styles.section} onLayout={measureSummary}>
                  {summary}
                </View>
                {!!children && <View style={styles.section}>{children}</View>}
              </View>
            </IsInSheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  area: { flex: 1, overflow: 'hidden' },
  overlay: { pointerEvents: 'box-none' },
  controls: {
    pointerEvents: 'box-none',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
}));
