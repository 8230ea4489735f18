// A driver and a vehicle as list rows, with their status and the lines that they serve.
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bus from 'lucide-react-native/icons/bus';

import type { LineDriver, LineVehicle, ServedLine } from '../../api';
import { isolateLeftToRight, joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { Avatar, ListRow, StatusPill } from '../ui';

function describeLines(lines: ServedLine[]): string {
  return lines.map(line => line.name).join(t('common.listSeparator')) || t('fleet.noLine');
}

export function DriverStatusPill({ driver }: { driver: LineDriver }) {
  if (!driver.isActive) {
    return <StatusPill label={t('fleet.drivers.inactive')} tone="danger" />;
  }
  return driver.isVerified ? (
    <StatusPill label={t('common.verified')} tone="success" icon={BadgeCheck} />
  ) : (
    <StatusPill label={t('fleet.drivers.unverified')} tone="warning" />
  );
}

interface DriverRowProps {
  driver: LineDriver & { lines?: ServedLine[] };
  onPress?: () => void;
}

export function DriverRow({ driver, onPress }: DriverRowProps) {
  const isAssignable = driver.isActive && driver.isVerified;
  return (
    <ListRow
      leading={<Avatar name={driver.displayName} />}
      title={driver.displayName}
      subtitle={driver.lines ? describeLines(driver.lines) : null}
      trailing={!isAssignable && <DriverStatusPill driver={driver} />}
      hasChevron={isAssignable}
      onPress={onPress}
    />
  );
}

interface VehicleRowProps {
  vehicle: LineVehicle & { lines?: ServedLine[] };
  onPress?: () => void;
}

export function VehicleRow({ vehicle, onPress }: VehicleRowProps) {
  const description = joinDetails(
    vehicle.model,
    vehicle.colour,
    t('common.seatCount', { count: vehicle.seatCount }),
  );
  return (
    <ListRow
      icon={Bus}
      title={isolateLeftToRight(vehicle.plate)}
      subtitle={vehicle.lines ? `${description}\n${describeLines(vehicle.lines)}` : description}
      trailing={
        !vehicle.isActive && <StatusPill label={t('fleet.vehicles.inactive')} tone="danger" />
      }
      hasChevron={vehicle.isActive}
      onPress={onPress}
    />
  );
}
