// Single-choice controls: a segmented control, chips and radio cards.

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radius, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Layout';
import { ListRow } from './Rows';
import { getSelectionProps, Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export interface ChoiceProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            {...getSelectionProps(isSelected)}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon icon={option.icon} size={17} color={color} />}
            <AppText
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChoiceProps<Value> & { isScrollable?: boolean }) {
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" isWrapping={!isScrollable}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={option.label}
            {...getSelectionProps(isSelected)}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            {option.icon && <Icon icon={option.icon} size={17} color={color} />}
            <AppText variant="caption" weight={isSelected ? 'semibold' : 'medium'} color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chipScrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

function RadioMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return <View style={[styles.radio, isSelected && styles.selectedRadio]} />;
}

export function RadioCards<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Card
            key={String(option.value)}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.radioCard}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              tone={isSelected ? 'accent' : 'neutral'}
              trailing={option.trailing ?? <RadioMark isSelected={isSelected} />}
            />
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  segments: { flexDirection: 'row', padding: 3, borderRadius: 14, backgroundColor: colors.surface },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
  },
  selectedSegment: {
    backgroundColor: colors.selectedSegment,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touchTarget.minimum,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.xl,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  // The scroller extends under the page's side padding, so that chips leave at the screen's edge.
  chipScroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  chipScrollerContent: { paddingHorizontal: spacing.page },
  radioCard: { paddingVertical: spacing.md },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accentFill, backgroundColor: colors.onFill },
}));
