// A labelled button that shows progress and ignores a second tap while its action runs.

import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { type ColorName, radius, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

const VARIANT_COLORS = {
  primary: { foreground: 'onFill', background: 'accentFill' },
  secondary: { foreground: 'text', background: 'surface' },
  tinted: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'onFill', background: 'dangerFill' },
  dangerTinted: { foreground: 'danger', background: 'dangerTint' },
  plain: { foreground: 'accent', background: 'transparent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

const SIZES = {
  small: { minHeight: touchTarget.minimum, textVariant: 'label', iconSize: 18 },
  regular: { minHeight: touchTarget.regular, textVariant: 'heading', iconSize: 20 },
  driver: { minHeight: touchTarget.driver, textVariant: 'title', iconSize: 24 },
} as const;

interface ButtonProps {
  label: string;
  /** A returned promise keeps the button in its loading state until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  flex?: number;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibleLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  flex,
  accessibleLabel = label,
}: ButtonProps) {
  const { colors } = useAppearance();
  const { isPending, runAction } = usePendingAction(onPress);
  const isBusy = isLoading || isPending;
  const { minHeight, textVariant, iconSize } = SIZES[size];
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        { minHeight, flex, backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} size={iconSize} color={foreground} />}
        <AppText variant={textVariant} weight="semibold" color={foreground} isCentered>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <Spinner color={foreground} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    borderRadius: radius.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.4 },
});
