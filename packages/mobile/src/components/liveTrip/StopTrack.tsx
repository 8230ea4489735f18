// A horizontal track through the start, the rider's pickup and the drop-off.

import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import type { RiderProgress } from '../../api';
import { formatCityTime } from '../../helpers/cityTime';
import { computeLegProgress, type RideState } from '../../helpers/ridePhase';
import { t } from '../../strings';
import { radius } from '../../theme';
import { AppText, Column, createThemedStyles, Icon, type IconComponent, Row } from '../ui';

const ICON_COLORS = { done: 'onFill', next: 'accent', upcoming: 'textSecondary' } as const;

interface TrackStop {
  label: string;
  time: string | null;
  icon: IconComponent;
  state: keyof typeof ICON_COLORS;
}

function buildStops(ride: RideState, expectedAt: string | null): TrackStop[] {
  const isOnBoard = ride.phase === 'onBoard';
  const isStarted = ride.phase !== 'scheduled';
  const isHome = ride.direction === 'home';
  // The planned end of the trip home is the last rider's drop-off, not this rider's.
  const plannedDropoffAt = isHome ? null : ride.plannedEndAt;
  const awaitedPickupState = isStarted ? 'next' : 'upcoming';
  return [
    {
      label: t(isStarted ? 'liveTrip.track.started' : 'liveTrip.track.start'),
      time: ride.startedAt ?? ride.plannedStartAt,
      icon: Clock,
      state: isStarted ? 'done' : 'next',
    },
    {
      label: t('liveTrip.track.pickup'),
      time: isOnBoard ? null : (expectedAt ?? ride.pickupAt),
      icon: MapPin,
      state: isOnBoard ? 'done' : awaitedPickupState,
    },
    {
      label: isHome ? t('liveTrip.track.dropoff') : ride.destinationName,
      time: isOnBoard ? expectedAt : plannedDropoffAt,
      icon: isHome ? House : Flag,
      state: isOnBoard ? 'next' : 'upcoming',
    },
  ];
}

interface StopTrackProps {
  ride: RideState;
  progress: RiderProgress;
  /** False hides the estimated time of the next stop. */
  isLive: boolean;
  timeZone: string;
}

export function StopTrack({ ride, progress, isLive, timeZone }: StopTrackProps) {
  const styles = useStyles();
  const stops = buildStops(ride, isLive ? progress.expectedAt : null);
  const legProgress = computeLegProgress(ride, progress);
  const alignments = ['flex-start', 'center', 'flex-end'] as const;
  return (
    <Column gap="xs">
      <Row aria-hidden gap="none">
        {stops.flatMap(({ icon, state }, index) => [
          index > 0 && (
            <View key={`leg-${index}`} style={styles.leg}>
              <View
                style={[styles.legFill, { width: `${(legProgress[index - 1] ?? 0) * 100}%` }]}
              />
            </View>
          ),
          <View key={index} style={[styles.node, styles[state]]}>
            <Icon
              icon={state === 'done' ? Check : icon}
              size={15}
              strokeWidth={2.2}
              color={ICON_COLORS[state]}
            />
          </View>,
        ])}
      </Row>
      <Row gap="xs" align="flex-start">
        {stops.map(({ label, time, state }, index) => (
          <Column key={index} flex={1} gap="none" align={alignments[index]}>
            <AppText
              variant="micro"
              weight={state === 'next' ? 'bold' : 'medium'}
              color={state === 'next' ? 'accent' : 'text'}
              numberOfLines={1}
            >
              {label}
            </AppText>
            {time && (
              <AppText variant="micro" weight="regular" color="textSecondary">
                {formatCityTime(time, timeZone)}
              </AppText>
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  node: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  done: { backgroundColor: colors.accentFill },
  next: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
  upcoming: { backgroundColor: colors.surface },
  leg: { flex: 1, flexDirection: 'row', height: 4, backgroundColor: colors.border },
  legFill: { borderTopEndRadius: 2, borderBottomEndRadius: 2, backgroundColor: colors.accentFill },
}));
