// Shows the oldest unacknowledged emergency above every staff screen.
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Siren from 'lucide-react-native/icons/siren';
import { type PropsWithChildren, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StaffEmergency } from '../../api';
import { AppText, Column, createThemedStyles, Icon, Touchable } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { formatTimeAgo } from '../../helpers/cityTime';
import { joinDetails } from '../../helpers/text';
import { useEmergencySummary } from '../../hooks/useEmergencies';
import { useServerTime } from '../../hooks/useServerTime';
import type { StaffNavigation } from '../../navigation/parameters';
import { t } from '../../strings';
import { radius, spacing } from '../../theme';

function AlertCard({ emergency, openCount }: { emergency: StaffEmergency; openCount: number }) {
  const styles = useStyles();
  const navigation = useNavigation<StaffNavigation>();
  const { timeZone } = useCity();
  const now = useServerTime(1_000);
  return (
    <Touchable
      onPress={() => navigation.navigate('EmergencyDetail', { emergencyId: emergency.id })}
      style={styles.card}
    >
      <Icon icon={Siren} size={26} color="onFill" />
      <Column flex={1} gap="none">
        <AppText aria-live="assertive" variant="heading" color="onFill">
          {t('emergencies.staff.alert', { count: openCount })}
        </AppText>
        <AppText variant="caption" color="onFill" numberOfLines={1}>
          {joinDetails(
            emergency.reporter.fullName,
            formatTimeAgo(emergency.createdAt, now, timeZone),
          )}
        </AppText>
      </Column>
      <Icon icon={ChevronLeft} color="onFill" />
    </Touchable>
  );
}

/** The bar extends the top safe area inset of `children`, so it covers none of their content. */
export function EmergencyAlertBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const summary = useEmergencySummary().data;
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const addedInset = summary?.oldestOpen ? barHeight : 0;
  const screenInsets = useMemo(
    () => ({ ...insets, top: insets.top + addedInset }),
    [insets, addedInset],
  );
  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {summary?.oldestOpen && (
        <View
          style={[styles.bar, { top: insets.top }]}
          onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
        >
          <AlertCard emergency={summary.oldestOpen} openCount={summary.openCount} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { position: 'absolute', start: spacing.page, end: spacing.page, paddingTop: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.dangerFill,
  },
}));
