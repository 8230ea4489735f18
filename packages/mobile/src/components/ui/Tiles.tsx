// Equal-width tiles for a row: shortcuts, and counts that filter a list.

import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../strings';
import { radius, spacing, type Tone, TONE_COLORS } from '../../theme';
import { AppText } from './AppText';
import { appendBadgeCount, CountBadge } from './Badges';
import { Icon, type IconComponent } from './Icon';
import { getSelectionProps, Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  tone?: Tone;
  badgeCount?: number;
}

export function ActionTile({
  icon,
  label,
  onPress,
  tone = 'neutral',
  badgeCount = 0,
}: ActionTileProps) {
  const { colors } = useAppearance();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={appendBadgeCount(label, badgeCount)}
      onPress={onPress}
      style={[styles.tile, styles.actionTile, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={22} color={foreground} />
      <AppText variant="caption" weight="medium" color={foreground} isCentered>
        {label}
      </AppText>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

interface CountTileProps {
  count: number | string;
  label: string;
  isSelected?: boolean;
  /** The tone of the selected state. */
  tone?: Tone;
  onPress?: () => void;
}

export function CountTile({ count, label, isSelected, tone = 'accent', onPress }: CountTileProps) {
  const { colors } = useAppearance();
  const { foreground, background } = TONE_COLORS[isSelected ? tone : 'neutral'];
  const style = [
    styles.tile,
    styles.countTile,
    {
      backgroundColor: colors[background],
      borderColor: isSelected ? colors[foreground] : colors.transparent,
    },
  ];
  const content = (
    <>
      <AppText variant="display" color={foreground} style={styles.count}>
        {count}
      </AppText>
      <AppText variant="caption" color={foreground} isCentered>
        {label}
      </AppText>
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      {...getSelectionProps(isSelected)}
      aria-label={t('common.labelWithValue', { label, value: count })}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.lg,
  },
  actionTile: { gap: spacing.xs, paddingTop: 14, paddingBottom: spacing.md },
  countTile: { paddingVertical: 10, borderWidth: 1.5 },
  count: { fontSize: 26, lineHeight: 36 },
  badge: { position: 'absolute', top: 6, end: 6 },
});
