// Replaces a trip's driver or vehicle, and optionally those of the day's other trip.

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import type { StaffTrip } from '../../api';
import { DriverField, VehicleField } from '../../components/fleet/AssignmentFields';
import { QueryScreen } from '../../components/management/QueryScreen';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import { TripRow } from '../../components/today/TripRow';
import { Button, Card, FormSwitchRow, Notice, Screen } from '../../components/ui';
import { substitutionSchema } from '../../helpers/tripSchemas';
import { summarizeTrip } from '../../helpers/tripStatus';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useStaffTrip, useSubstituteTrip } from '../../hooks/useStaffTrips';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function SubstitutionForm({ trip }: { trip: StaffTrip }) {
  const navigation = useNavigation<StaffNavigation>();
  const form = useForm({
    resolver: zodResolver(substitutionSchema),
    defaultValues: {
      driverId: trip.driver?.id,
      driverName: trip.driver?.displayName,
      vehicleId: trip.vehicle?.id,
      vehiclePlate: trip.vehicle?.plate,
      includesOtherTrip: false,
    },
  });
  const { control, formState, setValue } = form;
  const [driverName, vehiclePlate] = useWatch({ control, name: ['driverName', 'vehiclePlate'] });
  const { guard, exitAfterSave } = useEditorExit(formState.isDirty, t('today.substitution.done'));
  const substitute = useSubstituteTrip({
    onSuccess: exitAfterSave,
    onError: error => showFormError(form, error),
  });
  const submit = form.handleSubmit(({ driverId, vehicleId, includesOtherTrip }) =>
    substitute.mutate({
      path: { tripId: trip.id },
      body: { driverId, vehicleId, includesOtherTrip },
    }),
  );
  return (
    <Screen
      title={t('today.substitution.title')}
      footer={
        <Button
          label={t('today.substitution.confirm')}
          isDisabled={!formState.isDirty}
          isLoading={substitute.isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <TripRow row={summarizeTrip(trip, trip.progress.isStale)} />
      </Card>
      <DriverField
        valueText={driverName}
        error={formState.errors.driverId?.message}
        onSelect={driver => {
          setValue('driverId', driver.id, CHANGE_OPTIONS);
          setValue('driverName', driver.displayName);
        }}
        onAdd={() => navigation.push('DriverForm')}
      />
      <VehicleField
        valueText={vehiclePlate}
        error={formState.errors.vehicleId?.message}
        onSelect={vehicle => {
          setValue('vehicleId', vehicle.id, CHANGE_OPTIONS);
          setValue('vehiclePlate', vehicle.plate);
        }}
        onAdd={() => navigation.push('VehicleForm')}
      />
      {trip.otherTripId !== null && (
        <Card>
          <FormSwitchRow
            control={control}
            name="includesOtherTrip"
            label={t(`today.substitution.includesOtherTrip.${trip.direction}`)}
            description={t('today.substitution.includesOtherTripHint')}
          />
        </Card>
      )}
      <Notice
        message={t(
          trip.status === 'running'
            ? 'today.substitution.runningNotice'
            : 'today.substitution.notice',
        )}
      />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

export function TripSubstitutionScreen({ route }: StaffScreenProps<'TripSubstitution'>) {
  const query = useStaffTrip(route.params.tripId);
  return (
    <QueryScreen title={t('today.substitution.title')} query={query}>
      {trip => <SubstitutionForm trip={trip} />}
    </QueryScreen>
  );
}
