// The routes of each role and their parameters.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { TripFilter } from '../helpers/tripStatus';
import type { LineFilter } from '../hooks/useLines';

export type AuthStackParams = {
  SignIn: undefined;
  VerifyCode: { phone: string; resendAfterSeconds: number };
};

export type SharedStackParams = {
  EditProfile: undefined;
  Notifications: undefined;
};

type EmergencyStackParams = {
  Emergency: { tripId?: number } | undefined;
};

export type RiderTabParams = {
  Home: undefined;
  Schedule: undefined;
  MyRequests: undefined;
  Account: undefined;
};

export type RiderStackParams = SharedStackParams &
  EmergencyStackParams & {
    Tabs: NavigatorScreenParams<RiderTabParams> | undefined;
    NewRequest: undefined;
    RequestDetail: { requestId: number };
    Pay: { requestId: number; startDate?: string };
    Checkout: { paymentId: number };
    Subscription: undefined;
    Receipt: { paymentId: number };
    ScheduleDay: { weekday: number };
    ShiftSchedule: undefined;
    LiveTrip: { tripId: number };
    RateMonth: { subscriptionId: number };
    SupportThreads: undefined;
    NewSupportThread: undefined;
    SupportThread: { threadId: number };
    DeleteAccount: undefined;
  };

export type DriverTabParams = {
  DriverToday: undefined;
  Account: undefined;
};

export type DriverStackParams = SharedStackParams &
  EmergencyStackParams & {
    Tabs: NavigatorScreenParams<DriverTabParams> | undefined;
    DriverTrip: { tripId: number };
  };

export type StaffTabParams = {
  StaffToday: undefined;
  RequestQueue: undefined;
  Emergencies: undefined;
  SupportInbox: undefined;
  Account: undefined;
};

export type StaffStackParams = SharedStackParams & {
  Tabs: NavigatorScreenParams<StaffTabParams> | undefined;
  RequestReview: { requestId: number };
  StaffTrips: { filter: TripFilter };
  StaffTrip: { tripId: number };
  TripsMap: undefined;
  TripSubstitution: { tripId: number };
  ClosedEmergencies: undefined;
  EmergencyDetail: { emergencyId: string };
  StaffSupportThread: { threadId: number };
  Ratings: { lineId?: number; driverId?: number } | undefined;
  Lines: { subset: LineFilter } | undefined;
  LineDetail: { lineId: number };
  LineForm: { lineId?: number } | undefined;
  LineRoute: { lineId: number; direction: 'to_dest' | 'home' };
  Closures: { lineId?: number } | undefined;
  Announcement: { lineId?: number } | undefined;
  MoveRider: { requestId: number };
  Fleet: undefined;
  DriverForm: { driverId?: number } | undefined;
  VehicleForm: { vehicleId?: number } | undefined;
  StaffAccounts: undefined;
  Riders: undefined;
  RiderDetail: { riderId: string };
  Refunds: undefined;
};

/** Props of the screen `Name`, which is either a tab or a screen of the stack around the tabs. */
type RoleScreenProps<
  Stack extends ParamListBase,
  Tabs extends ParamListBase,
  Name extends keyof Stack | keyof Tabs,
> = Name extends keyof Tabs
  ? CompositeScreenProps<BottomTabScreenProps<Tabs, Name & string>, NativeStackScreenProps<Stack>>
  : NativeStackScreenProps<Stack, Name & keyof Stack>;

export type RiderScreenProps<Name extends keyof RiderStackParams | keyof RiderTabParams> =
  RoleScreenProps<RiderStackParams, RiderTabParams, Name>;

export type DriverScreenProps<Name extends keyof DriverStackParams | keyof DriverTabParams> =
  RoleScreenProps<DriverStackParams, DriverTabParams, Name>;

export type StaffScreenProps<Name extends keyof StaffStackParams | keyof StaffTabParams> =
  RoleScreenProps<StaffStackParams, StaffTabParams, Name>;

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<
  AuthStackParams,
  Name
>;

export type SharedScreenProps<Name extends keyof SharedStackParams> = NativeStackScreenProps<
  SharedStackParams,
  Name
>;

export type EmergencyScreenProps = NativeStackScreenProps<EmergencyStackParams, 'Emergency'>;

export type RiderNavigation = NativeStackNavigationProp<RiderStackParams>;
export type StaffNavigation = NativeStackNavigationProp<StaffStackParams>;
