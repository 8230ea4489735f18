// The sections of the line form: places, times, and assignment with seats and price.
import { useNavigation } from '@react-navigation/native';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { FleetDriver, FleetVehicle } from '../../../api';
import { PlaceField } from '../../../components/booking/PlaceField';
import { DriverField, VehicleField } from '../../../components/fleet/AssignmentFields';
import { LineMap } from '../../../components/lines/LineMap';
import { PinField } from '../../../components/lines/PinField';
import {
  Card,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
  FormWeekdayPicker,
  Notice,
  Row,
  SectionTitle,
} from '../../../components/ui';
import { DESTINATIONS, NEIGHBOURHOODS, type Place } from '../../../config/places';
import { buildDefaultLineName, type LineFormValues } from '../../../helpers/lineSchema';
import { parseWholeNumber } from '../../../helpers/numbers';
import type { StaffNavigation } from '../../../navigation/parameters';
import { t } from '../../../strings';

const ALL_DESTINATIONS = Object.values(DESTINATIONS).flat();

interface LineEndFieldsProps {
  nameKey: 'neighbourhood' | 'destinationName';
  pointKey: 'start' | 'destination';
  places: readonly Place[];
}

function LineEndFields({ nameKey, pointKey, places }: LineEndFieldsProps) {
  const name = useController<LineFormValues, typeof nameKey>({ name: nameKey });
  const point = useController<LineFormValues, typeof pointKey>({ name: pointKey });
  return (
    <Card>
      <PlaceField
        label={t(`lines.form.${nameKey}`)}
        places={places}
        value={name.field.value}
        onChangeText={name.field.onChange}
        onPick={place => point.field.onChange(place.point)}
        error={name.fieldState.error?.message}
      />
      <PinField
        label={t(`lines.form.${pointKey}`)}
        value={point.field.value}
        onChange={point.field.onChange}
        error={point.fieldState.error?.message}
      />
    </Card>
  );
}

export function PlacesSection() {
  const { control } = useFormContext<LineFormValues>();
  const [start, destination, neighbourhood, destinationName] = useWatch({
    control,
    name: ['start', 'destination', 'neighbourhood', 'destinationName'],
  });
  return (
    <>
      <SectionTitle title={t('lines.form.places')} />
      <LineEndFields nameKey="neighbourhood" pointKey="start" places={NEIGHBOURHOODS} />
      <LineEndFields nameKey="destinationName" pointKey="destination" places={ALL_DESTINATIONS} />
      {start && destination && <LineMap start={start} destination={destination} />}
      <FormTextField
        control={control}
        name="name"
        label={t('lines.form.name')}
        placeholder={
          neighbourhood &&
          destinationName &&
          buildDefaultLineName({ neighbourhood, destinationName })
        }
        hint={t('lines.form.nameHint')}
      />
    </>
  );
}

export function TimesSection({ hasRiders }: { hasRiders: boolean }) {
  const { control, formState } = useFormContext<LineFormValues>();
  return (
    <>
      <SectionTitle title={t('lines.form.times')} />

      <Row align="flex-start">
        <FormTimeField
          control={control}
          name="arrivalTime"
          label={t('lines.form.arrivalTime')}
          flex={1}
        />
        <FormTimeField
          control={control}
          name="returnTime"
          label={t('lines.form.returnTime')}
          flex={1}
        />
      </Row>
      {hasRiders && formState.dirtyFields.arrivalTime && (
        <Notice tone="warning" message={t('lines.form.pickupShift')} />
      )}
      <FormSwitchRow
        control={control}
        name="endsNextDay"
        label={t('lines.form.endsNextDay')}
        description={t('lines.form.endsNextDayHint')}
      />

      <FormWeekdayPicker
        control={control}
        name="operatingDays"
        label={t('lines.form.operatingDays')}
      />
    </>
  );
}

export function AssignmentSection({ hasRiders }: { hasRiders: boolean }) {
  const navigation = useNavigation<StaffNavigation>();
  const { control, formState, getValues, setValue } = useFormContext<LineFormValues>();
  const [driverName, vehiclePlate] = useWatch({ control, name: ['driverName', 'vehiclePlate'] });
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function selectDriver(driver: FleetDriver): void {
    setValue('driverName', driver.displayName, changeOptions);
    setValue('driverId', driver.id, changeOptions);
  }

  function selectVehicle(vehicle: FleetVehicle): void {
    setValue('vehiclePlate', vehicle.plate, changeOptions);
    setValue('vehicleSeatCount', vehicle.seatCount, changeOptions);
    setValue('vehicleId', vehicle.id, changeOptions);
    const capacity = parseWholeNumber(getValues('capacity')) ?? vehicle.seatCount;
    setValue('capacity', String(Math.min(capacity, vehicle.seatCount)), changeOptions);
  }

  return (
    <>
      <SectionTitle title={t('lines.form.assignment')} />
      <Card>
        <DriverField
          valueText={driverName}
          error={formState.errors.driverId?.message}
          onSelect={selectDriver}
          onAdd={() => navigation.push('DriverForm')}
        />
        <VehicleField
          valueText={vehiclePlate}
          error={formState.errors.vehicleId?.message}
          onSelect={selectVehicle}
          onAdd={() => navigation.push('VehicleForm')}
        />
      </Card>
      <SectionTitle title={t('lines.form.seats')} />
      <Card>
        <Row align="flex-start">
          <FormNumberField
            control={control}
            name="capacity"
            label={t('lines.form.capacity')}
            flex={2}
          />
          <FormNumberField
            control={control}
            name="priceIqd"
            label={t('lines.form.price')}
            suffix={t('lines.form.currency')}
            flex={3}
          />
        </Row>
        {hasRiders && formState.dirtyFields.priceIqd && (
          <Notice message={t('lines.form.priceHint')} />
        )}
      </Card>
    </>
  );
}
