// Fields that pick an assignable driver or vehicle.
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { FleetDriver, FleetVehicle } from '../../api';
import { isolateLeftToRight } from '../../helpers/text';
import { useDrivers } from '../../hooks/useDrivers';
import { useVehicles } from '../../hooks/useVehicles';
import { t } from '../../strings';
import { SearchSelectField } from '../management/SearchSelectField';
import { DriverRow, VehicleRow } from './FleetRows';

interface AssignmentFieldProps<Item> {
  /** The chosen driver's name or vehicle's plate; empty before a choice. */
  valueText: string | undefined;
  error?: string;
  onSelect: (item: Item) => void;
  onAdd: () => void;
}

export function DriverField({ valueText, onAdd, ...props }: AssignmentFieldProps<FleetDriver>) {
  const [searchText, setSearchText] = useState('');
  return (
    <SearchSelectField
      {...props}
      label={t('fleet.drivers.label')}
      valueText={valueText || undefined}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={useDrivers(searchText, true)}
      renderItem={(driver, selectDriver) => <DriverRow driver={driver} onPress={selectDriver} />}
      emptyMessage={t('fleet.drivers.noneAssignable')}
      action={{ label: t('fleet.drivers.add'), icon: Plus, onPress: onAdd }}
    />
  );
}

export function VehicleField({ valueText, onAdd, ...props }: AssignmentFieldProps<FleetVehicle>) {
  const [searchText, setSearchText] = useState('');
  return (
    <SearchSelectField
      {...props}
      label={t('fleet.vehicles.label')}
      valueText={valueText ? isolateLeftToRight(valueText) : undefined}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={useVehicles(searchText, true)}
      renderItem={(vehicle, selectVehicle) => (
        <VehicleRow vehicle={vehicle} onPress={selectVehicle} />
      )}
      emptyMessage={t('fleet.vehicles.noneAssignable')}
      action={{ label: t('fleet.vehicles.add'), icon: Plus, onPress: onAdd }}
    />
  );
}
