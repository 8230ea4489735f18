// Small status marks: the tinted status pill and the unread count badge.

import { View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { isolateLeftToRight } from '../../helpers/text';
import { t } from '../../strings';
import { radius, spacing, type Tone, TONE_COLORS } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconComponent } from './Icon';

const MAX_BADGE_COUNT = 99;
/** Fixed, since a badge that follows the font scale covers its icon. */
const BADGE_SIZE = 20;

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const color = tone === 'neutral' ? 'textSecondary' : TONE_COLORS[tone].foreground;
  // The outer row keeps the pill at its content width inside a column.
  return (
    <View style={styles.pillRow}>
      <View style={[styles.pill, { backgroundColor: colors[TONE_COLORS[tone].background] }]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <AppText variant="micro" weight="semibold" color={color}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? isolateLeftToRight(`${MAX_BADGE_COUNT}+`) : String(count);
}

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="micro" weight="bold" color="onFill" allowFontScaling={false} isCentered>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

/** Adds a positive badge count to a control's accessibility label. */
export function appendBadgeCount(label: string, count: number): string {
  return count > 0 ? t('common.labelWithValue', { label, value: count }) : label;
}

const useStyles = createThemedStyles(colors => ({
  pillRow: { flexDirection: 'row' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.dangerFill,
  },
}));
