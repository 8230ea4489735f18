// A trip's riders in driving order, each with the planned time and what has happened so far.

import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import type { PickupProgress, PickupStatus, StaffTrip, TripPickup } from '../../api';
import { useAppearance } from '../../context/AppearanceContext';
import { useCity } from '../../context/CityContext';
import { formatCityTime } from '../../helpers/cityTime';
import { joinDetails } from '../../helpers/text';
import { isAwaitingPickup } from '../../helpers/driverTrips';
import { isTripOpen } from '../../helpers/tripStatus';
import { t } from '../../strings';
import { radius, spacing, type Tone, TONE_COLORS } from '../../theme';
import { CallButton } from '../management/CallButton';
import {
  AppText,
  Column,
  createThemedStyles,
  Icon,
  type IconComponent,
  Row,
  Touchable,
} from '../ui';

const NODES: Record<PickupStatus, { tone: Tone; icon?: IconComponent }> = {
  waiting: { tone: 'neutral' },
  near: { tone: 'accent' },
  arrived: { tone: 'accent' },
  boarded: { tone: 'success', icon: Check },
  dropped_off: { tone: 'success', icon: Check },
  no_show: { tone: 'danger', icon: X },
  skipped: { tone: 'neutral', icon: Minus },
  left: { tone: 'neutral', icon: Minus },
};

function formatOutlook(
  trip: StaffTrip,
  pickup: TripPickup,
  progress: PickupProgress | undefined,
  timeZone: string,
): string | null {
  if (pickup.status === 'skipped' || pickup.status === 'left') {
    return t(`today.pickupStatuses.${pickup.status}`);
  }
  if (!isTripOpen(trip)) {
    return trip.startedAt && isAwaitingPickup(pickup) ? t('today.trip.unresolved') : null;
  }
  if (progress?.isPassed) {
    return t('today.trip.passed');
  }
  const awaitsOwnStop =
    pickup.status === 'waiting' ||
    pickup.status === 'near' ||
    (pickup.status === 'boarded' && trip.direction === 'home');
  return progress?.expectedAt && awaitsOwnStop
    ? t('today.trip.expectedAt', { time: formatCityTime(progress.expectedAt, timeZone) })
    : null;
}

function formatEvents(pickup: TripPickup, timeZone: string): string[] {
  return pickup.events
    .filter(event => event.kind !== 'near' || pickup.status === 'near')
    .map(({ kind, at }) =>
      t('today.trip.event', {
        label: t(`today.pickupStatuses.${kind}`),
        time: formatCityTime(at, timeZone),
      }),
    );
}

interface PickupTimelineProps {
  trip: StaffTrip;
  onOpenRider: (riderId: string) => void;
}

export function PickupTimeline({ trip, onOpenRider }: PickupTimelineProps) {
  const { timeZone } = useCity();
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <View role="list">
      {trip.pickups.map((pickup, index) => {
        const { tone, icon } = NODES[pickup.status];
        const { foreground, background } = TONE_COLORS[tone];
        const progress = trip.progress.pickups.find(item => item.riderId === pickup.riderId);
        const history = joinDetails(
          ...formatEvents(pickup, timeZone),
          formatOutlook(trip, pickup, progress, timeZone),
        );
        const isLast = index === trip.pickups.length - 1;
        return (
          <Row key={pickup.riderId} role="listitem" align="stretch">
            <Column gap="none" align="center">
              <View style={[styles.node, { backgroundColor: colors[background] }]}>
                {icon ? (
                  <Icon icon={icon} size={16} color={foreground} strokeWidth={2.5} />
                ) : (
                  <AppText variant="micro" weight="bold" color={foreground}>
                    {index + 1}
                  </AppText>
                )}
              </View>
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Touchable
              disabled={!pickup.phone}
              onPress={() => onOpenRider(pickup.riderId)}
              style={[styles.text, !isLast && styles.spacedText]}
            >
              <AppText variant="label">{pickup.fullName}</AppText>
              <AppText variant="caption" color="textSecondary">
                {joinDetails(
                  trip.direction === 'home' ? null : formatCityTime(pickup.plannedAt, timeZone),
                  t('common.seats.label', { number: pickup.seatNumber }),
                  pickup.note,
                )}
              </AppText>
              {!!history && (
                <AppText variant="caption" weight="medium" color={foreground}>
                  {history}
                </AppText>
              )}
            </Touchable>
            <View>
              <CallButton name={pickup.fullName} phone={pickup.phone} variant="plain" />
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  node: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.lg },
}));
