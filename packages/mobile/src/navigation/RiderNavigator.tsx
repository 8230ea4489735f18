// The rider's tabs and the screens that open over them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';

import { useMyRequestsBadgeCount } from '../hooks/useBadgeCounts';
import { useProfileSync } from '../hooks/useProfile';
import { ArrivalBanner } from '../screens/rider/ArrivalBanner';
import { CheckoutScreen } from '../screens/rider/CheckoutScreen';
import { DeleteAccountScreen } from '../screens/rider/DeleteAccountScreen';
import { HomeScreen } from '../screens/rider/HomeScreen';
import { LiveTripScreen } from '../screens/rider/LiveTripScreen';
import { MyRequestsScreen } from '../screens/rider/MyRequestsScreen';
import { NewRequestScreen } from '../screens/rider/NewRequestScreen';
import { NewSupportThreadScreen } from '../screens/rider/NewSupportThreadScreen';
import { PayScreen } from '../screens/rider/PayScreen';
import { RateMonthScreen } from '../screens/rider/RateMonthScreen';
import { ReceiptScreen } from '../screens/rider/ReceiptScreen';
import { RequestDetailScreen } from '../screens/rider/RequestDetailScreen';
import { ScheduleDayScreen } from '../screens/rider/ScheduleDayScreen';
import { ScheduleScreen } from '../screens/rider/ScheduleScreen';
import { ShiftScheduleScreen } from '../screens/rider/ShiftScheduleScreen';
import { SubscriptionScreen } from '../screens/rider/SubscriptionScreen';
import { SupportThreadScreen } from '../screens/rider/SupportThreadScreen';
import { SupportThreadsScreen } from '../screens/rider/SupportThreadsScreen';
import { AccountScreen } from '../screens/shared/AccountScreen';
import { EditProfileScreen } from '../screens/shared/EditProfileScreen';
import { EmergencyScreen } from '../screens/shared/EmergencyScreen';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { t } from '../strings';
import { ACCOUNT_TAB_OPTIONS, buildTabOptions, STACK_OPTIONS, useTabBarOptions } from './options';
import type { RiderStackParams, RiderTabParams } from './parameters';

const Stack = createNativeStackNavigator<RiderStackParams>();
const Tabs = createBottomTabNavigator<RiderTabParams>();

/** Only the rider changes a rider's profile, so it is loaded here and not at every start. */
function RiderAccountTab() {
  useProfileSync();
  return <AccountScreen />;
}

function RiderTabs() {
  const requestCount = useMyRequestsBadgeCount();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(t('app.tabs.home'), House)}
      />
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={buildTabOptions(t('app.tabs.schedule'), CalendarDays)}
      />
      <Tabs.Screen
        name="MyRequests"
        component={MyRequestsScreen}
        options={buildTabOptions(t('app.tabs.myRequests'), ClipboardList, requestCount)}
      />
      <Tabs.Screen name="Account" component={RiderAccountTab} options={ACCOUNT_TAB_OPTIONS} />
    </Tabs.Navigator>
  );
}

export function RiderNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={RiderTabs} />
        <Stack.Screen name="NewRequest" component={NewRequestScreen} />
        <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
        <Stack.Screen name="Pay" component={PayScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="ScheduleDay" component={ScheduleDayScreen} />
        <Stack.Screen name="ShiftSchedule" component={ShiftScheduleScreen} />
        <Stack.Screen name="LiveTrip" component={LiveTripScreen} />
        <Stack.Screen name="RateMonth" component={RateMonthScreen} />
        <Stack.Screen name="SupportThreads" component={SupportThreadsScreen} />
        <Stack.Screen name="NewSupportThread" component={NewSupportThreadScreen} />
        <Stack.Screen name="SupportThread" component={SupportThreadScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
      </Stack.Navigator>
      <ArrivalBanner />
    </>
  );
}
