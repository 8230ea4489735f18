// The rider directory, searched by name or phone.
import { useState } from 'react';

import type { RiderSummary } from '../../api';
import { NoSearchResults } from '../../components/management/NoSearchResults';
import {
  Avatar,
  Card,
  EmptyState,
  ListRow,
  PaginatedList,
  Screen,
  SearchField,
  StatusPill,
} from '../../components/ui';
import { formatPhone, joinDetails } from '../../helpers/text';
import { useRiders } from '../../hooks/useRiders';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function RidersScreen({ navigation }: StaffScreenProps<'Riders'>) {
  const [searchText, setSearchText] = useState('');
  return (
    <Screen title={t('riders.title')} isScrollable={false}>
      <PaginatedList
        query={useRiders(searchText)}
        getKey={rider => rider.id}
        header={
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('riders.search')}
          />
        }
        empty={
          searchText ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              illustration="people"
              title={t('riders.emptyTitle')}
              message={t('riders.emptyMessage')}
            />
          )
        }
        renderItem={rider => (
          <Card onPress={() => navigation.navigate('RiderDetail', { riderId: rider.id })}>
            <RiderRow rider={rider} />
          </Card>
        )}
      />
    </Screen>
  );
}

function RiderRow({ rider }: { rider: RiderSummary }) {
  const [seat] = rider.seats;
  const phone = formatPhone(rider.phone);
  return (
    <ListRow
      leading={<Avatar name={rider.fullName} />}
      title={rider.fullName}
      subtitle={
        seat
          ? `${phone}\n${joinDetails(seat.lineName, t('common.seats.label', { number: seat.number }))}`
          : phone
      }
      trailing={
        seat?.status === 'held' && <StatusPill label={t('common.seats.held')} tone="warning" />
      }
      hasChevron
    />
  );
}
