// Picks one date. A short range shows only its weeks; a longer one pages by month.

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, Fragment, useContext, useState } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';

import {
  addDays,
  addOneMonth,
  countDaysBetween,
  formatDate,
  formatMonth,
  getMonthStart,
  getWeekStart,
} from '../../helpers/dates';
import { formatShortWeekday, WEEKDAYS_FROM_SATURDAY } from '../../helpers/weekdays';
import { t } from '../../strings';
import { PALETTES, radius, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { createThemedStyles } from './createThemedStyles';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { getSelectionProps, Touchable } from './Touchable';

/** A range of at most this many days spans at most two months. */
const MAX_SHORT_RANGE_DAYS = 28;
const GRID_THEME = { calendarBackground: PALETTES.light.transparent, weekVerticalMargin: 0 };

interface DateCalendarProps {
  title?: string;
  value: string | null | undefined;
  onChange: (date: string) => void;
  minDate: string;
  maxDate?: string;
  /** Shows the selected date and accepts no other. */
  isLocked?: boolean;
}

// The library memoizes its day cells, so they read the current props from a context.
const CalendarPropsContext = createContext<DateCalendarProps | null>(null);

function isShortRange(minDate: string, maxDate: string | undefined): boolean {
  return maxDate !== undefined && countDaysBetween(minDate, maxDate) <= MAX_SHORT_RANGE_DAYS;
}

function isAfter(date: string, maxDate: string | undefined): boolean {
  return maxDate !== undefined && date > maxDate;
}

function DayCell({ date }: { date?: DateData }) {
  const styles = useStyles();
  const calendarProps = useContext(CalendarPropsContext);
  if (!date || !calendarProps) {
    return null;
  }
  const { value, onChange, minDate, maxDate, isLocked } = calendarProps;
  const day = date.dateString;
  if (
    isShortRange(minDate, maxDate) &&
    (day < getWeekStart(minDate) || isAfter(getWeekStart(day), maxDate))
  ) {
    return null;
  }
  const isSelected = day === value;
  const isDisabled = isLocked || day < minDate || isAfter(day, maxDate);
  const unselectedColor = isDisabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      {...getSelectionProps(isSelected)}
      aria-label={formatDate(day, { withWeekday: true })}
      disabled={isDisabled}
      onPress={() => onChange(day)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText variant="label" weight="semibold" color={isSelected ? 'onFill' : unselectedColor}>
        {date.day}
      </AppText>
    </Touchable>
  );
}

function EmptyHeader() {
  return null;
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
      <CalendarPropsContext value={props}>
        {months.map(month => (
          <Fragment key={month}>
            {month !== firstMonth && (
              <Row justify="flex-end" style={styles.heading}>
                <AppText variant="caption" color="textSecondary">
                  {formatMonth(month)}
                </AppText>
              </Row>
            )}
            <Calendar
              current={month}
              firstDay={WEEKDAYS_FROM_SATURDAY[0]}
              hideExtraDays
              customHeader={EmptyHeader}
              dayComponent={DayCell}
              theme={GRID_THEME}
              style={styles.grid}
            />
          </Fragment>
        ))}
      </CalendarPropsContext>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  day: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedDay: { backgroundColor: colors.accentFill },
}));
