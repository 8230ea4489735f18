// The frame of a screen: header, banner, scrolling content and a footer above the keyboard.

import { type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../../context/AppearanceContext';
import { spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Column, Row } from './Layout';
import { GoBackControl, ScreenBannerContext, useBottomInset } from './screenChrome';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { usePendingAction } from './usePendingAction';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  /** A short line above the title. */
  overline?: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** Replaces the default back action. */
  onBack?: () => void;
  /** False for content that scrolls itself; such content also gets no padding. */
  isScrollable?: boolean;
  /** Reports the scroll view's layout. */
  onViewportLayout?: (event: LayoutChangeEvent) => void;
  children?: ReactNode;
}

export function Screen({
  title,
  overline,
  headerAction,
  footer,
  onRefresh,
  onBack,
  isScrollable = true,
  onViewportLayout,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const banner = useContext(ScreenBannerContext);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshProps = useRefreshProps(onRefresh);
  const inputScrollProps = useFocusedInputScroll();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <Row style={styles.header}>
            <GoBackControl onBack={onBack} />
            <Column flex={1} gap="none">
              {!!overline && (
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                  {overline}
                </AppText>
              )}
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
            </Column>
            {headerAction}
          </Row>
        )}
        {banner}
        {isScrollable ? (
          <ScrollView
            {...inputScrollProps}
            onLayout={event => {
              inputScrollProps.onLayout?.(event);
              onViewportLayout?.(event);
            }}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={useStyles().footer}>{children}</View>;
}

/** RefreshControl props that show the indicator for a pull only, not for background refetches. */
export function useRefreshProps(onRefresh: (() => unknown) | undefined) {
  const { colors } = useAppearance();
  const { isPending, runAction } = usePendingAction(onRefresh);
  return {
    refreshing: isPending,
    onRefresh: runAction,
    tintColor: colors.textSecondary,
    colors: [colors.accent],
    progressBackgroundColor: colors.card,
  };
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    minHeight: touchTarget.driver,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
