// A line's trips of today and tomorrow; the first rows are those that need attention or come next.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { TripRow } from '../../../components/today/TripRow';
import { ListCard, SectionTitle } from '../../../components/ui';
import { useLineTrips } from '../../../hooks/useStaffTrips';
import type { StaffNavigation } from '../../../navigation/parameters';
import { t } from '../../../strings';

const COLLAPSED_ROW_COUNT = 2;

export function LineTrips({ lineId }: { lineId: number }) {
  const navigation = useNavigation<StaffNavigation>();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useLineTrips(lineId).data?.results ?? [];
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    rows.length > 0 && (
      <>
        <SectionTitle
          title={t('lines.detail.trips')}
          actionLabel={visibleRows.length < rows.length ? t('today.showAll') : undefined}
          onAction={() => setIsExpanded(true)}
        />
        <ListCard>
          {visibleRows.map(row => (
            <TripRow
              key={row.id}
              row={row}
              isLineNameHidden
              onPress={() => navigation.navigate('StaffTrip', { tripId: row.id })}
            />
          ))}
        </ListCard>
      </>
    )
  );
}
