// Shown after a render error. It depends on neither navigation nor the network, and offers the dialer.
import Phone from 'lucide-react-native/icons/phone';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, Column, createThemedStyles, EmptyState } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useDevice } from '../../context/DeviceContext';
import { showToast } from '../../services/toast';
import { t } from '../../strings';
import { spacing } from '../../theme';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  const { links } = useDevice();
  const { policeNumber: number } = useCity();

  function callPolice(): void {
    links
      .openDialer(number)
      .catch(() => showToast(t('app.recovery.dialerUnavailable', { number }), 'danger'));
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="error"
          title={t('app.recovery.title')}
          message={t('app.recovery.message')}
        />
        <Column>
          <Button label={t('app.recovery.restart')} icon={RotateCw} onPress={onRestart} />
          <Button
            label={t('app.recovery.callPolice', { number })}
            icon={Phone}
            variant="dangerTinted"
            onPress={callPolice}
          />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.page },
}));
