// A tinted inline message with an optional action.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing, type Tone, TONE_COLORS } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Layout';
import { TextLink } from './SectionTitle';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function Notice({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
}: NoticeProps) {
  const { colors } = useAppearance();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} color={foreground} />
      </View>
      <Column flex={1} gap="none" align="flex-start">
        {!!title && (
          <AppText variant="label" weight="semibold" color={foreground}>
            {title}
          </AppText>
        )}
        {!!message && (
          <AppText variant="caption" style={styles.message}>
            {message}
          </AppText>
        )}
        {!!actionLabel && onAction && (
          <View style={styles.action}>
            <TextLink label={actionLabel} color={foreground} onPress={onAction} isUnderlined />
          </View>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.lg },
  icon: { paddingTop: 2 },
  message: { paddingVertical: 2 },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
