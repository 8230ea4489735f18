// The rider's seven weekdays, the way into shift mode, and the dates that can be skipped.
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import type { ScheduleDay, ScheduleLine, Shift } from '../../api';
import { RideDayStrip } from '../../components/schedule/RideDayStrip';
import { ScheduleDayRow } from '../../components/schedule/ScheduleDayRow';
import {
  AppText,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryState,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { addDays } from '../../helpers/dates';
import { formatShiftTimes, selectWeek } from '../../helpers/rideDays';
import { formatWeekdays } from '../../helpers/weekdays';
import { useSchedule, useUpdateScheduleDay } from '../../hooks/useSchedule';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { SkipRideSheet } from './SkipRideSheet';

const DAYS_PER_WEEK = 7;

function SavingDayRow({
  day,
  line,
  onEdit,
}: {
  day: ScheduleDay;
  line: ScheduleLine;
  onEdit: () => void;
}) {
  const update = useUpdateScheduleDay();
  const { weekday, arrivalTime, returnTime, endsNextDay } = day;
  return (
    <ScheduleDayRow
      // The switch moves at once, and moves back if the save fails.
      day={update.isPending ? { ...day, isEnabled: update.variables.body.isEnabled } : day}
      line={line}
      onEdit={onEdit}
      onToggle={isEnabled => {
        if (!update.isPending) {
          update.mutate({
            path: { weekday },
            body: { isEnabled, arrivalTime, returnTime, endsNextDay },
          });
        }
      }}
    />
  );
}

function ShiftRow({ shift, onPress }: { shift: Shift | null; onPress: () => void }) {
  return (
    <ListCard>
      <ListRow
        icon={Repeat}
        tone={shift ? 'accent' : 'neutral'}
        title={
          shift
            ? t('schedule.shift.current', { times: formatShiftTimes(shift) })
            : t('schedule.shift.prompt')
        }
        subtitle={shift ? formatWeekdays(shift.weekdays) : t('schedule.shift.promptDescription')}
        onPress={onPress}
      />
    </ListCard>
  );
}

export function ScheduleScreen({ navigation }: RiderScreenProps<'Schedule'>) {
  const query = useSchedule();
  const { today } = useCity();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const selectedDay = query.data?.upcoming.find(day => day.date === selectedDate);

  return (
    <Screen title={t('schedule.title')} overline={query.data?.line?.name} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={DAYS_PER_WEEK} />}>
        {({ line, shift, days, upcoming }) =>
          line === null ? (
            <EmptyState
              illustration="calendar"
              title={t('schedule.emptyTitle')}
              message={t('schedule.emptyMessage')}
              actionLabel={t('requests.newRequest')}
              actionIcon={Plus}
              onAction={() => navigation.navigate('NewRequest')}
            />
          ) : (
            <>
              <SectionTitle title={t('schedule.upcoming.title')} />
              <Column gap="xs">
                <RideDayStrip
                  days={[
                    ...selectWeek(upcoming, today),
                    ...selectWeek(upcoming, addDays(today, DAYS_PER_WEEK)),
                  ]}
                  today={today}
                  onSelect={setSelectedDate}
                />
                <AppText variant="caption" color="textSecondary">
                  {t('schedule.upcoming.hint')}
                </AppText>
              </Column>
              <SectionTitle title={t('schedule.weekTitle')} />
              <ShiftRow shift={shift} onPress={() => navigation.navigate('ShiftSchedule')} />
              <ListCard>
                {days.map(day => (
                  <SavingDayRow
                    key={day.weekday}
                    day={day}
                    line={line}
                    onEdit={() => navigation.navigate('ScheduleDay', { weekday: day.weekday })}
                  />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryState>
      {selectedDay && (
        <SkipRideSheet
          day={selectedDay}
          line={query.data?.line ?? undefined}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </Screen>
  );
}
