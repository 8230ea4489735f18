// The time that the driver still waits after arriving, by the server's clock.

import { ARRIVAL_COUNTDOWN_SECONDS } from '../../helpers/ridePhase';
import { getServerTime } from '../../services/citySettings';
import { CountdownRing } from '../ui';

export function ArrivalCountdown({ deadline, size }: { deadline: string; size?: number }) {
  return (
    <CountdownRing
      deadline={deadline}
      totalSeconds={ARRIVAL_COUNTDOWN_SECONDS}
      getCurrentTime={getServerTime}
      size={size}
    />
  );
}
