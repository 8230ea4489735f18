// Hairline cards: a plain or selectable card, and a card that divides its children into rows.

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing, type SpacingName, type Tone, TONE_COLORS } from '../../theme';
import { createThemedStyles } from './createThemedStyles';
import { Divider } from './Layout';
import { getSelectionProps, Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  tone?: Tone;
  gap?: SpacingName | 'none';
  /** The accessibility label of a pressable card; its text is read by default. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isSelected, tone, gap = 'md', label, style }: CardProps) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const cardStyle = [
    styles.card,
    { gap: gap === 'none' ? 0 : spacing[gap] },
    tone && {
      backgroundColor: colors[TONE_COLORS[tone].background],
      borderColor: colors.transparent,
    },
    isSelected && styles.selected,
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      {...getSelectionProps(isSelected)}
      aria-label={label}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          <View style={styles.listItem}>{child}</View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 0.5px ${colors.accent}` },
  list: { paddingVertical: spacing.xs },
  listItem: { paddingVertical: 10 },
}));
