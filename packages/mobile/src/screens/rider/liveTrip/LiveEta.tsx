// The live trip's ETA, which subscribes to positions so that the screen does not.

import { RideEta } from '../../../components/liveTrip/RideEta';
import { useCity } from '../../../context/CityContext';
import type { RideState } from '../../../helpers/ridePhase';
import { useRiderProgress } from '../../../hooks/useRiderTrip';
import { useSignal } from '../../../hooks/useSignal';

export function LiveEta({ ride }: { ride: RideState }) {
  const { today, timeZone } = useCity();
  const progress = useRiderProgress(ride.id);
  const signal = useSignal(progress);
  return (
    progress && (
      <RideEta ride={ride} progress={progress} signal={signal} today={today} timeZone={timeZone} />
    )
  );
}
