// Every running trip on one map, with the same trips listed in its sheet.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';

import type { StaffTripRow } from '../../api';
import { buildVehicleMarkers } from '../../components/today/tripMarkers';
import { TripRow } from '../../components/today/TripRow';
import {
  AppText,
  Card,
  CardSkeleton,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  MapSheetLayout,
  QueryState,
  Screen,
} from '../../components/ui';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { useMapTrips, useStaffTripCounts } from '../../hooks/useStaffTrips';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

interface FleetMapProps {
  rows: StaffTripRow[];
  onOpenTrip: (tripId: number) => void;
}

function FleetMap({ rows, onOpenTrip }: FleetMapProps) {
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  const runningCount = Math.max(useStaffTripCounts().data?.running ?? 0, rows.length);
  const markers = buildVehicleMarkers(rows);
  const points = markers.map(marker => marker.position);
  // The camera keeps its frame between recenters, so that polling never moves it.
  const [frame, setFrame] = useState({ revision: 0, points });
  const [selectedId, setSelectedId] = useState<string>();
  const selectedRow = rows.find(row => String(row.id) === selectedId) ?? rows[0];
  const otherRows = rows.filter(row => row !== selectedRow);
  return (
    <MapSheetLayout
      renderMap={padding => (
        <Map
          accessibilityLabel={t('today.map.title')}
          camera={{ kind: 'fit', ...frame }}
          isDark={scheme === 'dark'}
          markers={markers}
          padding={{ ...padding, left: 0, right: 0 }}
          onMarkerPress={setSelectedId}
        />
      )}
      actions={
        <IconButton
          icon={LocateFixed}
          label={t('common.map.recenter')}
          variant="floating"
          onPress={() => setFrame({ revision: frame.revision + 1, points })}
        />
      }
      summary={
        <>
          <Column gap="none">
            <AppText role="heading" variant="title">
              {t('today.map.runningCount', { count: runningCount })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {runningCount > rows.length
                ? t('today.map.truncated', { total: rows.length })
                : t('today.map.hint')}
            </AppText>
          </Column>
          {selectedRow && (
            <Card onPress={() => onOpenTrip(selectedRow.id)}>
              <TripRow row={selectedRow} />
            </Card>
          )}
        </>
      }
    >
      {otherRows.length > 0 && (
        <ListCard>
          {otherRows.map(row => (
            <TripRow key={row.id} row={row} onPress={() => onOpenTrip(row.id)} />
          ))}
        </ListCard>
      )}
    </MapSheetLayout>
  );
}

export function TripsMapScreen({ navigation }: StaffScreenProps<'TripsMap'>) {
  const query = useMapTrips();
  if (query.data?.length) {
    return (
      <FleetMap
        rows={query.data}
        onOpenTrip={tripId => navigation.navigate('StaffTrip', { tripId })}
      />
    );
  }
  return (
    <Screen title={t('today.map.title')}>
      <QueryState query={query} skeleton={<CardSkeleton height={420} />}>
        {() => (
          <EmptyState
            illustration="route"
            title={t('today.empty.running.title')}
            message={t('today.empty.running.message')}
            actionLabel={t('today.allTrips')}
            onAction={() => navigation.replace('StaffTrips', { filter: 'all' })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
