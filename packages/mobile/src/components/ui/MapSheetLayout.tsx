// A full-screen map under floating buttons and a sheet that snaps to its summary.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, touchTarget } from '../../theme';
import { createThemedStyles } from './createThemedStyles';
import { Row } from './Layout';
import { ScreenFooter } from './Screen';
import { GoBackControl, ScreenBannerContext, useBottomInset } from './screenChrome';
import { IsInSheetContext, SHEET_HANDLE_HEIGHT, SheetBackground, SheetHandle } from './sheetParts';

/** The largest share of the map area that the collapsed sheet covers. */
const MAX_COLLAPSED_FRACTION = 0.66;
/** The banner is left out of the padding when less than this height of map would remain. */
const MIN_VISIBLE_MAP_HEIGHT = 140;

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
  /** The part of the sheet that dragging reveals. */
  children?: ReactNode;
}

function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A screen that is covered by another may report a height of 0; keep its last real height.
  return [height, ({ nativeEvent }) => setHeight(Math.ceil(nativeEvent.layout.height) || height)];
}

export function MapSheetLayout({
  renderMap,
  actions,
  summary,
  footer,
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

  const controlsHeight = top + Math.max(buttonRowHeight, touchTarget.minimum + 2 * spacing.sm);
  const collapsedHeight = Math.round(
    Math.min(SHEET_HANDLE_HEIGHT + summaryHeight, areaHeight * MAX_COLLAPSED_FRACTION),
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
