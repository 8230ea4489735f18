// One request with its steps and assignment, and the action that its status allows.
import CircleX from 'lucide-react-native/icons/circle-x';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { SeatRequest } from '../../api';
import { RequestFacts, RequestTimeline } from '../../components/booking/RequestDetails';
import {
  Button,
  CardSkeleton,
  ConfirmationSheet,
  Notice,
  QueryState,
  Row,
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
        <Row>
          {request.assignment && (
            <Button
              flex={3}
              label={t('payments.pay', { amount: formatMoney(request.assignment.line.priceIqd) })}
              onPress={() => navigation.navigate('Pay', { requestId })}
            />
          )}
          <Button
            flex={2}
            variant="secondary"
            label={t('requests.detail.cancel')}
            onPress={() => setIsConfirmingCancel(true)}
          />
        </Row>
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
            <RequestTimeline request={request} />
            <RequestFacts request={request} />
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
