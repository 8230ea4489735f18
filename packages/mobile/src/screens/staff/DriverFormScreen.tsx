// Creates a driver, or edits, verifies and deactivates one.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useForm, useWatch } from 'react-hook-form';

import type { FleetDriver } from '../../api';
import { ServedLines } from '../../components/fleet/ServedLines';
import { WorkAccountFields } from '../../components/fleet/WorkAccountFields';
import { ChangeHistory } from '../../components/history/ChangeHistory';
import { ActivationButton } from '../../components/management/ActivationButton';
import { PersonRow } from '../../components/management/PersonRow';
import { QueryScreen } from '../../components/management/QueryScreen';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  Button,
  Card,
  Column,
  FormSwitchRow,
  Illustration,
  ListCard,
  ListRow,
  Notice,
  Screen,
} from '../../components/ui';
import { DriverStatusPill } from '../../components/fleet/FleetRows';
import { driverSchema } from '../../helpers/fleetSchemas';
import {
  useCreateDriver,
  useDriver,
  useSetDriverActive,
  useUpdateDriver,
} from '../../hooks/useDrivers';
import { useEditorExit } from '../../hooks/useEditorExit';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';

export function DriverFormScreen({ route }: StaffScreenProps<'DriverForm'>) {
  const driverId = route.params?.driverId;
  return driverId ? <DriverEditor driverId={driverId} /> : <DriverForm />;
}

function DriverEditor({ driverId }: { driverId: number }) {
  return (
    <QueryScreen title={t('fleet.drivers.editTitle')} query={useDriver(driverId)}>
      {driver => <DriverForm driver={driver} />}
    </QueryScreen>
  );
}

function DriverForm({ driver }: { driver?: FleetDriver }) {
  const navigation = useNavigation<StaffNavigation>();
  const form = useForm({
    resolver: zodResolver(driverSchema),
    // A cached record is replaced by the fetched one, except in the fields already edited.
    values: {
      fullName: driver?.displayName ?? '',
      phone: driver?.phone.replace('+964', '0') ?? '',
      isVerified: driver?.isVerified ?? false,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { guard, exitAfterSave } = useEditorExit(isDirty);
  const callbacks = {
    onSuccess: exitAfterSave,
    onError: (error: unknown) => showFormError(form, error),
  };
  const create = useCreateDriver(callbacks);
  const update = useUpdateDriver(callbacks);
  const isVerified = useWatch({ control: form.control, name: 'isVerified' });
  const isLosingLines = !isVerified && dirtyFields.isVerified && !!driver?.lines.length;
  const submit = form.handleSubmit(body =>
    driver ? update.mutate({ path: { driverId: driver.id }, body }) : create.mutate({ body }),
  );

  return (
    <Screen
      title={t(driver ? 'fleet.drivers.editTitle' : 'fleet.drivers.add')}
      headerAction={driver && <DriverStatusPill driver={driver} />}
      footer={
        <Button
          label={t(driver ? 'common.save' : 'fleet.drivers.create')}
          isLoading={create.isPending || update.isPending}
          onPress={submit}
        />
      }
    >
      {driver ? (
        <ListCard>
          <PersonRow name={driver.displayName} phone={driver.phone} />
          <ListRow
            icon={Star}
            title={t('fleet.drivers.ratings')}
            onPress={() => navigation.navigate('Ratings', { driverId: driver.id })}
          />
        </ListCard>
      ) : (
        <Column align="center">
          <Illustration name="people" />
        </Column>
      )}
      <WorkAccountFields
        control={form.control}
        phoneHint={driver && t('fleet.account.phoneChangeHint')}
      />
      <Card>
        <FormSwitchRow
          control={form.control}
          name="isVerified"
          label={t('fleet.drivers.verify')}
          description={t('fleet.drivers.verifyHint')}
        />
      </Card>
      {isLosingLines && <Notice tone="warning" message={t('fleet.drivers.unverifyWarning')} />}
      {driver && <DriverRecord driver={driver} />}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

function DriverRecord({ driver }: { driver: FleetDriver }) {
  const navigation = useNavigation<StaffNavigation>();
  const setActive = useSetDriverActive();
  return (
    <>
      <ServedLines
        lines={driver.lines}
        onSelect={lineId => navigation.push('LineDetail', { lineId })}
      />
      <ChangeHistory subject="driver" recordId={driver.id} />
      <ActivationButton
        subject="fleet.drivers"
        isActive={driver.isActive}
        isLoading={setActive.isPending}
        onChange={isActive =>
          setActive.mutate({ path: { driverId: driver.id }, body: { isActive } })
        }
      />
    </>
  );
}
