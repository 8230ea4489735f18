// A compact tinted alert whose whole surface is a driver-sized button.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet } from 'react-native';

import { spacing, type Tone, TONE_COLORS, touchTarget } from '../../theme';
import { AppText, Card, Column, Icon, type IconComponent, Row } from '../ui';

interface DriverAlertProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  actionLabel: string;
  onPress: () => void;
}

export function DriverAlert({ tone, icon, title, actionLabel, onPress }: DriverAlertProps) {
  const { foreground } = TONE_COLORS[tone];
  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      <Row gap="sm">
        <Icon icon={icon} color={foreground} />
        <Column flex={1} gap="none" aria-live="polite">
          <AppText variant="label" weight="semibold" color={foreground}>
            {title}
          </AppText>
          <AppText variant="caption">{actionLabel}</AppText>
        </Column>
        <Icon icon={ChevronLeft} size={18} color={foreground} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: touchTarget.driver,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
