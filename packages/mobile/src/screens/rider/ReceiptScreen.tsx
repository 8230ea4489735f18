// One payment as a receipt.
import Copy from 'lucide-react-native/icons/copy';
import Headset from 'lucide-react-native/icons/headset';

import { ReceiptCard, ReceiptStatus, RefundNotice } from '../../components/booking/Receipts';
import {
  AppText,
  BrandMark,
  CardSkeleton,
  Column,
  ListCard,
  ListRow,
  QueryState,
  Row,
  Screen,
  showToast,
} from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { formatMoney } from '../../helpers/numbers';
import { usePayment } from '../../hooks/usePayments';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function ReceiptScreen({ navigation, route }: RiderScreenProps<'Receipt'>) {
  const query = usePayment(route.params.paymentId);
  const { clipboard } = useDevice();

  function copyReference(reference: string): void {
    clipboard.copyText(reference);
    showToast(t('payments.receipt.referenceCopied'));
  }

  return (
    <Screen title={t('payments.receipt.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<CardSkeleton height={380} />}>
        {payment => (
          <>
            <Column gap="xs" align="center">
              <BrandMark />
              <AppText variant="display">{formatMoney(payment.amountIqd)}</AppText>
              <Row>
                <ReceiptStatus payment={payment} />
              </Row>
            </Column>
            <RefundNotice payment={payment} />
            <ReceiptCard payment={payment} />
            <ListCard>
              <ListRow
                icon={Copy}
                title={t('payments.receipt.copyReference')}
                hasChevron={false}
                onPress={() => copyReference(payment.reference)}
              />
              <ListRow
                icon={Headset}
                title={t('payments.receipt.support')}
                onPress={() => navigation.navigate('NewSupportThread')}
              />
            </ListCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
