// Resolves the light, dark or system preference to a palette.

import { createContext, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, type ColorScheme, PALETTES } from '../theme';
import { useRequiredContext } from './useRequiredContext';

export type AppearancePreference = ColorScheme | 'system';

interface Appearance {
  colors: Colors;
  scheme: ColorScheme;
  preference: AppearancePreference;
  setPreference: (preference: AppearancePreference) => void;
}

interface AppearanceProviderProps {
  preference: AppearancePreference;
  onPreferenceChange: (preference: AppearancePreference) => void;
  children: ReactNode;
}

const AppearanceContext = createContext<Appearance | null>(null);

export function AppearanceProvider({
  preference,
  onPreferenceChange,
  children,
}: AppearanceProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const appearance = useMemo(
    () => ({ colors: PALETTES[scheme], scheme, preference, setPreference: onPreferenceChange }),
    [scheme, preference, onPreferenceChange],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
