// The footer of staff's trip screen: substitute, cancel, finish and reopen, with confirmations.

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { StaffTrip } from '../../../api';
import { Button, ConfirmationSheet, FormTextField, Notice, Row } from '../../../components/ui';
import { cancellationSchema, MAX_CANCEL_NOTE_LENGTH } from '../../../helpers/tripSchemas';
import { isAwaitingPickup } from '../../../helpers/driverTrips';
import { isTripOpen } from '../../../helpers/tripStatus';
import { useCancelTrip, useFinishTrip, useReopenTrip } from '../../../hooks/useStaffTrips';
import type { StaffNavigation } from '../../../navigation/parameters';
import { getErrorMessage } from '../../../services/errorMessages';
import { showToast } from '../../../services/toast';
import { t } from '../../../strings';

type TripAction = 'cancel' | 'finish' | 'reopen';

export function TripActions({ trip }: { trip: StaffTrip }) {
  const navigation = useNavigation<StaffNavigation>();
  const [pendingAction, setPendingAction] = useState<TripAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(cancellationSchema), defaultValues: { note: '' } });

  function openSheet(action: TripAction): void {
    setErrorMessage(null);
    setPendingAction(action);
  }

  const buildCallbacks = (action: TripAction) => ({
    onSuccess: () => {
      setPendingAction(null);
      form.reset();
      showToast(t(`today.${action}.done`));
    },
    onError: (error: unknown) => setErrorMessage(getErrorMessage(error)),
  });
  const buildSheetProps = (action: TripAction) => ({
    isOpen: pendingAction === action,
    onClose: () => setPendingAction(current => (current === action ? null : current)),
    title: t(`today.${action}.title`),
    message: t(`today.${action}.message`),
    confirmLabel: t(`today.${action}.confirm`),
    error: errorMessage,
  });
  const cancel = useCancelTrip(buildCallbacks('cancel'));
  const finish = useFinishTrip(buildCallbacks('finish'));
  const reopen = useReopenTrip(buildCallbacks('reopen'));
  const path = { tripId: trip.id };
  const unresolvedNames = trip.pickups.filter(isAwaitingPickup).map(pickup => pickup.fullName);

  return (
    <>
      {isTripOpen(trip) && (
        <Row gap="sm">
          <Button
            label={t('today.substitution.action')}
            onPress={() => navigation.navigate('TripSubstitution', path)}
            flex={1}
          />
          {trip.status === 'running' && (
            <Button
              label={t('today.finish.shortAction')}
              accessibleLabel={t('today.finish.action')}
              variant="secondary"
              onPress={() => openSheet('finish')}
            />
          )}
          <Button
            label={t(
              trip.status === 'running' ? 'today.cancel.shortAction' : 'today.cancel.action',
            )}
            accessibleLabel={t('today.cancel.action')}
            variant="dangerTinted"
            onPress={() => openSheet('cancel')}
          />
        </Row>
      )}
      {trip.canReopen && (
        <Button
          label={t('today.reopen.action')}
          icon={RotateCcw}
          variant="tinted"
          onPress={() => openSheet('reopen')}
        />
      )}
      <ConfirmationSheet
        {...buildSheetProps('cancel')}
        icon={Ban}
        isDestructive
        isLoading={cancel.isPending}
        onConfirm={form.handleSubmit(body => cancel.mutate({ path, body }))}
      >
        <FormTextField
          control={form.control}
          name="note"
          label={t('today.cancel.reason')}
          placeholder={t('today.cancel.placeholder')}
          maxLength={MAX_CANCEL_NOTE_LENGTH}
        />
      </ConfirmationSheet>
      <ConfirmationSheet
        {...buildSheetProps('finish')}
        icon={Flag}
        isLoading={finish.isPending}
        onConfirm={() => finish.mutate({ path })}
      >
        {unresolvedNames.length > 0 && (
          <Notice
            tone="warning"
            message={t('today.finish.unresolved', {
              names: unresolvedNames.join(t('common.listSeparator')),
            })}
          />
        )}
      </ConfirmationSheet>
      <ConfirmationSheet
        {...buildSheetProps('reopen')}
        icon={RotateCcw}
        isLoading={reopen.isPending}
        onConfirm={() => reopen.mutate({ path })}
      />
    </>
  );
}
