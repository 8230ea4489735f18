// All of today's trips, filtered by state, with exceptions first.

import { TripRow } from '../../components/today/TripRow';
import { Card, ChoiceChips, EmptyState, PaginatedList, Screen } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useStaffTripCounts, useStaffTrips } from '../../hooks/useStaffTrips';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

const FILTERS = ['all', 'attention', 'running', 'scheduled', 'ended'] as const;

export function StaffTripsScreen({ navigation, route }: StaffScreenProps<'StaffTrips'>) {
  const { filter } = route.params;
  const { timeZone } = useCity();
  const counts = useStaffTripCounts().data;
  const query = useStaffTrips(filter);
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
          <ChoiceChips
            label={t('today.filterLabel')}
            options={options}
            value={filter}
            onChange={value => navigation.setParams({ filter: value })}
            isScrollable
          />
        }
        renderItem={row => (
          <Card onPress={() => navigation.navigate('StaffTrip', { tripId: row.id })}>
            <TripRow row={row} timeZone={timeZone} />
          </Card>
        )}
        empty={
          <EmptyState
            illustration="shuttle"
            title={t(`today.empty.${filter}.title`)}
            message={t(`today.empty.${filter}.message`)}
            actionLabel={filter === 'all' ? undefined : t('today.showAll')}
            onAction={() => navigation.setParams({ filter: 'all' })}
          />
        }
      />
    </Screen>
  );
}
