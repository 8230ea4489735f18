// Staff review one request: they assign a seat and a pickup, leave a note or reject it.
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useEffect, useState } from 'react';

import type { StaffSeatRequest } from '../../api';
import { RequestFacts } from '../../components/booking/RequestDetails';
import { useDateTimeFormatter } from '../../components/booking/useDateTimeFormatter';
import { QueryScreen } from '../../components/management/QueryScreen';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  AppText,
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Notice,
  Row,
  Screen,
  showToast,
  TextField,
} from '../../components/ui';
import { findPickupTimeError, formatPickup } from '../../helpers/pickup';
import { formatRequestRoute, isRequestOpen } from '../../helpers/requestProgress';
import { MAX_STAFF_NOTE_LENGTH } from '../../helpers/requestSchema';
import { formatRideTimes } from '../../helpers/rideTimes';
import { joinDetails } from '../../helpers/text';
import { type AssignmentDraft, useAssignmentDraft } from '../../hooks/useAssignmentDraft';
import { useAssignSeat, useStaffRequest, useStartReview } from '../../hooks/useRequestReview';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { AssignmentForm } from './requestReview/AssignmentForm';
import { type ReviewSheetName, ReviewSheets } from './requestReview/ReviewSheets';

export function RequestReviewScreen({ navigation, route }: StaffScreenProps<'RequestReview'>) {
  const { requestId } = route.params;
  const query = useStaffRequest(requestId);
  const { mutate: startReview } = useStartReview();
  const isSubmitted = query.data?.status === 'submitted';

  useEffect(() => {
    if (isSubmitted) {
      startReview({ path: { requestId } });
    }
  }, [isSubmitted, requestId, startReview]);

  return (
    <QueryScreen title={t('requests.review.title')} query={query}>
      {request => <Review request={request} navigation={navigation} />}
    </QueryScreen>
  );
}

interface ReviewProps {
  request: StaffSeatRequest;
  navigation: StaffScreenProps<'RequestReview'>['navigation'];
}

function Review({ request, navigation }: ReviewProps) {
  const { rider, assignment } = request;
  const isWaiting = isRequestOpen(request) && !assignment;
  const draft = useAssignmentDraft(request);
  const guard = useUnsavedChangesGuard(isWaiting && draft.hasTypedText);
  const [openSheet, setOpenSheet] = useState<ReviewSheetName | null>(null);

  function finishReview(message: string): void {
    guard.allowLeaving();
    showToast(message);
    navigation.goBack();
  }

  const assign = useAssignSeat({
    onSuccess: () => finishReview(t('requests.review.assigned')),
  });
  const { body } = draft;
  const hasNoLine = draft.candidatesQuery.isSuccess && !draft.candidate;

  return (
    <Screen
      title={t(isWaiting ? 'requests.review.title' : 'requests.detail.title')}
      headerAction={
        isWaiting && (
          <IconButton
            icon={MessageSquareText}
            label={t('requests.review.leaveNote')}
            onPress={() => setOpenSheet('note')}
          />
        )
      }
      footer={
        isRequestOpen(request) && (
          <>
            {isWaiting && <PickupSummary draft={draft} />}
            <Row>
              {isWaiting && hasNoLine && (
                <Button
                  flex={2}
                  variant="tinted"
                  icon={Plus}
                  label={t('lines.add')}
                  onPress={() => navigation.navigate('LineForm')}
                />
              )}
              {isWaiting && !hasNoLine && (
                <Button
                  flex={2}
                  label={
                    draft.seatNumber === null
                      ? t('requests.review.selectSeat')
                      : t('requests.review.assign', { number: draft.seatNumber })
                  }
                  isDisabled={!body}
                  isLoading={assign.isPending}
                  onPress={() => body && assign.mutate({ path: { requestId: request.id }, body })}
                />
              )}
              <Button
                flex={1}
                variant="dangerTinted"
                label={t('requests.review.reject')}
                onPress={() => setOpenSheet('reject')}
              />
            </Row>
          </>
        )
      }
    >
      <ListRow
        leading={<Avatar name={rider.fullName} />}
        title={rider.fullName}
        subtitle={[
          formatRequestRoute(request),
          joinDetails(
            formatRideTimes(request),
            rider.riderType && t(`account.riderTypes.${rider.riderType}`),
          ),
        ].join('\n')}
        onPress={() => navigation.navigate('RiderDetail', { riderId: rider.id })}
      />
      <StatusNotice request={request} />
      {isWaiting ? (
        <AssignmentForm
          requestId={request.id}
          draft={draft}
          empty={
            <EmptyState
              illustration="route"
              title={t('requests.review.noLinesTitle')}
              message={t('requests.review.noLinesMessage')}
              actionLabel={t('requests.review.leaveNote')}
              onAction={() => setOpenSheet('note')}
            />
          }
        >
          <TextField
            multiline
            label={t('requests.review.staffNote')}
            maxLength={MAX_STAFF_NOTE_LENGTH}
            value={draft.staffNote}
            onChangeText={draft.changeStaffNote}
          />
        </AssignmentForm>
      ) : (
        <RequestFacts request={request} />
      )}
      {assignment && (
        <Button
          variant="secondary"
          icon={Route}
          label={t('riders.detail.line')}
          onPress={() => navigation.navigate('LineDetail', { lineId: assignment.line.id })}
        />
      )}
      <ReviewSheets
        requestId={request.id}
        openSheet={openSheet}
        onClose={() => setOpenSheet(null)}
        onFinish={finishReview}
      />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

/** The pickup fields are below the seat plan, so the footer repeats what would be assigned. */
function PickupSummary({ draft: { candidate, pickup, seatNumber } }: { draft: AssignmentDraft }) {
  if (!candidate || !pickup || seatNumber === null) {
    return null;
  }
  const error = findPickupTimeError(pickup.time, candidate.line.arrivalTime);
  return (
    <AppText variant="caption" color={error ? 'danger' : 'textSecondary'} numberOfLines={2}>
      {error ?? t('requests.review.pickupSummary', { pickup: formatPickup(pickup) })}
    </AppText>
  );
}

function StatusNotice({ request }: { request: StaffSeatRequest }) {
  const formatDateTime = useDateTimeFormatter();
  const { status, assignment, holdExpiresAt, staffNote } = request;
  if (status === 'active' || status === 'rejected' || status === 'cancelled') {
    const tone = status === 'active' ? 'success' : 'neutral';
    return <Notice tone={tone} title={t(`requests.review.closed.${status}`)} />;
  }
  if (assignment && holdExpiresAt) {
    return (
      <Notice
        tone="warning"
        title={t('requests.statuses.awaiting_payment')}
        message={t('requests.queue.heldSeat', {
          number: assignment.seatNumber,
          deadline: formatDateTime(holdExpiresAt),
        })}
      />
    );
  }
  return staffNote ? (
    <Notice icon={MessageSquareText} title={t('requests.detail.staffNote')} message={staffNote} />
  ) : null;
}
