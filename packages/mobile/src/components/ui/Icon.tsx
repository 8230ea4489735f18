// Draws a Lucide icon in a palette color, alone or on a tinted tile.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { type ColorName, radius, type Tone, TONE_COLORS, touchTarget } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', strokeWidth = 1.9 }: IconProps) {
  const { colors } = useAppearance();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  isRound?: boolean;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'neutral',
  isRound = false,
  size = touchTarget.minimum,
}: IconTileProps) {
  const { colors } = useAppearance();
  const { foreground, background } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? radius.full : radius.md };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
