// The rider's Home. The shortcuts, Emergency among them, are there even without any data.
// Emergency is also reachable without scrolling: the header offers it when its tile is not in view.
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Headset from 'lucide-react-native/icons/headset';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';

import { HowItWorks } from '../../components/home/HowItWorks';
import { RideDayStrip } from '../../components/schedule/RideDayStrip';
import {
  ActionTile,
  CardSkeleton,
  Column,
  IconButton,
  Notice,
  QueryState,
  Row,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useQueuedEmergencyCount } from '../../context/EmergencyQueueContext';
import { formatCalendarDate } from '../../helpers/dates';
import { selectWeek } from '../../helpers/rideDays';
import { useGreeting } from '../../hooks/useGreeting';
import { useHome } from '../../hooks/useHome';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useViewportOverflow } from '../../hooks/useViewportOverflow';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { CountedNotificationsButton } from '../shared/NotificationsButton';
import { BookingCards, hasNoBooking } from './home/BookingCards';
import { SkipRideSheet } from './SkipRideSheet';

const SKELETON = (
  <>
    <CardSkeleton height={166} />
    <CardSkeleton height={188} />
  </>
);

export function HomeScreen({ navigation }: RiderScreenProps<'Home'>) {
  const { today } = useCity();
  const isNarrow = useIsNarrowWindow();
  const { isOverflowing, onViewportLayout, onElementLayout } = useViewportOverflow();
  const greeting = useGreeting({ isShort: isNarrow });
  const query = useHome();
  const home = query.data;
  const queuedReportCount = useQueuedEmergencyCount();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  const selectedDay = home?.rideDays.find(day => day.date === selectedDate);
  const selectedLine = home?.periods.find(
    ({ startDate, endDate }) =>
      selectedDay && startDate <= selectedDay.date && selectedDay.date < endDate,
  )?.line;
  const runningTrip = home?.trips.find(trip => trip.status === 'running');
  const week = home?.periods.length ? selectWeek(home.rideDays, today) : [];
  const showsEmptyState = home !== undefined && hasNoBooking(home);
  const openEmergency = () => navigation.navigate('Emergency', { tripId: runningTrip?.id });

  return (
    <Screen
      overline={formatCalendarDate(today, { withWeekday: true })}
      title={greeting}
      headerAction={
        <Row gap="sm">
          {(isNarrow || isOverflowing) && (
            <IconButton
              icon={Siren}
              variant="dangerTinted"
              label={t('home.actions.emergency')}
              onPress={openEmergency}
            />
          )}
          <CountedNotificationsButton unreadCount={home?.unreadNotificationCount ?? 0} />
        </Row>
      }
      onRefresh={query.refetch}
      onViewportLayout={onViewportLayout}
    >
      <Column gap="lg" onLayout={onElementLayout}>
        {queuedReportCount > 0 && (
          <Notice
            tone="danger"
            icon={Siren}
            title={t('home.queuedReport.title')}
            actionLabel={t('home.queuedReport.action')}
            onAction={() => navigation.navigate('Emergency')}
          />
        )}
        <QueryState query={query} skeleton={SKELETON}>
          {data => <BookingCards home={data} onSelectDate={setSelectedDate} />}
        </QueryState>
        <Row gap="sm">
          {!showsEmptyState && (
            <ActionTile
              icon={Plus}
              label={t('home.actions.newRequest')}
              onPress={() => navigation.navigate('NewRequest')}
            />
          )}
          <ActionTile
            icon={ClipboardList}
            label={t('home.actions.myRequests')}
            onPress={() => navigation.navigate('MyRequests')}
          />
          <ActionTile
            icon={Headset}
            label={t('home.actions.support')}
            badgeCount={home?.unreadReplyCount}
            onPress={() => navigation.navigate('SupportThreads')}
          />
          {!isNarrow && (
            <ActionTile
              icon={Siren}
              tone="danger"
              label={t('home.actions.emergency')}
              onPress={openEmergency}
            />
          )}
        </Row>
      </Column>
      {week.length > 0 && (
        <>
          <SectionTitle title={t('home.week')} />
          <RideDayStrip days={week} today={today} onSelect={setSelectedDate} />
        </>
      )}
      {home?.periods.length === 0 && !home.ratingOffer && <HowItWorks />}
      {selectedDay && (
        <SkipRideSheet
          day={selectedDay}
          line={selectedLine}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </Screen>
  );
}
