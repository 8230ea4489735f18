// Selects any number of weekdays, shown from Saturday.

import { formatShortWeekday, formatWeekday, WEEKDAYS_FROM_SATURDAY } from '../../helpers/weekdays';
import { radius, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import { Touchable } from './Touchable';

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
      <Row role="group" aria-label={fieldProps.label} gap="xs" isWrapping>
        {WEEKDAYS_FROM_SATURDAY.map(weekday => {
          const isSelected = value.includes(weekday);
          const isDisabled = !isSelected && !allowedWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday)}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() =>
                onChange(
                  isSelected ? value.filter(day => day !== weekday) : [...value, weekday].sort(),
                )
              }
              style={[styles.day, isSelected && styles.selected, isDisabled && styles.disabled]}
            >
              <AppText
                variant="micro"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'onFill' : 'text'}
              >
                {formatShortWeekday(weekday)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    flexGrow: 1,
    minWidth: touchTarget.minimum,
    maxWidth: 72,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentFill },
  disabled: { opacity: 0.4 },
}));
