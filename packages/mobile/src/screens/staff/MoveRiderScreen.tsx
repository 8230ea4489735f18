// Moves a paid rider to another seat or line; the subscription's dates are kept.
import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';

import type { SeatAssignmentRequest, StaffSeatRequest } from '../../api';
import { PersonRow } from '../../components/management/PersonRow';
import { QueryScreen } from '../../components/management/QueryScreen';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  Button,
  ConfirmationSheet,
  DetailRow,
  EmptyState,
  ListCard,
  Notice,
  Screen,
} from '../../components/ui';
import { joinDetails } from '../../helpers/text';
import { formatWeekdays } from '../../helpers/weekdays';
import { useAssignmentDraft } from '../../hooks/useAssignmentDraft';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useStaffRequest } from '../../hooks/useRequestReview';
import { useMoveRider } from '../../hooks/useSeating';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { AssignmentForm } from './requestReview/AssignmentForm';

export function MoveRiderScreen({ route }: StaffScreenProps<'MoveRider'>) {
  return (
    <QueryScreen title={t('riders.move.title')} query={useStaffRequest(route.params.requestId)}>
      {request => <MoveForm request={request} />}
    </QueryScreen>
  );
}

function MoveForm({ request }: { request: StaffSeatRequest }) {
  const navigation = useNavigation<StaffNavigation>();
  const { rider, assignment } = request;
  const draft = useAssignmentDraft(request);
  const [isConfirming, setIsConfirming] = useState(false);
  const { guard, exitAfterSave } = useEditorExit(draft.hasTypedText, t('riders.move.moved'));
  const move = useMoveRider({ onSuccess: exitAfterSave });
  const { body, seatNumber: number } = draft;
  const line = draft.candidate?.line;
  const isLosingDays = assignment?.line.operatingDays.some(
    weekday => !line?.operatingDays.includes(weekday),
  );

  function submitMove({
    lineId,
    seatNumber,
    pickup,
    pickupTime,
    pickupNote = '',
  }: SeatAssignmentRequest): void {
    move.mutate({
      path: { requestId: request.id },
      body: { lineId, seatNumber, pickup: { pickup, pickupTime, pickupNote } },
    });
  }

  return (
    <Screen
      title={t('riders.move.title')}
      footer={
        line && (
          <Button
            label={
              number === null ? t('riders.move.pickSeat') : t('riders.move.submit', { number })
            }
            isDisabled={!body}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <ListCard>
        <PersonRow name={rider.fullName} phone={rider.phone} />
        {assignment && (
          <DetailRow
            icon={Armchair}
            label={t('riders.move.current')}
            value={joinDetails(
              assignment.line.name,
              t('common.seats.label', { number: assignment.seatNumber }),
            )}
          />
        )}
      </ListCard>
      <AssignmentForm
        requestId={request.id}
        draft={draft}
        empty={
          <EmptyState
            illustration="seat"
            title={t('riders.move.noLinesTitle')}
            message={t('riders.move.noLinesMessage')}
            actionLabel={t('lines.title')}
            onAction={() => navigation.navigate('Lines')}
          />
        }
      />
      {body && line && (
        <ConfirmationSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          icon={ArrowLeftRight}
          title={t('riders.move.confirmTitle', { name: rider.fullName })}
          message={t('riders.move.confirmMessage', { number: body.seatNumber, line: line.name })}
          confirmLabel={t('riders.move.confirm')}
          isLoading={move.isPending}
          onConfirm={() => submitMove(body)}
        >
          {isLosingDays && (
            <Notice
              tone="warning"
              message={t('riders.move.otherDays', { days: formatWeekdays(line.operatingDays) })}
            />
          )}
        </ConfirmationSheet>
      )}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
