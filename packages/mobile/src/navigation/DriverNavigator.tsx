// The driver's tabs and the screens that open over them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Route from 'lucide-react-native/icons/route';

import { TripTrackingProvider } from '../context/TripTrackingContext';
import { useProfileSync } from '../hooks/useProfile';
import { DriverTodayScreen } from '../screens/driver/DriverTodayScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { AccountScreen } from '../screens/shared/AccountScreen';
import { EditProfileScreen } from '../screens/shared/EditProfileScreen';
import { EmergencyScreen } from '../screens/shared/EmergencyScreen';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { t } from '../strings';
import { ACCOUNT_TAB_OPTIONS, buildTabOptions, STACK_OPTIONS, useTabBarOptions } from './options';
import type { DriverStackParams, DriverTabParams } from './parameters';

const Stack = createNativeStackNavigator<DriverStackParams>();
const Tabs = createBottomTabNavigator<DriverTabParams>();

function DriverTabs() {
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="DriverToday"
        component={DriverTodayScreen}
        options={buildTabOptions(t('app.tabs.today'), Route)}
      />
      <Tabs.Screen name="Account" component={AccountScreen} options={ACCOUNT_TAB_OPTIONS} />
    </Tabs.Navigator>
  );
}

export function DriverNavigator() {
  useProfileSync();
  return (
    <TripTrackingProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={DriverTabs} />
        <Stack.Screen name="DriverTrip" component={DriverTripScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
      </Stack.Navigator>
    </TripTrackingProvider>
  );
}
