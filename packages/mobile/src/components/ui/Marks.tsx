// The brand mark on its blue tile, and the animated mark of a successful action.

import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../strings';
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX, radius, spacing } from '../../theme';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';

export function BrandMark({ size = 56 }: { size?: number }) {
  const { colors } = useAppearance();
  return (
    <View
      role="img"
      aria-label={t('common.appName')}
      style={[useStyles().brand, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Svg width={size * 0.68} height={size * 0.68} viewBox={BRAND_MARK_VIEW_BOX}>
        <Path d={BRAND_MARK_PATH} fill={colors.onFill} />
      </Svg>
    </View>
  );
}

export function SuccessMark() {
  const styles = useStyles();
  const scale = useSharedValue(0.3);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 600, dampingRatio: 0.5 }));
  }, [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[styles.halo, animatedStyle]}>
      <View style={styles.disc}>
        <Icon icon={Check} size={40} color="onFill" strokeWidth={3} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  brand: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentFill },
  halo: {
    alignSelf: 'center',
    padding: spacing.page,
    borderRadius: radius.full,
    backgroundColor: colors.successTint,
  },
  disc: { padding: spacing.page, borderRadius: radius.full, backgroundColor: colors.successFill },
}));
