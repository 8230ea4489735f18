// The archive of closed emergency reports.
import { EmergencyCard } from '../../components/emergencies/EmergencyCard';
import { EmptyState, PaginatedList, Screen } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useClosedEmergencies } from '../../hooks/useEmergencies';
import { useServerTime } from '../../hooks/useServerTime';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function ClosedEmergenciesScreen({ navigation }: StaffScreenProps<'ClosedEmergencies'>) {
  const query = useClosedEmergencies();
  const { timeZone } = useCity();
  const now = useServerTime();
  return (
    <Screen title={t('emergencies.staff.closedList')} isScrollable={false}>
      <PaginatedList
        query={query}
        getKey={emergency => emergency.id}
        renderItem={emergency => (
          <EmergencyCard
            emergency={emergency}
            now={now}
            timeZone={timeZone}
            onPress={() => navigation.navigate('EmergencyDetail', { emergencyId: emergency.id })}
          />
        )}
        empty={
          <EmptyState
            illustration="shield"
            title={t('emergencies.staff.closedEmptyTitle')}
            message={t('emergencies.staff.closedEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
