// A horizontal progress bar that fills from the start edge.

import { View } from 'react-native';

import { radius } from '../../theme';
import { createThemedStyles } from './createThemedStyles';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  label: string;
  isOnHero?: boolean;
}

export function ProgressBar({ progress, label, isOnHero = false }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnHero && styles.heroTrack]}
    >
      <View style={[styles.fill, isOnHero && styles.heroFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radius.full, backgroundColor: colors.accent },
  heroTrack: { backgroundColor: colors.heroTrack },
  heroFill: { backgroundColor: colors.onFill },
}));
