// Short notices, below the screen's header so that its title and buttons stay usable.

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radius, spacing, type Tone, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { IconTile } from './Icon';
import { Row } from './Layout';
import { TONE_ICONS } from './Notice';

function ToastCard({ message, tone }: { message?: string; tone: Tone }) {
  return (
    <Row role="alert" aria-live="polite" gap="sm" style={useStyles().toast}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={32} isRound />
      <AppText variant="label" color="page">
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1, props, isVisible }) =>
    isVisible && <ToastCard message={text1} tone={(props as { tone: Tone }).tone} />,
};

/** Mount once, after every other view. */
export function ToastHost() {
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      topOffset={useSafeAreaInsets().top + touchTarget.driver + spacing.sm}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    maxWidth: '90%',
    padding: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    // Inverted, so that it stands out from the cards beneath it.
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
