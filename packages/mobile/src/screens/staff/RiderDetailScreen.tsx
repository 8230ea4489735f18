// One rider for staff: contact, paid periods, requests, payments and support threads.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PaidPeriod, RiderDetail } from '../../api';
import { SubscriptionCard } from '../../components/booking/SubscriptionCard';
import { PersonRow } from '../../components/management/PersonRow';
import { QueryScreen } from '../../components/management/QueryScreen';
import { Button, Column, Notice, Row, Screen, SegmentedControl } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useRider } from '../../hooks/useRiders';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { PaymentList, RequestList, ThreadList } from './management/RiderRecords';

const TABS = ['requests', 'payments', 'threads'] as const;
const TAB_OPTIONS = TABS.map(value => ({ value, label: t(`riders.detail.${value}`) }));
const RECORD_LISTS = { requests: RequestList, payments: PaymentList, threads: ThreadList };

export function RiderDetailScreen({ route }: StaffScreenProps<'RiderDetail'>) {
  const { riderId } = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>('requests');
  const RecordList = RECORD_LISTS[tab];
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
          label={t('riders.detail.move')}
          onPress={() => navigation.navigate('MoveRider', { requestId: period.requestId })}
        />
        <Button
          flex={1}
          size="small"
          variant="secondary"
          label={t('riders.detail.line')}
          onPress={() => navigation.push('LineDetail', { lineId: period.line.id })}
        />
      </Row>
    </Column>
  );
}
