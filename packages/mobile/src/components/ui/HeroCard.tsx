// The dark gradient card. Its content uses the `onFill` and `onHeroSecondary` colors.

import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme';
import { createThemedStyles } from './createThemedStyles';
import { Touchable } from './Touchable';

interface HeroCardProps {
  children: ReactNode;
  onPress?: () => void;
}

export function HeroCard({ children, onPress }: HeroCardProps) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const gradientId = useId();
  const card = (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
  if (!onPress) {
    return card;
  }
  return <Touchable onPress={onPress}>{card}</Touchable>;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.heroBorder,
    backgroundColor: colors.heroStart,
  },
  content: { gap: spacing.md, padding: spacing.page },
}));
