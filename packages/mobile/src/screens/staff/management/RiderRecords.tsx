// The lists under a rider's summary: requests, payments and support threads.
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';

import type { Payment } from '../../../api';
import { ReceiptCard, ReceiptStatus } from '../../../components/booking/Receipts';
import { RequestCard } from '../../../components/booking/RequestCard';
import { useDateTimeFormatter } from '../../../components/booking/useDateTimeFormatter';
import { ThreadCard } from '../../../components/support/ThreadCard';
import {
  Card,
  EmptyState,
  ListRow,
  PaginatedList,
  Sheet,
  StatusPill,
} from '../../../components/ui';
import { useCity } from '../../../context/CityContext';
import { formatMoney } from '../../../helpers/numbers';
import { useRiderPayments, useRiderRequests } from '../../../hooks/useRiders';
import { useServerTime } from '../../../hooks/useServerTime';
import { useSupportInbox } from '../../../hooks/useSupport';
import type { StaffNavigation } from '../../../navigation/parameters';
import { t } from '../../../strings';

const UNPAID_TONES = { created: 'accent', failed: 'danger', expired: 'neutral' } as const;

interface RecordListProps {
  riderId: string;
  header: ReactNode;
}

export function RequestList({ riderId, header }: RecordListProps) {
  const navigation = useNavigation<StaffNavigation>();
  return (
    <PaginatedList
      query={useRiderRequests(riderId)}
      header={header}
      getKey={request => request.id}
      empty={<EmptyState illustration="requests" title={t('riders.detail.noRequests')} />}
      renderItem={request => (
        <RequestCard
          request={request}
          onPress={() => navigation.push('RequestReview', { requestId: request.id })}
        />
      )}
    />
  );
}

export function PaymentList({ riderId, header }: RecordListProps) {
  const formatDateTime = useDateTimeFormatter();
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null);
  return (
    <>
      <PaginatedList
        query={useRiderPayments(riderId)}
        header={header}
        getKey={payment => payment.id}
        empty={<EmptyState illustration="payment" title={t('riders.detail.noPayments')} />}
        renderItem={payment => (
          <Card onPress={() => setSelectedPayment(payment)}>
            <ListRow
              icon={ReceiptText}
              title={formatMoney(payment.amountIqd)}
              subtitle={formatDateTime(payment.createdAt)}
              trailing={<PaymentStatusPill payment={payment} />}
            />
          </Card>
        )}
      />
      {selectedPayment && (
        <Sheet isOpen onClose={() => setSelectedPayment(null)} title={t('riders.detail.payment')}>
          <PaymentStatusPill payment={selectedPayment} />
          <ReceiptCard payment={selectedPayment} />
        </Sheet>
      )}
    </>
  );
}

function PaymentStatusPill({ payment }: { payment: Payment }) {
  const { status } = payment;
  return status === 'succeeded' ? (
    <ReceiptStatus payment={payment} />
  ) : (
    <StatusPill label={t(`riders.paymentStatuses.${status}`)} tone={UNPAID_TONES[status]} />
  );
}

export function ThreadList({ riderId, header }: RecordListProps) {
  const navigation = useNavigation<StaffNavigation>();
  const { timeZone } = useCity();
  const now = useServerTime();
  return (
    <PaginatedList
      query={useSupportInbox({ riderId })}
      header={header}
      getKey={thread => thread.id}
      empty={<EmptyState illustration="chat" title={t('riders.detail.noThreads')} />}
      renderItem={thread => (
        <ThreadCard
          thread={thread}
          now={now}
          timeZone={timeZone}
          onPress={() => navigation.navigate('StaffSupportThread', { threadId: thread.id })}
        />
      )}
    />
  );
}
