// All of today's trips, filtered by state and searched by line or driver, with exceptions first.

import { useState } from 'react';

import { NoSearchResults } from '../../components/management/NoSearchResults';
import { TripRow } from '../../components/today/TripRow';
import {
  Card,
  ChoiceChips,
  EmptyState,
  PaginatedList,
  Screen,
  SearchField,
} from '../../components/ui';
import { useStaffTripCounts, useStaffTrips } from '../../hooks/useStaffTrips';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

const FILTERS = ['all', 'attention', 'running', 'scheduled', 'ended'] as const;

export function StaffTripsScreen({ navigation, route }: StaffScreenProps<'StaffTrips'>) {
  const { filter } = route.params;
  const counts = useStaffTripCounts().data;
  const [searchText, setSearchText] = useState('');
  const query = useStaffTrips(filter, searchText);
  const options = FILTERS.map(value => {
    const label = t(`today.filters.${value}`);
    return {
      value,
      label: counts ? t('today.filterOption', { label, total: counts[value] }) : label,
    };
  });
  return (
    <Screen title={t('today.allTrips')} isScrollable={false}>
      <PaginatedList
        query={query}
        getKey={row => row.id}
        header={
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('today.search')}
            />
            <ChoiceChips
              label={t('today.filterLabel')}
              options={options}
              value={filter}
              onChange={value => navigation.setParams({ filter: value })}
              isScrollable
            />
          </>
        }
        renderItem={row => (
          <Card onPress={() => navigation.navigate('StaffTrip', { tripId: row.id })}>
            <TripRow row={row} />
          </Card>
        )}
        empty={
          searchText ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              illustration="shuttle"
              title={t(`today.empty.${filter}.title`)}
              message={t(`today.empty.${filter}.message`)}
              actionLabel={filter === 'all' ? undefined : t('today.showAll')}
              onAction={() => navigation.setParams({ filter: 'all' })}
            />
          )
        }
      />
    </Screen>
  );
}
