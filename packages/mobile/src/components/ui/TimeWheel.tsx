// Picks an `HH:MM` time on three wheels: hour, minute and period.

import { useRef, useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import {
  buildTimeOfDay,
  HOURS_PER_PERIOD,
  MINUTES_PER_HOUR,
  padTwoDigits,
  parseTimeOfDay,
} from '../../helpers/timeOfDay';
import { t } from '../../strings';
import { radius, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './Choices';
import { createThemedStyles } from './createThemedStyles';
import { getSelectionProps, Touchable } from './Touchable';

const WHEEL_ROW_HEIGHT = touchTarget.minimum;
const SIDE_ITEM_COUNT = 2;

const HOUR_OPTIONS = Array.from({ length: HOURS_PER_PERIOD }, (_, hour) => ({
  value: hour,
  label: String(hour || HOURS_PER_PERIOD),
}));
const PERIOD_OPTIONS = [
  { value: 0, label: t('common.time.morning') },
  { value: HOURS_PER_PERIOD, label: t('common.time.evening') },
];

function WheelColumn({ label, options, value, onChange }: ChoiceProps<number>) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);

  function scrollToIndex(index: number): void {
    scrollView.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated: false });
  }

  function selectIndex(index: number): void {
    const option = options[index];
    if (option && option.value !== value) {
      onChange(option.value);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.column}>
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        decelerationRate="fast"
        snapToInterval={WHEEL_ROW_HEIGHT}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.columnContent}
        onContentSizeChange={() =>
          scrollToIndex(options.findIndex(option => option.value === value))
        }
        onScroll={event =>
          selectIndex(Math.round(event.nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT))
        }
      >
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              {...getSelectionProps(isSelected)}
              onPress={() => {
                selectIndex(index);
                scrollToIndex(index);
              }}
              style={styles.item}
            >
              <AppText
                variant={isSelected ? 'title' : 'body'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

interface TimeWheelProps {
  value: string;
  onChange: (time: string) => void;
  minuteStep?: number;
}

export function TimeWheel({ value, onChange, minuteStep = 5 }: TimeWheelProps) {
  const styles = useStyles();
  const { hour, minute } = parseTimeOfDay(value);
  const hourInPeriod = hour % HOURS_PER_PERIOD;
  const periodStart = hour - hourInPeriod;
  // A stored minute between two steps stays selectable, so opening the wheel changes nothing.
  const [initialMinute] = useState(minute);
  const minuteOptions = Array.from({ length: MINUTES_PER_HOUR }, (_, index) => index)
    .filter(candidate => candidate % minuteStep === 0 || candidate === initialMinute)
    .map(candidate => ({ value: candidate, label: padTwoDigits(candidate) }));
  // In the right-to-left row, minutes come first so that the time reads as `H:MM`.
  return (
    <View style={styles.wheel}>
      <View style={styles.selectionBand} />
      <WheelColumn
        label={t('common.time.minute')}
        options={minuteOptions}
        value={minute}
        onChange={nextMinute => onChange(buildTimeOfDay(hour, nextMinute))}
      />
      <AppText aria-hidden variant="title">
        :
      </AppText>
      <WheelColumn
        label={t('common.time.hour')}
        options={HOUR_OPTIONS}
        value={hourInPeriod}
        onChange={nextHour => onChange(buildTimeOfDay(periodStart + nextHour, minute))}
      />
      <WheelColumn
        label={t('common.time.period')}
        options={PERIOD_OPTIONS}
        value={periodStart}
        onChange={nextStart => onChange(buildTimeOfDay(nextStart + hourInPeriod, minute))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  wheel: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xl },
  selectionBand: {
    position: 'absolute',
    start: 0,
    end: 0,
    top: SIDE_ITEM_COUNT * WHEEL_ROW_HEIGHT,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  column: { flex: 1, height: (2 * SIDE_ITEM_COUNT + 1) * WHEEL_ROW_HEIGHT },
  columnContent: { paddingVertical: SIDE_ITEM_COUNT * WHEEL_ROW_HEIGHT },
  item: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
