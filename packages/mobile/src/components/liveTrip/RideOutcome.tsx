// What happened to a ride that is over for this rider.

import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import TimerOff from 'lucide-react-native/icons/timer-off';

import type { EndedPhase, RideState } from '../../helpers/ridePhase';
import { t } from '../../strings';
import type { Tone } from '../../theme';
import { AppText, Column, type IconComponent, IconTile, Notice, Row } from '../ui';

const SYMBOLS: Record<EndedPhase, { icon: IconComponent; tone: Tone }> = {
  droppedOff: { icon: CircleCheck, tone: 'success' },
  finished: { icon: Flag, tone: 'accent' },
  noShow: { icon: TimerOff, tone: 'warning' },
  skipped: { icon: CalendarOff, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'danger' },
};

export function RideOutcome({ ride, phase }: { ride: RideState; phase: EndedPhase }) {
  const isCancelled = phase === 'cancelled';
  return (
    <>
      <Row gap="lg">
        <IconTile {...SYMBOLS[phase]} size={56} isRound />
        <Column flex={1} gap="none">
          <AppText role="heading" aria-live="polite" variant="title">
            {t(`liveTrip.outcomes.${phase}.title`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isCancelled && ride.cancelReason
              ? t(`liveTrip.cancelReasons.${ride.cancelReason}`)
              : t(`liveTrip.outcomes.${phase}.message`)}
          </AppText>
        </Column>
      </Row>
      {isCancelled && ride.cancelNote !== '' && <Notice tone="neutral" message={ride.cancelNote} />}
    </>
  );
}
