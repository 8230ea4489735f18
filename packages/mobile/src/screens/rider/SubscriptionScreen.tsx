// The rider's paid periods with renewal and leaving, above the list of receipts.
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Fragment, useState } from 'react';

import type { SubscriptionOverview } from '../../api';
import { LeaveLineSheet } from '../../components/booking/LeaveLineSheet';
import { PaidLineDetails } from '../../components/booking/PaidLineDetails';
import { ReceiptRow } from '../../components/booking/Receipts';
import { SubscriptionCard } from '../../components/booking/SubscriptionCard';
import { QueryScreen } from '../../components/management/QueryScreen';
import {
  AppText,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  PaginatedList,
  Screen,
  SectionTitle,
  showToast,
} from '../../components/ui';
import { formatCalendarDate } from '../../helpers/dates';
import { useReceipts } from '../../hooks/usePayments';
import { useLeaveLine, useSubscriptionOverview } from '../../hooks/useSubscription';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function SubscriptionScreen({ navigation }: RiderScreenProps<'Subscription'>) {
  const query = useSubscriptionOverview();
  return (
    <QueryScreen title={t('subscription.title')} query={query}>
      {overview => (
        <SubscriptionPage overview={overview} navigation={navigation} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}

interface OverviewProps {
  overview: SubscriptionOverview;
  navigation: RiderScreenProps<'Subscription'>['navigation'];
}

function SubscriptionPage({
  overview,
  navigation,
  onRefresh,
}: OverviewProps & { onRefresh: () => Promise<unknown> }) {
  const receipts = useReceipts();
  const { renewal } = overview;
  return (
    <Screen
      title={t('subscription.title')}
      isScrollable={false}
      footer={
        renewal && (
          <Button
            icon={RefreshCw}
            label={t('subscription.renew')}
            onPress={() => navigation.navigate('Pay', { requestId: renewal.requestId })}
          />
        )
      }
    >
      <PaginatedList
        query={{
          ...receipts,
          refetch: () => Promise.all([onRefresh(), receipts.refetch()]),
        }}
        getKey={payment => payment.id}
        header={
          <>
            <PaidLines overview={overview} navigation={navigation} />
            <SectionTitle title={t('subscription.receipts')} />
          </>
        }
        renderItem={payment => (
          <ReceiptRow
            payment={payment}
            onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
          />
        )}
        empty={<AppText color="textSecondary">{t('subscription.noReceipts')}</AppText>}
      />
    </Screen>
  );
}

/** A rider has two lines when the next one is paid before the current one ends. */
function PaidLines({ overview, navigation }: OverviewProps) {
  const { today, periods, renewal, renewalOpensDate } = overview;
  const [leavingRequestId, setLeavingRequestId] = useState<number | null>(null);
  const leave = useLeaveLine({
    onSuccess: ({ ratableSubscriptionId }) => {
      setLeavingRequestId(null);
      showToast(t('subscription.leave.left'));
      if (ratableSubscriptionId !== null) {
        navigation.replace('RateMonth', { subscriptionId: ratableSubscriptionId });
      }
    },
  });

  if (periods.length === 0) {
    return (
      <EmptyState
        illustration="shuttle"
        title={t('subscription.emptyTitle')}
        message={t('subscription.emptyMessage')}
        actionLabel={t('requests.newRequest')}
        actionIcon={Plus}
        onAction={() => navigation.navigate('NewRequest')}
      />
    );
  }
  const firstPeriods = periods.filter(
    (period, index) => period.requestId !== periods[index - 1]?.requestId,
  );
  return firstPeriods.map(period => {
    const linePeriods = periods.filter(({ requestId }) => requestId === period.requestId);
    return (
      <Fragment key={period.requestId}>
        <SubscriptionCard subscription={period} today={today} />
        {renewal?.requestId === period.requestId && (
          <Notice
            tone="warning"
            title={t('subscription.renewalDueTitle')}
            message={t('subscription.renewalDueMessage', {
              date: formatCalendarDate(renewal.lastDate, { withWeekday: true }),
            })}
          />
        )}
        <PaidLineDetails
          period={period}
          prepaidPeriod={linePeriods[1]}
          renewalOpensDate={period === firstPeriods.at(-1) ? renewalOpensDate : null}
        />
        <ListCard>
          <ListRow
            icon={DoorOpen}
            tone="danger"
            title={t('subscription.leave.action')}
            subtitle={t('subscription.leave.actionHint')}
            onPress={() => setLeavingRequestId(period.requestId)}
          />
        </ListCard>
        {leavingRequestId === period.requestId && (
          <LeaveLineSheet
            lostPeriods={linePeriods}
            today={today}
            isLoading={leave.isPending}
            onConfirm={() => leave.mutate({ path: { subscriptionId: period.id } })}
            onClose={() => setLeavingRequestId(null)}
          />
        )}
      </Fragment>
    );
  });
}
