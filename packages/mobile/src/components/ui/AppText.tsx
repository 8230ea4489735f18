// The only text component: applies the type scale, the palette and right-to-left direction.

import { StyleSheet, Text, type TextProps } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import {
  type ColorName,
  fontFamilies,
  type FontWeightName,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'rtl', flexShrink: 1 },
  centered: { textAlign: 'center' },
});
