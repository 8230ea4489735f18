// Creates a vehicle, or edits and deactivates one.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import type { FleetVehicle } from '../../api';
import { ServedLines } from '../../components/fleet/ServedLines';
import { ChangeHistory } from '../../components/history/ChangeHistory';
import { ActivationButton } from '../../components/management/ActivationButton';
import { QueryScreen } from '../../components/management/QueryScreen';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  AppText,
  Button,
  Card,
  Column,
  FormNumberField,
  FormTextField,
  Illustration,
  Plate,
  Row,
  Screen,
  StatusPill,
} from '../../components/ui';
import { vehicleSchema } from '../../helpers/fleetSchemas';
import { joinDetails } from '../../helpers/text';
import { useEditorExit } from '../../hooks/useEditorExit';
import {
  useCreateVehicle,
  useSetVehicleActive,
  useUpdateVehicle,
  useVehicle,
} from '../../hooks/useVehicles';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';

export function VehicleFormScreen({ route }: StaffScreenProps<'VehicleForm'>) {
  const vehicleId = route.params?.vehicleId;
  return vehicleId ? <VehicleEditor vehicleId={vehicleId} /> : <VehicleForm />;
}

function VehicleEditor({ vehicleId }: { vehicleId: number }) {
  return (
    <QueryScreen title={t('fleet.vehicles.editTitle')} query={useVehicle(vehicleId)}>
      {vehicle => <VehicleForm vehicle={vehicle} />}
    </QueryScreen>
  );
}

function VehicleForm({ vehicle }: { vehicle?: FleetVehicle }) {
  const form = useForm({
    resolver: zodResolver(vehicleSchema),
    values: {
      plate: vehicle?.plate ?? '',
      model: vehicle?.model ?? '',
      colour: vehicle?.colour ?? '',
      seatCount: String(vehicle?.seatCount ?? ''),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { guard, exitAfterSave } = useEditorExit(form.formState.isDirty);
  const callbacks = {
    onSuccess: exitAfterSave,
    onError: (error: unknown) => showFormError(form, error),
  };
  const create = useCreateVehicle(callbacks);
  const update = useUpdateVehicle(callbacks);
  const [plate, model, colour] = useWatch({ control, name: ['plate', 'model', 'colour'] });
  const submit = form.handleSubmit(body =>
    vehicle ? update.mutate({ path: { vehicleId: vehicle.id }, body }) : create.mutate({ body }),
  );

  return (
    <Screen
      title={t(vehicle ? 'fleet.vehicles.editTitle' : 'fleet.vehicles.add')}
      headerAction={
        vehicle?.isActive === false && (
          <StatusPill label={t('fleet.vehicles.inactive')} tone="danger" />
        )
      }
      footer={
        <Button
          label={t(vehicle ? 'common.save' : 'fleet.vehicles.create')}
          isLoading={create.isPending || update.isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <Column align="center" gap="sm">
          <Illustration name="shuttle" width={140} />
          {!!plate.trim() && <Plate plate={plate} />}
          <AppText variant="caption" color="textSecondary" isCentered>
            {joinDetails(model, colour) || t('fleet.vehicles.preview')}
          </AppText>
        </Column>
      </Card>
      <FormTextField
        control={control}
        name="plate"
        label={t('fleet.vehicles.plate')}
        hint={t('fleet.vehicles.plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
      />
      <FormTextField
        control={control}
        name="model"
        label={t('fleet.vehicles.model')}
        placeholder={t('fleet.vehicles.modelPlaceholder')}
      />
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="colour"
          label={t('fleet.vehicles.colour')}
          placeholder={t('fleet.vehicles.colourPlaceholder')}
          flex={1}
        />
        <FormNumberField
          control={control}
          name="seatCount"
          label={t('fleet.vehicles.seatCount')}
          flex={1}
        />
      </Row>
      {vehicle && <VehicleRecord vehicle={vehicle} />}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

function VehicleRecord({ vehicle }: { vehicle: FleetVehicle }) {
  const navigation = useNavigation<StaffNavigation>();
  const setActive = useSetVehicleActive();
  return (
    <>
      <ServedLines
        lines={vehicle.lines}
        onSelect={lineId => navigation.push('LineDetail', { lineId })}
      />
      <ChangeHistory subject="vehicle" recordId={vehicle.id} />
      <ActivationButton
        subject="fleet.vehicles"
        isActive={vehicle.isActive}
        isLoading={setActive.isPending}
        onChange={isActive =>
          setActive.mutate({ path: { vehicleId: vehicle.id }, body: { isActive } })
        }
      />
    </>
  );
}
