// The three steps of the New request form.
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import School from 'lucide-react-native/icons/school';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useEffect } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { DESTINATIONS, NEIGHBOURHOODS } from '../../config/places';
import { choosePinForPlace } from '../../helpers/places';
import {
  DESTINATION_TYPES,
  type RequestFormValues,
  SCHEDULE_MODES,
  type ValidRequestValues,
} from '../../helpers/requestSchema';
import { t } from '../../strings';
import { RideTimesFields } from '../schedule/RideTimesFields';
import { DetailRow, Field, FieldError, ListCard, SegmentedControl } from '../ui';
import { PinPicker } from './PinPicker';
import { PlaceField } from './PlaceField';

const DESTINATION_ICONS = { university: GraduationCap, school: School, work: Briefcase };
const SCHEDULE_MODE_ICONS = { weekly: CalendarDays, shift: SunMoon };

interface StepProps {
  form: UseFormReturn<RequestFormValues, unknown, ValidRequestValues>;
}

function useStepFields({ control, getValues, setValue, clearErrors }: StepProps['form']) {
  const values = useWatch({ control, compute: (current: RequestFormValues) => current });
  const { errors } = useFormState({ control });

  function changeValues(changes: Partial<RequestFormValues>): void {
    const nextValues = { ...getValues(), ...changes };
    for (const name of Object.keys(changes) as (keyof RequestFormValues)[]) {
      setValue(name, nextValues[name], { shouldDirty: true });
      clearErrors(name);
    }
  }

  return { values, errors, changeValues };
}

export function StartStep({ form }: StepProps) {
  const { values, errors, changeValues } = useStepFields(form);
  return (
    <>
      <PlaceField
        label={t('requests.form.startLabel')}
        placeholder={t('requests.form.startPlaceholder')}
        places={NEIGHBOURHOODS}
        value={values.startLabel}
        error={errors.startLabel?.message}
        onChangeText={startLabel => changeValues({ startLabel })}
        onPick={place => changeValues({ start: choosePinForPlace(values.start, place) })}
      />
      <FieldError error={errors.start?.message} />
      <PinPicker
        canLocate
        label={t('requests.form.titles.start')}
        hint={t('requests.form.startHint')}
        value={values.start}
        onChange={start => changeValues({ start })}
      />
    </>
  );
}

export function DestinationStep({ form }: StepProps) {
  const { values, errors, changeValues } = useStepFields(form);
  return (
    <>
      <SegmentedControl
        label={t('requests.form.destinationType')}
        options={DESTINATION_TYPES.map(value => ({
          value,
          label: t(`requests.form.destinationTypes.${value}`),
          icon: DESTINATION_ICONS[value],
        }))}
        value={values.destinationType}
        onChange={destinationType => changeValues({ destinationType })}
      />
      <PlaceField
        label={t(`requests.form.destinationLabels.${values.destinationType}`)}
        placeholder={t('requests.form.destinationPlaceholder')}
        places={DESTINATIONS[values.destinationType]}
        value={values.destinationName}
        error={errors.destinationName?.message}
        onChangeText={destinationName => changeValues({ destinationName })}
        onPick={place => changeValues({ destination: place.point })}
      />
      <FieldError error={errors.destination?.message} />
      <PinPicker
        label={t('requests.form.titles.destination')}
        hint={t('requests.form.destinationHint')}
        markers={values.start ? [{ id: 'start', kind: 'pickup', position: values.start }] : []}
        value={values.destination}
        onChange={destination => changeValues({ destination })}
      />
    </>
  );
}

export function TimesStep({
  form,
  onEditStep,
}: StepProps & { onEditStep: (index: number) => void }) {
  const { values, changeValues } = useStepFields(form);
  const { scheduleMode, arrivalTime, endsNextDay } = values;
  const { clearErrors } = form;

  // The error under the return time can also be fixed through these fields.
  useEffect(() => clearErrors('returnTime'), [arrivalTime, endsNextDay, scheduleMode, clearErrors]);

  return (
    <>
      <Field
        label={t('requests.form.scheduleMode')}
        hint={t(`requests.form.scheduleModeHints.${scheduleMode}`)}
      >
        <SegmentedControl
          label={t('requests.form.scheduleMode')}
          options={SCHEDULE_MODES.map(value => ({
            value,
            label: t(`requests.form.scheduleModes.${value}`),
            icon: SCHEDULE_MODE_ICONS[value],
          }))}
          value={scheduleMode}
          onChange={mode =>
            changeValues({ scheduleMode: mode, ...(mode === 'weekly' && { endsNextDay: false }) })
          }
        />
      </Field>
      <RideTimesFields
        control={form.control}
        mode={scheduleMode}
        startName="arrivalTime"
        endName="returnTime"
        nextDayName={scheduleMode === 'shift' ? 'endsNextDay' : undefined}
      />
      <ListCard>
        <DetailRow
          icon={House}
          label={t('requests.form.from')}
          value={values.startLabel}
          onPress={() => onEditStep(0)}
        />
        <DetailRow
          icon={DESTINATION_ICONS[values.destinationType]}
          label={t('requests.form.to')}
          value={values.destinationName}
          onPress={() => onEditStep(1)}
        />
      </ListCard>
    </>
  );
}
