// The two times of a ride and its next-day switch, for New request, a weekday and a shift.
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import type { ScheduleMode } from '../../api';
import { t } from '../../strings';
import { Column, FieldError, FormSwitchRow, FormTimeField, ListCard, Row, TimeField } from '../ui';

interface RideTimesFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Chooses the labels. */
  mode: ScheduleMode;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
  /** Absent when the ride cannot end on the next day. */
  nextDayName?: FieldPath<Values>;
}

export function RideTimesFields<Values extends FieldValues, Output>({
  control,
  mode,
  startName,
  endName,
  nextDayName,
}: RideTimesFieldsProps<Values, Output>) {
  // The end time's error concerns both times, so it spans both fields.
  const { field, fieldState } = useController({ control, name: endName });
  return (
    <>
      <Column gap="xs">
        <Row align="flex-start">
          <FormTimeField
            flex={1}
            control={control}
            name={startName}
            label={t(`schedule.startLabels.${mode}`)}
          />
          <TimeField
            flex={1}
            label={t(`schedule.endLabels.${mode}`)}
            value={field.value}
            onChange={field.onChange}
          />
        </Row>
        <FieldError error={fieldState.error?.message} />
      </Column>
      {nextDayName && (
        <ListCard>
          <FormSwitchRow
            control={control}
            name={nextDayName}
            label={t('schedule.endsNextDay')}
            description={t('schedule.endsNextDayDescription')}
          />
        </ListCard>
      )}
    </>
  );
}
