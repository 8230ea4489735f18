// One rider for staff: contact, paid periods, requests and payments.
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';

import type { PaidPeriod, Payment, RiderDetail } from '../../api';
import { ReceiptCard, ReceiptStatus } from '../../components/booking/Receipts';
import { RequestCard } from '../../components/booking/RequestCard';
import { SubscriptionCard } from '../../components/booking/SubscriptionCard';
import { useDateTimeFormatter } from '../../components/booking/useDateTimeFormatter';
import { PersonRow } from '../../components/management/PersonRow';
import { QueryScreen } from '../../components/management/QueryScreen';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ListRow,
  Notice,
  PaginatedList,
  Row,
  Screen,
  SegmentedControl,
  Sheet,
  StatusPill,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { formatMoney } from '../../helpers/numbers';
import { useRider, useRiderPayments, useRiderRequests } from '../../hooks/useRiders';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

const TABS = ['requests', 'payments'] as const;
const TAB_OPTIONS = TABS.map(value => ({ value, label: t(`riders.detail.${value}`) }));
const UNPAID_TONES = { created: 'accent', failed: 'danger', expired: 'neutral' } as const;

export function RiderDetailScreen({ route }: StaffScreenProps<'RiderDetail'>) {
  const { riderId } = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>('requests');
  const RecordList = tab === 'requests' ? RequestList : PaymentList;
  return (
    <QueryScreen title={t('riders.detail.title')} query={useRider(riderId)}>
      {rider => (
        <Screen title={t('riders.detail.title')} isScrollable={false}>
          <RecordList
            riderId={riderId}
            header={
              <>
                <RiderSummary rider={rider} />
                <SegmentedControl
                  label={t('riders.detail.title')}
                  options={TAB_OPTIONS}
                  value={tab}
                  onChange={setTab}
                />
              </>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

function RiderSummary({ rider }: { rider: RiderDetail }) {
  const { fullName, phone, riderType, periods } = rider;
  return (
    <>
      <PersonRow
        name={fullName}
        phone={phone}
        detail={riderType && t(`account.riderTypes.${riderType}`)}
      />
      {periods.map(period => (
        <PeriodCard key={period.id} period={period} />
      ))}
      {periods.length === 0 && (
        <Notice tone="neutral" message={t('riders.detail.noSubscription')} />
      )}
    </>
  );
}

function PeriodCard({ period }: { period: PaidPeriod }) {
  const navigation = useNavigation<StaffNavigation>();
  const { today } = useCity();
  return (
    <Column gap="sm">
      <SubscriptionCard subscription={period} today={today} isForStaff />
      <Row gap="sm">
        <Button
          flex={1}
          size="small"
          variant="tinted"
          icon={ArrowLeftRight}
          label={t('riders.detail.move')}
          onPress={() => navigation.navigate('MoveRider', { requestId: period.requestId })}
        />
        <Button
          flex={1}
          size="small"
          variant="secondary"
          icon={Route}
          label={t('riders.detail.line')}
          onPress={() => navigation.push('LineDetail', { lineId: period.line.id })}
        />
      </Row>
    </Column>
  );
}

interface RecordListProps {
  riderId: string;
  header: ReactNode;
}

function RequestList({ riderId, header }: RecordListProps) {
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

function PaymentList({ riderId, header }: RecordListProps) {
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
