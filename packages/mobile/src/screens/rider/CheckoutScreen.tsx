// Shows the gateway's page, then waits for the server's result: a redirect proves nothing.
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Payment } from '../../api';
import { GatewayPage } from '../../components/booking/GatewayPage';
import { PaymentResult } from '../../components/booking/PaymentResult';
import { Button, CardSkeleton, QueryState, Screen } from '../../components/ui';
import { usePaymentPolling } from '../../hooks/usePayments';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function CheckoutScreen({ navigation, route }: RiderScreenProps<'Checkout'>) {
  const { query, isPolling, startPolling } = usePaymentPolling(route.params.paymentId);
  const [hasReturned, setHasReturned] = useState(false);

  // The payer may have finished in a bank's app while this one was in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        startPolling();
      }
    });
    return () => subscription.remove();
  }, [startPolling]);

  function handleGatewayReturn(): void {
    setHasReturned(true);
    startPolling();
  }

  function renderActions({ status, requestId, startDate }: Payment) {
    const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
    if (status === 'failed' || status === 'expired') {
      return (
        <>
          <Button
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => navigation.replace('Pay', { requestId, startDate })}
          />
          <Button variant="plain" label={t('payments.checkout.later')} onPress={goHome} />
        </>
      );
    }
    const isAwaitingResult = status === 'created';
    return (
      <>
        {!(isAwaitingResult && isPolling) && (
          <Button label={t('payments.checkout.goHome')} onPress={goHome} />
        )}
        {isAwaitingResult && (
          <Button
            variant="plain"
            label={t('payments.checkout.reopen')}
            onPress={() => setHasReturned(false)}
          />
        )}
      </>
    );
  }

  if (query.data?.status === 'created' && !hasReturned) {
    return (
      <Screen title={t('payments.checkout.title')} isScrollable={false}>
        <GatewayPage payment={query.data} onReturn={handleGatewayReturn} />
      </Screen>
    );
  }
  return (
    <Screen title={t('payments.checkout.title')} footer={query.data && renderActions(query.data)}>
      <QueryState query={query} skeleton={<CardSkeleton height={320} />}>
        {payment => <PaymentResult payment={payment} isPolling={isPolling} />}
      </QueryState>
    </Screen>
  );
}
