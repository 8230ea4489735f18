// On/off controls: a checkbox, a switch, and a switch with its label.

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing, type Tone, TONE_COLORS, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { ListRow } from './Rows';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  value,
  onChange,
  isDisabled,
  tone,
}: ToggleProps & { tone?: Tone }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[
        styles.checkboxRow,
        tone && [styles.tinted, { backgroundColor: colors[TONE_COLORS[tone].background] }],
      ]}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon icon={Check} size={16} color="onFill" strokeWidth={2.6} />}
      </View>
      <AppText variant={tone ? 'caption' : 'body'}>{label}</AppText>
    </Touchable>
  );
}

// The platform Switch cannot be nested in a pressable row without becoming a second control.
function SwitchTrack({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? -THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.checked]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

export interface SwitchRowProps extends ToggleProps {
  description?: string;
  /** Shows the switch alone; `label` is then for screen readers only. */
  isLabelHidden?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
  isLabelHidden,
}: SwitchRowProps) {
  const styles = useStyles();
  const track = <SwitchTrack isOn={value} />;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.switchRow, isDisabled && styles.disabled]}
    >
      {isLabelHidden ? track : <ListRow title={label} subtitle={description} trailing={track} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  checkboxRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.minimum,
  },
  tinted: { padding: 14, borderRadius: radius.lg },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  switchRow: { minHeight: touchTarget.minimum, justifyContent: 'center' },
  track: {
    width: 50,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.textDisabled,
  },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.onFill },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  disabled: { opacity: 0.5 },
}));
