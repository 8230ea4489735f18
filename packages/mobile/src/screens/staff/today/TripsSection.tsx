// Today's count tiles, and the first trips of the selected one.

import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import type { TripCounts } from '../../../api';
import { TripRow } from '../../../components/today/TripRow';
import {
  CountTile,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryState,
  Row,
  SectionTitle,
  TextLink,
} from '../../../components/ui';
import { useRequestQueueBadgeCount } from '../../../hooks/useBadgeCounts';
import { useFirstStaffTrips } from '../../../hooks/useStaffTrips';
import type { StaffNavigation } from '../../../navigation/parameters';
import { t } from '../../../strings';

/** More rows would push the menu out of reach; the rest are one tap away. */
const MAX_ROW_COUNT = 4;
const TILE_FILTERS = ['running', 'attention'] as const;

type SectionFilter = (typeof TILE_FILTERS)[number] | 'all';

function chooseDefaultFilter(counts: TripCounts): SectionFilter {
  if (counts.attention > 0) {
    return 'attention';
  }
  return counts.running > 0 ? 'running' : 'all';
}

export function TripsSection({ counts }: { counts: TripCounts }) {
  const navigation = useNavigation<StaffNavigation>();
  const requestCount = useRequestQueueBadgeCount();
  const [selectedFilter, setSelectedFilter] = useState<SectionFilter>();
  const filter = selectedFilter ?? chooseDefaultFilter(counts);
  const query = useFirstStaffTrips(filter, MAX_ROW_COUNT);
  return (
    <>
      <Row gap="sm">
        {TILE_FILTERS.map(tileFilter => (
          <CountTile
            key={tileFilter}
            count={counts[tileFilter]}
            label={t(`today.tiles.${tileFilter}`)}
            isSelected={filter === tileFilter}
            onPress={() => setSelectedFilter(tileFilter)}
          />
        ))}
        <CountTile
          count={requestCount}
          label={t('today.tiles.requests')}
          onPress={() => navigation.navigate('Tabs', { screen: 'RequestQueue' })}
        />
      </Row>
      <SectionTitle
        title={t(`today.sections.${filter}`)}
        actionLabel={counts.all > 0 && filter !== 'all' ? t('today.allTrips') : undefined}
        onAction={() => navigation.navigate('StaffTrips', { filter: 'all' })}
      />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ results, nextOffset }) => (
          <ListCard>
            {results.map(row => (
              <TripRow
                key={row.id}
                row={row}
                onPress={() => navigation.navigate('StaffTrip', { tripId: row.id })}
              />
            ))}
            {results.length === 0 && (
              <ListRow
                icon={filter === 'attention' ? CircleCheck : Bus}
                tone={filter === 'attention' ? 'success' : 'neutral'}
                title={t(`today.empty.${filter}.title`)}
                subtitle={t(`today.empty.${filter}.message`)}
              />
            )}
            {nextOffset !== null && (
              <TextLink
                label={t('today.showMore', { total: counts[filter] })}
                onPress={() => navigation.navigate('StaffTrips', { filter })}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
