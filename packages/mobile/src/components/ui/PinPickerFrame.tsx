// Frames a map under a fixed pin whose tip marks the map's center.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { IconButton } from './IconButton';

interface PinPickerFrameProps {
  /** The map. */
  children: ReactNode;
  /** Without a height the frame fills its parent. */
  height?: number;
  hint?: string;
  onLocate?: () => unknown;
}

export function PinPickerFrame({
  children,
  height,
  hint = t('common.map.pinHint'),
  onLocate,
}: PinPickerFrameProps) {
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <View style={[styles.frame, height === undefined ? styles.fill : { height }]}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.pin]}>
        <Svg width={40} height={100} viewBox="0 0 40 100">
          <Ellipse cx={20} cy={50} rx={7} ry={3} fill={colors.shadow} />
          <Path d="M20 34v15" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
          <Circle
            cx={20}
            cy={20}
            r={15}
            fill={colors.accentFill}
            stroke={colors.onFill}
            strokeWidth={3}
          />
          <Circle cx={20} cy={20} r={5} fill={colors.onFill} />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText variant="micro" isCentered>
          {hint}
        </AppText>
      </View>
      {onLocate && (
        <View style={styles.locateButton}>
          <IconButton
            icon={LocateFixed}
            label={t('common.map.myLocation')}
            variant="floating"
            onPress={onLocate}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1, minHeight: 200 },
  pin: { pointerEvents: 'none', alignItems: 'center', justifyContent: 'center' },
  hint: {
    pointerEvents: 'none',
    alignSelf: 'center',
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  locateButton: { position: 'absolute', bottom: spacing.md, start: spacing.md },
}));
