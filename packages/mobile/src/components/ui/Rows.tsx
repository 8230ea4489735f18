// Rows for cards and sheets: a list or menu entry, a labelled detail, and a label with its value.

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { CountBadge } from './Badges';
import { Icon, type IconComponent, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface RowFrameProps {
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  badgeCount?: number;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
}

function RowFrame({
  icon,
  tone,
  leading,
  trailing,
  badgeCount = 0,
  onPress,
  hasChevron = !!onPress && !trailing,
  children,
}: RowFrameProps & { children: ReactNode }) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column flex={1} gap="none">
        {children}
      </Column>
      {trailing}
      <CountBadge count={badgeCount} />
      {hasChevron && <Icon icon={ChevronLeft} size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface ListRowProps extends RowFrameProps {
  title: string;
  subtitle?: string | null;
}

export function ListRow({ title, subtitle, ...frameProps }: ListRowProps) {
  return (
    <RowFrame {...frameProps}>
      <AppText variant="label">{title}</AppText>
      {!!subtitle && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </RowFrame>
  );
}

interface DetailRowProps extends RowFrameProps {
  label: string;
  value: string;
}

export function DetailRow({ label, value, ...frameProps }: DetailRowProps) {
  return (
    <RowFrame {...frameProps}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </RowFrame>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function ValueRow({ label, value, isEmphasized = false }: ValueRowProps) {
  return (
    <Row justify="space-between" gap="lg">
      <AppText
        variant={isEmphasized ? 'heading' : 'caption'}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={styles.valueLabel}
      >
        {label}
      </AppText>
      <AppText variant={isEmphasized ? 'title' : 'label'}>{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.minimum,
  },
  valueLabel: { flexShrink: 0, maxWidth: '55%' },
});
