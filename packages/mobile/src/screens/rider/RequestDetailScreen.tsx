// One request with its steps and assignment, and the action that its status allows.
import CircleX from 'lucide-react-native/icons/circle-x';
import Headset from 'lucide-react-native/icons/headset';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { SeatRequest } from '../../api';
import { RequestFacts, RequestTimeline } from '../../components/booking/RequestDetails';
import { useDateTimeFormatter } from '../../components/booking/useDateTimeFormatter';
import {
  Button,
  CardSkeleton,
  ConfirmationSheet,
  ListCard,
  ListRow,
  Notice,
  QueryState,
  Screen,
  showToast,
} from '../../components/ui';
import { formatMoney } from '../../helpers/numbers';
import { getDisplayedStatus, isRequestOpen } from '../../helpers/requestProgress';
import { useCancelRequest, useRequest } from '../../hooks/useRequests';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function RequestDetailScreen({ navigation, route }: RiderScreenProps<'RequestDetail'>) {
  const { requestId } = route.params;
  const query = useRequest(requestId);
  const formatDateTime = useDateTimeFormatter();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const cancel = useCancelRequest({
    onSuccess: () => {
      setIsConfirmingCancel(false);
      showToast(t('requests.detail.cancelled'));
    },
  });

  function renderActions(request: SeatRequest) {
    if (isRequestOpen(request)) {
      return (
        request.assignment && (
          <Button
            icon={Lock}
            label={t('payments.pay', { amount: formatMoney(request.assignment.line.priceIqd) })}
            onPress={() => navigation.navigate('Pay', { requestId })}
          />
        )
      );
    }
    return getDisplayedStatus(request) === 'active' ? (
      <Button label={t('subscription.title')} onPress={() => navigation.navigate('Subscription')} />
    ) : (
      <Button
        icon={Plus}
        label={t('requests.newRequest')}
        onPress={() => navigation.navigate('NewRequest')}
      />
    );
  }

  return (
    <Screen
      title={t('requests.detail.title')}
      overline={query.data && t(`requests.statuses.${getDisplayedStatus(query.data)}`)}
      onRefresh={query.refetch}
      footer={query.data && renderActions(query.data)}
    >
      <QueryState query={query} skeleton={<CardSkeleton height={290} />}>
        {request => (
          <>
            {request.status === 'under_review' && request.holdReleasedAt && (
              <Notice
                tone="warning"
                title={t('requests.detail.holdReleasedTitle')}
                message={t('requests.detail.holdReleasedMessage')}
              />
            )}
            {request.holdExpiresAt && (
              <Notice
                tone="warning"
                icon={Hourglass}
                message={t('requests.steps.heldUntil', {
                  deadline: formatDateTime(request.holdExpiresAt),
                })}
              />
            )}
            <RequestFacts request={request} />
            <RequestTimeline request={request} />
            <ListCard>
              <ListRow
                icon={Headset}
                title={t('requests.detail.support')}
                onPress={() => navigation.navigate('NewSupportThread')}
              />
              {isRequestOpen(request) && (
                <ListRow
                  icon={CircleX}
                  tone="danger"
                  title={t('requests.detail.cancel')}
                  hasChevron={false}
                  onPress={() => setIsConfirmingCancel(true)}
                />
              )}
            </ListCard>
            <ConfirmationSheet
              isDestructive
              isOpen={isConfirmingCancel && isRequestOpen(request)}
              icon={CircleX}
              title={t('requests.detail.cancelTitle')}
              message={
                request.assignment
                  ? t('requests.detail.cancelHeldMessage', {
                      number: request.assignment.seatNumber,
                    })
                  : t('requests.detail.cancelMessage')
              }
              confirmLabel={t('requests.detail.cancelConfirm')}
              isLoading={cancel.isPending}
              onConfirm={() => cancel.mutate({ path: { requestId } })}
              onClose={() => setIsConfirmingCancel(false)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
