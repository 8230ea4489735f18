// The staff's tabs and the screens that open over them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Headset from 'lucide-react-native/icons/headset';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Siren from 'lucide-react-native/icons/siren';

import {
  useEmergenciesBadgeCount,
  useRequestQueueBadgeCount,
  useSupportInboxBadgeCount,
} from '../hooks/useBadgeCounts';
import { useProfileSync } from '../hooks/useProfile';
import { AccountScreen } from '../screens/shared/AccountScreen';
import { EditProfileScreen } from '../screens/shared/EditProfileScreen';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { EmergencyAlertBar } from '../screens/staff/EmergencyAlertBar';
import { AnnouncementScreen } from '../screens/staff/AnnouncementScreen';
import { ClosedEmergenciesScreen } from '../screens/staff/ClosedEmergenciesScreen';
import { ClosuresScreen } from '../screens/staff/ClosuresScreen';
import { DriverFormScreen } from '../screens/staff/DriverFormScreen';
import { EmergenciesScreen } from '../screens/staff/EmergenciesScreen';
import { EmergencyDetailScreen } from '../screens/staff/EmergencyDetailScreen';
import { FleetScreen } from '../screens/staff/FleetScreen';
import { LineDetailScreen } from '../screens/staff/LineDetailScreen';
import { LineFormScreen } from '../screens/staff/LineFormScreen';
import { LineRouteScreen } from '../screens/staff/LineRouteScreen';
import { LinesScreen } from '../screens/staff/LinesScreen';
import { MoveRiderScreen } from '../screens/staff/MoveRiderScreen';
import { RatingsScreen } from '../screens/staff/RatingsScreen';
import { RefundsScreen } from '../screens/staff/RefundsScreen';
import { RequestQueueScreen } from '../screens/staff/RequestQueueScreen';
import { RequestReviewScreen } from '../screens/staff/RequestReviewScreen';
import { RiderDetailScreen } from '../screens/staff/RiderDetailScreen';
import { RidersScreen } from '../screens/staff/RidersScreen';
import { StaffAccountsScreen } from '../screens/staff/StaffAccountsScreen';
import { StaffSupportThreadScreen } from '../screens/staff/StaffSupportThreadScreen';
import { StaffTodayScreen } from '../screens/staff/StaffTodayScreen';
import { StaffTripScreen } from '../screens/staff/StaffTripScreen';
import { SupportInboxScreen } from '../screens/staff/SupportInboxScreen';
import { StaffTripsScreen } from '../screens/staff/StaffTripsScreen';
import { TripSubstitutionScreen } from '../screens/staff/TripSubstitutionScreen';
import { TripsMapScreen } from '../screens/staff/TripsMapScreen';
import { VehicleFormScreen } from '../screens/staff/VehicleFormScreen';
import { t } from '../strings';
import { ACCOUNT_TAB_OPTIONS, buildTabOptions, STACK_OPTIONS, useTabBarOptions } from './options';
import type { StaffStackParams, StaffTabParams } from './parameters';

const Stack = createNativeStackNavigator<StaffStackParams>();
const Tabs = createBottomTabNavigator<StaffTabParams>();

function StaffTabs() {
  const requestCount = useRequestQueueBadgeCount();
  const emergencyCount = useEmergenciesBadgeCount();
  const threadCount = useSupportInboxBadgeCount();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="StaffToday"
        component={StaffTodayScreen}
        options={buildTabOptions(t('app.tabs.today'), LayoutDashboard)}
      />
      <Tabs.Screen
        name="RequestQueue"
        component={RequestQueueScreen}
        options={buildTabOptions(t('app.tabs.requests'), ClipboardList, requestCount)}
      />
      <Tabs.Screen
        name="Emergencies"
        component={EmergenciesScreen}
        options={buildTabOptions(t('app.tabs.emergencies'), Siren, emergencyCount)}
      />
      <Tabs.Screen
        name="SupportInbox"
        component={SupportInboxScreen}
        options={buildTabOptions(t('app.tabs.support'), Headset, threadCount)}
      />
      <Tabs.Screen name="Account" component={AccountScreen} options={ACCOUNT_TAB_OPTIONS} />
    </Tabs.Navigator>
  );
}

export function StaffNavigator() {
  useProfileSync();
  return (
    <EmergencyAlertBar>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={StaffTabs} />
        <Stack.Screen name="RequestReview" component={RequestReviewScreen} />
        <Stack.Screen name="StaffTrips" component={StaffTripsScreen} />
        <Stack.Screen name="StaffTrip" component={StaffTripScreen} />
        <Stack.Screen name="TripsMap" component={TripsMapScreen} />
        <Stack.Screen name="TripSubstitution" component={TripSubstitutionScreen} />
        <Stack.Screen name="ClosedEmergencies" component={ClosedEmergenciesScreen} />
        <Stack.Screen name="EmergencyDetail" component={EmergencyDetailScreen} />
        <Stack.Screen name="StaffSupportThread" component={StaffSupportThreadScreen} />
        <Stack.Screen name="Ratings" component={RatingsScreen} />
        <Stack.Screen name="Lines" component={LinesScreen} />
        <Stack.Screen name="LineDetail" component={LineDetailScreen} />
        <Stack.Screen name="LineForm" component={LineFormScreen} />
        <Stack.Screen name="LineRoute" component={LineRouteScreen} />
        <Stack.Screen name="Closures" component={ClosuresScreen} />
        <Stack.Screen name="Announcement" component={AnnouncementScreen} />
        <Stack.Screen name="MoveRider" component={MoveRiderScreen} />
        <Stack.Screen name="Fleet" component={FleetScreen} />
        <Stack.Screen name="DriverForm" component={DriverFormScreen} />
        <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
        <Stack.Screen name="StaffAccounts" component={StaffAccountsScreen} />
        <Stack.Screen name="Riders" component={RidersScreen} />
        <Stack.Screen name="RiderDetail" component={RiderDetailScreen} />
        <Stack.Screen name="Refunds" component={RefundsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
      </Stack.Navigator>
    </EmergencyAlertBar>
  );
}
