// Mounts the screens of the session's role, and only those.
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';

import { AccountSocketProvider } from '../context/AccountSocketContext';
import { useAppearance } from '../context/AppearanceContext';
import { EmergencyQueueProvider } from '../context/EmergencyQueueContext';
import { useSession, useSessionStatus } from '../context/SessionContext';
import { CompleteProfileScreen } from '../screens/auth/CompleteProfileScreen';
import { AuthNavigator } from './AuthNavigator';
import { DriverNavigator } from './DriverNavigator';
import { NotificationHandler } from './NotificationHandler';
import { RiderNavigator } from './RiderNavigator';
import { StaffNavigator } from './StaffNavigator';

const NAVIGATORS_BY_ROLE = {
  rider: RiderNavigator,
  driver: DriverNavigator,
  staff: StaffNavigator,
};

function NavigationRoot({ children }: PropsWithChildren) {
  const { colors, scheme } = useAppearance();
  const theme = useMemo<Theme>(
    () => ({
      ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer direction="rtl" theme={theme}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}

export function SignedInProviders({ children }: PropsWithChildren) {
  return (
    <AccountSocketProvider>
      <EmergencyQueueProvider>
        <NavigationRoot>{children}</NavigationRoot>
      </EmergencyQueueProvider>
    </AccountSocketProvider>
  );
}

function SignedInScreens() {
  const { user } = useSession();
  if (!user.isProfileComplete) {
    return <CompleteProfileScreen />;
  }
  const Navigator = NAVIGATORS_BY_ROLE[user.role];
  return (
    <>
      <Navigator />
      <NotificationHandler />
    </>
  );
}

export function RoleNavigator() {
  const { isSignedIn } = useSessionStatus();
  if (isSignedIn) {
    return (
      <SignedInProviders>
        <SignedInScreens />
      </SignedInProviders>
    );
  }
  return (
    <NavigationRoot>
      <AuthNavigator />
    </NavigationRoot>
  );
}
