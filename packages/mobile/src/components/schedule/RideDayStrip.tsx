// Weeks of dates that show on which of them the rider rides.
import { StyleSheet, View } from 'react-native';

import type { RideDay } from '../../api';
import { useAppearance } from '../../context/AppearanceContext';
import { addDays, formatCalendarDate, getDayOfMonth, getWeekStart } from '../../helpers/dates';
import { formatShortWeekday } from '../../helpers/weekdays';
import { t } from '../../strings';
import { radius, spacing, type ColorName } from '../../theme';
import { AppText, Column, Touchable, WEEK_GRID_INSET, WeekGrid } from '../ui';

type DisplayState = RideDay['state'] | 'partly_skipped';

const STATE_COLORS: Record<DisplayState | 'today', [foreground: ColorName, background: ColorName]> =
  {
    today: ['onFill', 'accentFill'],
    riding: ['accent', 'accentTint'],
    partly_skipped: ['warning', 'warningTint'],
    skipped: ['warning', 'warningTint'],
    closed: ['danger', 'dangerTint'],
    off: ['textSecondary', 'surface'],
    not_covered: ['textSecondary', 'transparent'],
  };

interface RideDayCellProps {
  day: RideDay;
  isToday: boolean;
  onPress: () => void;
}

function RideDayCell({ day, isToday, onPress }: RideDayCellProps) {
  const { colors } = useAppearance();
  const state =
    day.state === 'riding' && day.skippedDirections.length > 0 ? 'partly_skipped' : day.state;
  const [foreground, background] = STATE_COLORS[isToday && state === 'riding' ? 'today' : state];
  const hasRide = state === 'riding' || state === 'partly_skipped';
  return (
    <Touchable
      aria-label={t('common.labelWithValue', {
        label: formatCalendarDate(day.date, { withWeekday: true }),
        value: t(`schedule.rideDay.states.${state}`),
      })}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          {
            backgroundColor: colors[background],
            borderColor: isToday ? colors.accentFill : colors.transparent,
          },
        ]}
      >
        <AppText variant="micro" color={foreground}>
          {formatShortWeekday(day.weekday)}
        </AppText>
        <AppText
          variant="heading"
          weight="bold"
          color={foreground}
          style={(state === 'skipped' || state === 'closed') && styles.cancelled}
        >
          {getDayOfMonth(day.date)}
        </AppText>
        <View style={[styles.dot, hasRide && { backgroundColor: colors[foreground] }]} />
      </View>
    </Touchable>
  );
}

interface RideDayStripProps {
  days: RideDay[];
  today: string;
  onSelect: (date: string) => void;
}

/** Draws one grid for each week that `days` touches, from Saturday. */
export function RideDayStrip({ days, today, onSelect }: RideDayStripProps) {
  const weekStarts = [...new Set(days.map(({ date }) => getWeekStart(date)))];
  return (
    <Column gap="sm">
      {weekStarts.map(weekStart => (
        <WeekGrid
          key={weekStart}
          renderDay={(_weekday, index) => {
            const day = days.find(({ date }) => date === addDays(weekStart, index));
            return (
              day && (
                <RideDayCell
                  day={day}
                  isToday={day.date === today}
                  onPress={() => onSelect(day.date)}
                />
              )
            );
          }}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: WEEK_GRID_INSET },
  cell: {
    alignItems: 'center',
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  cancelled: { textDecorationLine: 'line-through' },
  dot: { width: 4, height: 4, borderRadius: radius.full },
});
