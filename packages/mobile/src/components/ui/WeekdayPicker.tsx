// Selects any number of weekdays, shown from Saturday.

import { View } from 'react-native';

import { formatShortWeekday, formatWeekday, WEEKDAYS_FROM_SATURDAY } from '../../helpers/weekdays';
import { radius } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Field, type FieldProps } from './Field';
import { Touchable } from './Touchable';
import { WEEK_GRID_INSET, WeekGrid } from './WeekGrid';

export interface WeekdayPickerProps extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
  allowedWeekdays?: readonly number[];
}

export function WeekdayPicker({
  value,
  onChange,
  allowedWeekdays = WEEKDAYS_FROM_SATURDAY,
  ...fieldProps
}: WeekdayPickerProps) {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label}>
        <WeekGrid
          renderDay={weekday => {
            const isSelected = value.includes(weekday);
            const isDisabled = !isSelected && !allowedWeekdays.includes(weekday);
            return (
              <Touchable
                role="checkbox"
                aria-label={formatWeekday(weekday)}
                aria-checked={isSelected}
                disabled={isDisabled}
                onPress={() =>
                  onChange(
                    isSelected ? value.filter(day => day !== weekday) : [...value, weekday].sort(),
                  )
                }
                style={styles.target}
              >
                <View
                  style={[styles.day, isSelected && styles.selected, isDisabled && styles.disabled]}
                >
                  <AppText
                    variant="micro"
                    weight={isSelected ? 'bold' : 'medium'}
                    color={isSelected ? 'onFill' : 'text'}
                  >
                    {formatShortWeekday(weekday)}
                  </AppText>
                </View>
              </Touchable>
            );
          }}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { paddingHorizontal: WEEK_GRID_INSET },
  day: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentFill },
  disabled: { opacity: 0.4 },
}));
