// The floating card that tells a rider that the driver is near or has arrived.

import BusFront from 'lucide-react-native/icons/bus-front';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NotificationPayload } from '../../api';
import { formatMinutes } from '../../helpers/durations';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText, Column, createThemedStyles, IconButton, IconTile, Touchable } from '../ui';
import { ArrivalCountdown } from './ArrivalCountdown';

const SLIDE_DISTANCE = 180;
const SYMBOL_SIZE = 52;

interface ArrivalCardProps {
  /** With a `deadline` the driver has arrived; without one the driver is near. */
  payload: NotificationPayload;
  onPress: () => void;
  onDismiss: () => void;
}

export function ArrivalCard({
  payload: { deadline, etaMinutes },
  onPress,
  onDismiss,
}: ArrivalCardProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const title = t(deadline ? 'liveTrip.arrived' : 'liveTrip.banner.near');
  const detail = deadline
    ? t('liveTrip.banner.arrivedMessage')
    : joinDetails(
        !!etaMinutes && t('liveTrip.arrivesIn', { duration: formatMinutes(etaMinutes) }),
        t('liveTrip.banner.getReady'),
      );

  const offset = useSharedValue(-SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withSpring(0, { duration: 500, dampingRatio: 0.8 }));
    AccessibilityInfo.announceForAccessibility(title);
  }, [offset, title]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Animated.View role="alert" style={[styles.card, { top: top + spacing.xs }, slideStyle]}>
      <Touchable onPress={onPress} style={styles.content}>
        {deadline ? (
          <ArrivalCountdown deadline={deadline} size={SYMBOL_SIZE} />
        ) : (
          <IconTile icon={BusFront} tone="accent" size={SYMBOL_SIZE} isRound />
        )}
        <Column flex={1} gap="none">
          <AppText variant="heading" weight="bold">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="plain"
        color="textSecondary"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingEnd: 0,
  },
}));
