// The base of every control: a pressable that shows its pressed state.

import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

/** A control with a selection state is a radio; any other is a button. */
export function getSelectionProps(isSelected: boolean | undefined): TouchableProps {
  return isSelected === undefined ? {} : { role: 'radio', 'aria-checked': isSelected };
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
