// The terms of a first month or a renewal, which the rider accepts before the gateway opens.
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import type { AssignedPickup, PaymentTerms } from '../../api';
import { PaymentSummary } from '../../components/booking/PaymentSummary';
import { QueryScreen } from '../../components/management/QueryScreen';
import {
  AppText,
  Button,
  Checkbox,
  DateCalendar,
  EmptyState,
  Notice,
  Screen,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { formatCityTime } from '../../helpers/cityTime';
import { formatMoney } from '../../helpers/numbers';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePaymentTerms, useStartPayment } from '../../hooks/usePayments';
import { useRequest } from '../../hooks/useRequests';
import type { RiderScreenProps } from '../../navigation/parameters';
import { parseApiError } from '../../services/apiError';
import { getErrorMessage } from '../../services/errorMessages';
import { t } from '../../strings';

const HTTP_CONFLICT = 409;

export function PayScreen({ navigation, route }: RiderScreenProps<'Pay'>) {
  const { requestId, startDate } = route.params;
  const query = usePaymentTerms(requestId);
  const pickup = useRequest(requestId).data?.assignment?.pickup;
  if (query.error && parseApiError(query.error).status === HTTP_CONFLICT) {
    return (
      <Screen title={t('payments.title')}>
        <EmptyState
          illustration="calendar"
          title={t('payments.unavailableTitle')}
          message={getErrorMessage(query.error)}
          actionLabel={t('requests.viewRequest')}
          onAction={() => navigation.popTo('RequestDetail', { requestId })}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('payments.title')} query={query}>
      {terms => (
        <PaymentForm
          terms={terms}
          pickup={pickup}
          initialStartDate={startDate ?? terms.earliestStartDate}
          onSessionOpen={paymentId => navigation.replace('Checkout', { paymentId })}
        />
      )}
    </QueryScreen>
  );
}

interface PaymentFormProps {
  terms: PaymentTerms;
  pickup: AssignedPickup | undefined;
  initialStartDate: string;
  onSessionOpen: (paymentId: number) => void;
}

function PaymentForm({ terms, pickup, initialStartDate, onSessionOpen }: PaymentFormProps) {
  const { subscriptionId, isRenewal, earliestStartDate, latestStartDate, openPayment } = terms;
  const { timeZone } = useCity();
  const isNarrow = useIsNarrowWindow();
  const [pickedDate, setPickedDate] = useState(initialStartDate);
  // The notice of an open session was accepted when that session started.
  const [acceptsNoRefund, setAcceptsNoRefund] = useState(openPayment !== null);
  const startPayment = useStartPayment({ onSuccess: payment => onSessionOpen(payment.id) });
  const isOffered = earliestStartDate <= pickedDate && pickedDate <= latestStartDate;
  const startDate = isOffered ? pickedDate : earliestStartDate;
  const amount = formatMoney(terms.amountIqd);

  return (
    <Screen
      title={t(isRenewal ? 'payments.renewalTitle' : 'payments.title')}
      footer={
        <>
          <Checkbox
            tone="warning"
            label={t('payments.noRefundNotice')}
            value={acceptsNoRefund}
            onChange={setAcceptsNoRefund}
          />
          <Button
            icon={Lock}
            label={t(openPayment ? 'payments.resume' : 'payments.pay', { amount })}
            isDisabled={!acceptsNoRefund}
            isLoading={startPayment.isPending}
            onPress={() =>
              startPayment.mutate({ body: { subscriptionId, startDate, acceptsNoRefund } })
            }
          />
        </>
      }
    >
      {isRenewal ? (
        <Notice icon={RefreshCw} message={t('payments.renewalStart')} />
      ) : (
        <DateCalendar
          title={t(openPayment || isNarrow ? 'payments.startDate' : 'payments.selectStartDate')}
          value={startDate}
          minDate={earliestStartDate}
          maxDate={latestStartDate}
          isLocked={openPayment !== null}
          onChange={setPickedDate}
        />
      )}
      {openPayment && !isRenewal && (
        <Notice
          icon={Lock}
          message={t('payments.sessionOpen', {
            time: formatCityTime(openPayment.expiresAt, timeZone),
          })}
        />
      )}
      <PaymentSummary terms={terms} pickup={pickup} startDate={startDate} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('payments.noSavedCard')}
      </AppText>
    </Screen>
  );
}
