// Shown after a render error. It depends on neither navigation nor the network, and offers the dialer.
import Phone from 'lucide-react-native/icons/phone';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, Column, createThemedStyles, EmptyState } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useDialer } from '../../hooks/useDialer';
import { t } from '../../strings';
import { spacing } from '../../theme';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  const dialNumber = useDialer();
  const { policeNumber: number } = useCity();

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
            onPress={() => dialNumber(number)}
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
