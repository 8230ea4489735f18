// A running trip: the current step, the other riders and End trip.
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';

import type { DriverTrip, TripPickup } from '../../api';
import { DriverAlert } from '../../components/driver/DriverAlert';
import { formatTripProgress } from '../../components/driver/TripCards';
import { AppText, Button, Row } from '../../components/ui';
import { useTrackingState } from '../../context/TripTrackingContext';
import { findNextStep, listOtherPickups, listStepPickups } from '../../helpers/driverTrips';
import { usePickupMarker } from '../../hooks/useDriverTrips';
import { useNavigationApp } from '../../hooks/useNavigationApp';
import { t } from '../../strings';
import { CallOperationsButton } from './CallOperationsButton';
import { EndTripSheet } from './EndTripSheet';
import { PickupSheet } from './PickupSheet';
import { StepPanel } from './StepPanel';
import { PermissionNotice, TrackingPills } from './TrackingStatus';
import { TripLayout } from './TripLayout';

interface RunningTripProps {
  trip: DriverTrip;
  onEmergency: () => void;
  onEnded: () => void;
}

export function RunningTrip({ trip, onEmergency, onEnded }: RunningTripProps) {
  const { passedRiderIds, locationStatus } = useTrackingState();
  const openNavigation = useNavigationApp();
  const [selectedRiderId, setSelectedRiderId] = useState<string | null>(null);
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const closePickupSheet = () => setSelectedRiderId(null);
  const marker = usePickupMarker(trip.id, closePickupSheet);

  const step = findNextStep(trip, passedRiderIds);
  const stepPickups = listStepPickups(step);
  const approachedPickup = stepPickups.find(({ status }) => status !== 'arrived');
  const { handoverPoint } = trip;
  const selectPickup = (pickup: TripPickup) => setSelectedRiderId(pickup.riderId);
  const openEndSheet = () => setIsEndSheetOpen(true);

  const endButton = stepPickups.length > 0 && (
    <Button
      label={t('driver.trip.end')}
      variant="dangerTinted"
      size="driver"
      onPress={openEndSheet}
    />
  );

  return (
    <>
      <TripLayout
        trip={trip}
        step={step}
        pickups={listOtherPickups(trip, step)}
        passedRiderIds={passedRiderIds}
        hasAlert={locationStatus === 'denied' || handoverPoint !== null}
        listFooter={
          <>
            <CallOperationsButton />
            {endButton}
          </>
        }
        onSelectRider={setSelectedRiderId}
        onEmergency={onEmergency}
      >
        <Row>
          <TrackingPills riderId={approachedPickup?.riderId} />
          <AppText variant="caption" color="textSecondary">
            {formatTripProgress(trip)}
          </AppText>
        </Row>
        <PermissionNotice />
        {handoverPoint && (
          <DriverAlert
            tone="accent"
            icon={Navigation}
            title={t('driver.trip.handoverTitle')}
            actionLabel={t('driver.trip.handoverAction')}
            onPress={() => openNavigation(handoverPoint)}
          />
        )}
        <StepPanel
          trip={trip}
          step={step}
          marker={marker}
          onSelect={selectPickup}
          onEnd={openEndSheet}
        />
      </TripLayout>
      <EndTripSheet
        trip={trip}
        isOpen={isEndSheetOpen && selectedRiderId === null}
        onClose={() => setIsEndSheetOpen(false)}
        onSelect={selectPickup}
        onEnded={onEnded}
      />
      <PickupSheet
        trip={trip}
        riderId={selectedRiderId}
        marker={marker}
        onClose={closePickupSheet}
      />
    </>
  );
}
