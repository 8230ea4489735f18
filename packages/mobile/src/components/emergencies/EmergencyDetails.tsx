// What staff need to act on a report: the reporter's phone, position, trip, driver and vehicle.
import Bus from 'lucide-react-native/icons/bus';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Point, StaffEmergency } from '../../api';
import { formatDistance } from '../../helpers/numbers';
import {
  formatPhone,
  formatCoordinates,
  isolateLeftToRight,
  joinDetails,
} from '../../helpers/text';
import { t } from '../../strings';
import { Column, DetailRow, IconButton, ListCard, ListRow, Row } from '../ui';

interface EmergencyDetailsProps {
  emergency: StaffEmergency;
  onCall: (phone: string) => void;
  onOpenPosition: (position: Point) => void;
  onOpenTrip: (tripId: number) => void;
  onOpenRider: (riderId: string) => void;
  onOpenDriver: (driverId: number) => void;
}

export function EmergencyDetails({
  emergency: { reporter, position, accuracyMeters, trip, driver, vehicle },
  onCall,
  onOpenPosition,
  onOpenTrip,
  onOpenRider,
  onOpenDriver,
}: EmergencyDetailsProps) {
  const isRider = reporter.role === 'rider';
  return (
    <ListCard>
      {!!reporter.phone && (
        <DetailRow
          icon={Phone}
          label={t('emergencies.staff.phone')}
          value={formatPhone(reporter.phone)}
          onPress={() => onCall(reporter.phone)}
        />
      )}
      {position && (
        <DetailRow
          icon={MapPin}
          label={joinDetails(
            t('emergencies.staff.position'),
            accuracyMeters !== null &&
              t('emergencies.staff.accuracy', { distance: formatDistance(accuracyMeters) }),
          )}
          value={formatCoordinates(position)}
          onPress={() => onOpenPosition(position)}
        />
      )}
      <DetailRow
        icon={Route}
        label={t('emergencies.staff.trip')}
        value={trip?.lineName ?? t('emergencies.staff.noTrip')}
        onPress={trip ? () => onOpenTrip(trip.id) : undefined}
      />
      {driver && (
        <Row gap="sm">
          <Column flex={1}>
            <DetailRow
              icon={IdCard}
              label={t(isRider ? 'emergencies.staff.driverNotTold' : 'fleet.drivers.label')}
              value={driver.displayName}
              hasChevron={!isRider}
              onPress={() => onOpenDriver(driver.id)}
            />
          </Column>
          {isRider && (
            <IconButton
              icon={Phone}
              label={t('emergencies.staff.callDriver')}
              onPress={() => onCall(driver.phone)}
            />
          )}
        </Row>
      )}
      {vehicle && (
        <DetailRow
          icon={Bus}
          label={joinDetails(t('emergencies.staff.vehicle'), vehicle.model, vehicle.colour)}
          value={isolateLeftToRight(vehicle.plate)}
        />
      )}
      {isRider && !!reporter.phone && (
        <ListRow
          icon={UserRound}
          title={t('riders.detail.title')}
          onPress={() => onOpenRider(reporter.id)}
        />
      )}
    </ListCard>
  );
}
