// Screen and tab bar options that every role's navigator shares.
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { appendBadgeCount, formatBadgeCount } from '../components/ui';
import { useAppearance } from '../context/AppearanceContext';
import { t } from '../strings';
import { spacing, typography } from '../theme';

const TAB_BAR_HEIGHT = 64;
const TAB_ICON_SIZE = 23;

/** Screens draw their own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useAppearance();
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: typography.micro,
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: spacing.xs / 2 },
    tabBarBadgeStyle: {
      end: -spacing.sm,
      fontFamily: typography.micro.fontFamily,
      fontSize: 11,
      color: colors.onFill,
      backgroundColor: colors.dangerFill,
    },
  };
}

export function buildTabOptions(
  title: string,
  TabIcon: LucideIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: appendBadgeCount(title, badgeCount),
    tabBarBadge: badgeCount > 0 ? formatBadgeCount(badgeCount) : undefined,
    tabBarIcon: ({ color }) => <TabIcon color={color} size={TAB_ICON_SIZE} strokeWidth={1.9} />,
  };
}

export const ACCOUNT_TAB_OPTIONS = buildTabOptions(t('app.tabs.account'), User);
