// Picks one date. A short range shows only its weeks; a longer one pages by month.

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import {
  addDays,
  addOneMonth,
  countDaysBetween,
  formatCalendarDate,
  formatMonth,
  getDayOfMonth,
  getMonthStart,
  getWeekStart,
} from '../../helpers/dates';
import { formatShortWeekday, WEEKDAYS_FROM_SATURDAY } from '../../helpers/weekdays';
import { t } from '../../strings';
import { radius, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { createThemedStyles } from './createThemedStyles';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { getSelectionProps, Touchable } from './Touchable';

/** A range of at most this many days spans at most two months. */
const MAX_SHORT_RANGE_DAYS = 28;
const DAYS_PER_WEEK = WEEKDAYS_FROM_SATURDAY.length;

interface DateCalendarProps {
  title?: string;
  value: string | null | undefined;
  onChange: (date: string) => void;
  minDate: string;
  maxDate?: string;
  /** Shows the selected date and accepts no other. */
  isLocked?: boolean;
}

function isShortRange(minDate: string, maxDate: string | undefined): boolean {
  return maxDate !== undefined && countDaysBetween(minDate, maxDate) <= MAX_SHORT_RANGE_DAYS;
}

function isAfter(date: string, maxDate: string | undefined): boolean {
  return maxDate !== undefined && date > maxDate;
}

/** Returns the start of each week that has a day from `firstDate` to `lastDate`. */
function listWeekStarts(firstDate: string, lastDate: string): string[] {
  const firstWeekStart = getWeekStart(firstDate);
  const weekCount = Math.floor(countDaysBetween(firstWeekStart, lastDate) / DAYS_PER_WEEK) + 1;
  return Array.from({ length: weekCount }, (_, index) =>
    addDays(firstWeekStart, index * DAYS_PER_WEEK),
  );
}

function DayCell({ date, ...props }: DateCalendarProps & { date: string }) {
  const styles = useStyles();
  const isSelected = date === props.value;
  const isDisabled = props.isLocked || date < props.minDate || isAfter(date, props.maxDate);
  const unselectedColor = isDisabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      {...getSelectionProps(isSelected)}
      aria-label={formatCalendarDate(date, { withWeekday: true })}
      disabled={isDisabled}
      onPress={() => props.onChange(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText variant="label" weight="semibold" color={isSelected ? 'onFill' : unselectedColor}>
        {getDayOfMonth(date)}
      </AppText>
    </Touchable>
  );
}

function MonthGrid({ month, ...props }: DateCalendarProps & { month: string }) {
  const styles = useStyles();
  const { minDate, maxDate } = props;
  const weekStarts = listWeekStarts(month, addDays(addOneMonth(month), -1)).filter(
    weekStart =>
      !isShortRange(minDate, maxDate) ||
      (weekStart >= getWeekStart(minDate) && !isAfter(weekStart, maxDate)),
  );
  return (
    <View>
      {weekStarts.map(weekStart => (
        <Row key={weekStart} gap="none">
          {Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index)).map(
            date => (
              <View key={date} style={styles.cell}>
                {getMonthStart(date) === month && <DayCell {...props} date={date} />}
              </View>
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

export function DateCalendar(props: DateCalendarProps) {
  const { title, value, minDate, maxDate } = props;
  const styles = useStyles();
  const [pagedMonth, setPagedMonth] = useState(getMonthStart(value || minDate));
  const isShort = isShortRange(minDate, maxDate);
  const firstMonth = isShort ? getMonthStart(minDate) : pagedMonth;
  const nextMonth = addOneMonth(firstMonth);
  const months = isShort && !isAfter(nextMonth, maxDate) ? [firstMonth, nextMonth] : [firstMonth];
  return (
    <Card gap="xs" style={styles.card}>
      <Row justify="space-between" style={styles.heading}>
        {!!title && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
        {!isShort && (
          <IconButton
            icon={ChevronRight}
            label={t('common.time.previousMonth')}
            isDisabled={firstMonth <= minDate}
            onPress={() => setPagedMonth(getMonthStart(addDays(firstMonth, -1)))}
          />
        )}
        <AppText variant={title ? 'caption' : 'heading'} color={title ? 'textSecondary' : 'text'}>
          {formatMonth(firstMonth)}
        </AppText>
        {!isShort && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.time.nextMonth')}
            isDisabled={isAfter(nextMonth, maxDate)}
            onPress={() => setPagedMonth(nextMonth)}
          />
        )}
      </Row>
      <Row aria-hidden gap="none">
        {WEEKDAYS_FROM_SATURDAY.map(weekday => (
          <AppText
            key={weekday}
            variant="micro"
            weight="regular"
            color="textSecondary"
            maxFontSizeMultiplier={1.15}
            isCentered
            style={styles.weekday}
          >
            {formatShortWeekday(weekday)}
          </AppText>
        ))}
      </Row>
      {months.map(month => (
        <Fragment key={month}>
          {month !== firstMonth && (
            <Row justify="flex-end" style={styles.heading}>
              <AppText variant="caption" color="textSecondary">
                {formatMonth(month)}
              </AppText>
            </Row>
          )}
          <MonthGrid {...props} month={month} />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedDay: { backgroundColor: colors.accentFill },
}));
