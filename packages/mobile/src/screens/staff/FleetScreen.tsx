// The searchable lists of drivers and vehicles.
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { DriverRow, VehicleRow } from '../../components/fleet/FleetRows';
import { NoSearchResults } from '../../components/management/NoSearchResults';
import {
  Button,
  Card,
  EmptyState,
  PaginatedList,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components/ui';
import { useDrivers } from '../../hooks/useDrivers';
import { useVehicles } from '../../hooks/useVehicles';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

const TABS = ['drivers', 'vehicles'] as const;
const TAB_OPTIONS = TABS.map(value => ({ value, label: t(`fleet.${value}.tab`) }));

type FleetTab = (typeof TABS)[number];

export function FleetScreen({ navigation }: StaffScreenProps<'Fleet'>) {
  const [tab, setTab] = useState<FleetTab>('drivers');
  const [searchText, setSearchText] = useState('');
  const FleetList = tab === 'drivers' ? DriverList : VehicleList;

  function selectTab(nextTab: FleetTab): void {
    setTab(nextTab);
    setSearchText('');
  }

  return (
    <Screen
      title={t('fleet.title')}
      isScrollable={false}
      footer={
        <Button
          label={t(`fleet.${tab}.add`)}
          icon={Plus}
          onPress={() => navigation.navigate(tab === 'drivers' ? 'DriverForm' : 'VehicleForm')}
        />
      }
    >
      <FleetList
        searchText={searchText}
        header={
          <>
            <SegmentedControl
              label={t('fleet.title')}
              options={TAB_OPTIONS}
              value={tab}
              onChange={selectTab}
            />
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t(`fleet.${tab}.search`)}
            />
          </>
        }
        empty={
          searchText ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              illustration={tab === 'drivers' ? 'people' : 'shuttle'}
              title={t(`fleet.${tab}.emptyTitle`)}
              message={t(`fleet.${tab}.emptyMessage`)}
            />
          )
        }
      />
    </Screen>
  );
}

interface FleetListProps {
  searchText: string;
  header: ReactNode;
  empty: ReactNode;
}

function DriverList({ searchText, ...listProps }: FleetListProps) {
  const navigation = useNavigation<StaffNavigation>();
  return (
    <PaginatedList
      {...listProps}
      query={useDrivers(searchText)}
      getKey={driver => driver.id}
      renderItem={driver => (
        <Card onPress={() => navigation.navigate('DriverForm', { driverId: driver.id })}>
          <DriverRow driver={driver} />
        </Card>
      )}
    />
  );
}

function VehicleList({ searchText, ...listProps }: FleetListProps) {
  const navigation = useNavigation<StaffNavigation>();
  return (
    <PaginatedList
      {...listProps}
      query={useVehicles(searchText)}
      getKey={vehicle => vehicle.id}
      renderItem={vehicle => (
        <Card onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}>
          <VehicleRow vehicle={vehicle} />
        </Card>
      )}
    />
  );
}
