// A round, icon-only button with an optional count badge.

import { View } from 'react-native';

import { type ColorName, radius, touchTarget } from '../../theme';
import { appendBadgeCount, CountBadge } from './Badges';
import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

const ICON_COLORS = {
  surface: 'text',
  floating: 'text',
  filled: 'onFill',
  dangerTinted: 'danger',
  plain: 'text',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  size?: 'regular' | 'driver';
  color?: ColorName;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 'regular',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const { isPending, runAction } = usePendingAction(onPress);
  const isBusy = isLoading || isPending;
  return (
    <Touchable
      aria-label={appendBadgeCount(label, badgeCount)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant === 'filled' && styles.disabled,
      ]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Icon
          icon={icon}
          color={isDisabled && variant !== 'filled' ? 'textDisabled' : color}
          size={size === 'driver' ? 26 : 21}
        />
      )}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  regular: { width: touchTarget.minimum, height: touchTarget.minimum },
  driver: { width: touchTarget.driver, height: touchTarget.driver },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.card, boxShadow: `0 2px 8px ${colors.shadow}` },
  filled: { backgroundColor: colors.accentFill },
  dangerTinted: { backgroundColor: colors.dangerTint },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -3, end: -3 },
}));
