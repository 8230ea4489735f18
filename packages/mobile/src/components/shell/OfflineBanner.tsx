// The strip that tells the user that the screen shows cached data.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText, createThemedStyles, Icon } from '../ui';

export function OfflineBanner() {
  const styles = useStyles();
  return (
    <View role="alert" accessibilityLiveRegion="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <AppText variant="caption" color="warning" weight="medium" style={styles.text}>
        {t('app.offlineBanner')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1 },
}));
