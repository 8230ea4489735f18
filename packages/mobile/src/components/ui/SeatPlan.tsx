// The vehicle from above, with the driver at the front left. The plan does not mirror in RTL.

import CircleDot from 'lucide-react-native/icons/circle-dot';
import { View } from 'react-native';

import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { StatusPill } from './Badges';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface PlanSeat {
  number: number;
  status: 'free' | 'held' | 'taken';
}

const TEXT_COLORS = { free: 'accent', held: 'warning', taken: 'textSecondary' } as const;
const MAX_VAN_SEAT_COUNT = 14;

interface SeatPlanProps<Seat> {
  seats: readonly Seat[];
  selectedNumber?: number | null;
  onSelect?: (seatNumber: number) => void;
  /** Defaults to the free seats. */
  isSelectable?: (seat: Seat) => boolean;
}

export function SeatPlan<Seat extends PlanSeat>({
  seats,
  selectedNumber,
  onSelect,
  isSelectable = seat => seat.status === 'free',
}: SeatPlanProps<Seat>) {
  const styles = useStyles();
  const columnCount = seats.length > MAX_VAN_SEAT_COUNT ? 4 : 3;
  const cells = [
    <View
      key="driver"
      accessible
      role="img"
      aria-label={t('common.seats.driver')}
      style={styles.seat}
    >
      <Icon icon={CircleDot} size={28} color="textSecondary" strokeWidth={1.6} />
    </View>,
    ...seats.map(seat => {
      const isSelected = seat.number === selectedNumber;
      const label = t('common.seats.label', { number: seat.number });
      return (
        <Touchable
          key={seat.number}
          role="radio"
          aria-checked={isSelected}
          aria-label={t('common.labelWithValue', {
            label,
            value: t(`common.seats.${seat.status}`),
          })}
          disabled={!onSelect || !isSelectable(seat)}
          onPress={() => onSelect?.(seat.number)}
          style={[styles.seat, isSelected ? styles.selected : styles[seat.status]]}
        >
          <AppText
            variant="label"
            weight="bold"
            color={isSelected ? 'onFill' : TEXT_COLORS[seat.status]}
          >
            {seat.number}
          </AppText>
        </Touchable>
      );
    }),
  ];
  return (
    <Column align="center">
      <View style={styles.vehicle}>
        {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.seatRow}>
            {cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
          </View>
        ))}
      </View>
      <Row gap="sm">
        <StatusPill label={t('common.seats.free')} tone="accent" />
        <StatusPill label={t('common.seats.held')} tone="warning" />
        <StatusPill label={t('common.seats.taken')} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  vehicle: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.page,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.xl,
    borderTopLeftRadius: 46,
    borderTopRightRadius: 46,
  },
  seatRow: { flexDirection: 'row-reverse', gap: spacing.sm },
  seat: {
    width: 50,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
  },
  free: { borderWidth: 1.5, borderColor: colors.accent },
  held: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
  taken: { backgroundColor: colors.surface },
  selected: { backgroundColor: colors.accentFill },
}));
