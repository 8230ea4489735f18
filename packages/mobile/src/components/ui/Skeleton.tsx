// Pulsing blocks in the shape of the content that is loading.

import { useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../strings';
import { radius, touchTarget } from '../../theme';
import { ListCard } from './Card';
import { Column, Row } from './Layout';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  cornerRadius?: number;
}

export function Skeleton({ width = '100%', height = 14, cornerRadius = radius.sm }: SkeletonProps) {
  const { colors } = useAppearance();
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: cornerRadius, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}

export function CardSkeleton({ height = 150 }: { height?: number }) {
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={height} cornerRadius={radius.lg} />
    </View>
  );
}

export function RowSkeleton() {
  return (
    <Row>
      <Skeleton width={touchTarget.minimum} height={touchTarget.minimum} cornerRadius={radius.md} />
      <Column flex={1} gap="sm">
        <Skeleton width="70%" />
        <Skeleton width="45%" height={10} />
      </Column>
    </Row>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowSkeleton key={index} />
        ))}
      </ListCard>
    </View>
  );
}
