// The large round button that starts an emergency report.
import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';

import { t } from '../../strings';
import { radius, spacing } from '../../theme';
import { AppText, createThemedStyles, Icon, Touchable } from '../ui';

const BUTTON_SIZE = 184;

export function EmergencyButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <Touchable onPress={onPress} style={styles.button}>
        <Icon icon={Siren} size={52} color="onFill" />
        <AppText variant="heading" weight="bold" color="onFill" isCentered>
          {t('emergencies.raise')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  halo: {
    alignSelf: 'center',
    padding: spacing.page,
    borderRadius: radius.full,
    backgroundColor: colors.dangerTint,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.dangerFill,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
