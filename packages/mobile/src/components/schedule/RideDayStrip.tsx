// A row of dates that shows on which of them the rider rides.
import { StyleSheet, View } from 'react-native';

import type { RideDay } from '../../api';
import { useAppearance } from '../../context/AppearanceContext';
import { formatDate, getDayOfMonth } from '../../helpers/dates';
import { formatShortWeekday } from '../../helpers/weekdays';
import { t } from '../../strings';
import { radius, spacing, type ColorName } from '../../theme';
import { AppText, Row, Touchable } from '../ui';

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
        label: formatDate(day.date, { withWeekday: true }),
        value: t(`schedule.rideDay.states.${state}`),
      })}
      onPress={onPress}
      style={[
        styles.cell,
        {
          backgroundColor: colors[background],
          borderColor: isToday ? colors.accentFill : colors.transparent,
        },
      ]}
    >
      <AppText
        variant="micro"
        color={foreground}
        maxFontSizeMultiplier={1.3}
        style={styles.weekday}
      >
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
    </Touchable>
  );
}

interface RideDayStripProps {
  days: RideDay[];
  today: string;
  onSelect: (date: string) => void;
}

export function RideDayStrip({ days, today, onSelect }: RideDayStripProps) {
  return (
    <Row gap="xs">
      {days.map(day => (
        <RideDayCell
          key={day.date}
          day={day}
          isToday={day.date === today}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  // With large text on a narrow phone, the longest name needs the gaps beside its cell.
  weekday: { marginHorizontal: -spacing.xs },
  cancelled: { textDecorationLine: 'line-through' },
  dot: { width: 4, height: 4, borderRadius: radius.full },
});
