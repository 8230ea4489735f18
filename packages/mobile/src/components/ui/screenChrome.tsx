// What every screen layout shares: the banner slot, the back button and the bottom inset.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactNode, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../strings';
import { IconButton } from './IconButton';

/** Content that every screen shows below its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface GoBackControlProps {
  variant?: 'surface' | 'floating';
  onBack?: () => void;
}

/** Renders nothing on a tab or on the first screen of a stack, unless `onBack` is given. */
export function GoBackControl({ variant, onBack }: GoBackControlProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  if (!onBack && !isPushed) {
    return null;
  }
  return (
    <IconButton
      icon={ChevronRight}
      label={t('common.back')}
      variant={variant}
      onPress={onBack ?? (() => navigation?.goBack())}
    />
  );
}

/** The bottom safe area inset, or 0 where a tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
