// A ring that counts down to a deadline. Its timer re-renders this component only.

import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';
import { countSecondsBetween, type Instant } from '../../helpers/cityTime';
import { formatCountdown } from '../../helpers/durations';
import { t } from '../../strings';
import { AppText } from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const TICK_INTERVAL_MS = 250;
const WARNING_SECONDS = 30;
const RING_RADIUS = 46;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = { cx: 50, cy: 50, r: RING_RADIUS, strokeWidth: 8, fill: 'none' };

interface CountdownRingProps {
  deadline: Instant;
  totalSeconds: number;
  /** Returns the server's current time. */
  getCurrentTime: () => Instant;
  size?: number;
}

export function CountdownRing({
  deadline,
  totalSeconds,
  getCurrentTime,
  size = 88,
}: CountdownRingProps) {
  const { colors } = useAppearance();
  const computeRemainingSeconds = () =>
    Math.min(totalSeconds, Math.max(0, Math.ceil(countSecondsBetween(getCurrentTime(), deadline))));
  const [remainingSeconds, setRemainingSeconds] = useState(computeRemainingSeconds);
  const onTick = useEffectEvent(() => setRemainingSeconds(computeRemainingSeconds()));
  useEffect(() => {
    const timer = setInterval(() => onTick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const fraction = useSharedValue(remainingSeconds / totalSeconds);
  useEffect(() => {
    fraction.set(
      withTiming(remainingSeconds / totalSeconds, { duration: 1000, easing: Easing.linear }),
    );
  }, [fraction, remainingSeconds, totalSeconds]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - fraction.get()),
  }));

  const time = formatCountdown(remainingSeconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.time.remaining', { time })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.border} />
          <AnimatedCircle
            {...RING}
            animatedProps={animatedProps}
            stroke={remainingSeconds > WARNING_SECONDS ? colors.success : colors.warning}
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            strokeLinecap="round"
            transform="rotate(-90 50 50)"
          />
        </Svg>
      </View>
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.27, lineHeight: size * 0.42 }}
      >
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
