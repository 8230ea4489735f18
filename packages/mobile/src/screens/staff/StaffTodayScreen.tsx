// Staff's home: today's trips with exceptions first, what needs action, and the management menu.

import { useQueryClient } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';

import {
  CardSkeleton,
  IconButton,
  ListSkeleton,
  QueryState,
  Row,
  Screen,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { formatCalendarDate } from '../../helpers/dates';
import { useGreeting } from '../../hooks/useGreeting';
import { useStaffTripCounts } from '../../hooks/useStaffTrips';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { NotificationsButton } from '../shared/NotificationsButton';
import { ManagementSection } from './today/ManagementSection';
import { TripsSection } from './today/TripsSection';

const SKELETON = (
  <>
    <CardSkeleton height={80} />
    <ListSkeleton rowCount={3} />
  </>
);

export function StaffTodayScreen({ navigation }: StaffScreenProps<'StaffToday'>) {
  const queryClient = useQueryClient();
  const { today } = useCity();
  const greeting = useGreeting();
  const query = useStaffTripCounts();
  return (
    <Screen
      overline={formatCalendarDate(today, { withWeekday: true })}
      title={greeting}
      headerAction={
        <Row gap="sm">
          <IconButton
            icon={MapIcon}
            label={t('today.map.title')}
            onPress={() => navigation.navigate('TripsMap')}
          />
          <NotificationsButton />
        </Row>
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {counts => <TripsSection counts={counts} />}
      </QueryState>
      <ManagementSection />
    </Screen>
  );
}
